import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  query: string;
  autoFocus?: boolean;
  onChange(query: string): void;
}

export function SearchField({ query, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <TextField
      role="searchbox"
      label={t('search.label')}
      placeholder={t(isLargeText ? 'search.shortLabel' : 'search.label')}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            label={t('search.clear')}
            icon={X}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
