import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../domain/people';
import { useMemberMenu } from '../../hooks/useMemberMenu';
import { useAccount } from '../../hooks/useServices';
import { formatPersonName, formatPersonNote } from '../../i18n/person-name';
import { IconButton } from '../buttons/IconButton';
import { PersonRow } from '../people/PersonRow';
import { ROLE_TONES } from './RoleChip';

interface MemberRowProps {
  member: Person;
  isCreator: boolean;
}

export const MemberRow = memo(function MemberRowView({
  member,
  isCreator,
}: MemberRowProps) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const name = formatPersonName(t, member);
  const openMenu = useMemberMenu(member, name);
  const details = [
    t(`role.${member.role}`),
    isCreator && t('members.creator'),
    member.userId === userId && t('members.you'),
    formatPersonNote(t, member),
  ];
  return (
    <PersonRow name={name} details={details} tone={ROLE_TONES[member.role]}>
      {openMenu && (
        <IconButton
          label={t('members.menu', { name })}
          icon={Ellipsis}
          onPress={openMenu}
        />
      )}
    </PersonRow>
  );
});
