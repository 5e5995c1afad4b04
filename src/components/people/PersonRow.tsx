import type { PropsWithChildren } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../themes/palettes';
import { ListRow } from '../layout/ListRow';
import { Avatar } from './Avatar';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  /** Shown under the name. Falsy entries are left out. */
  details: readonly (string | false | null)[];
  tone?: Tone;
}

/** The avatar is left out when large text needs its width. */
export function PersonRow({ name, details, tone, children }: PersonRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={!isLargeText && <Avatar name={name} tone={tone} />}
      title={name}
      caption={details.filter(Boolean).join(' · ')}
    >
      {children}
    </ListRow>
  );
}
