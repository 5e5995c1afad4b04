import { useTranslation } from 'react-i18next';
import type { Role } from '../../domain/models';
import type { Tone } from '../../themes/palettes';
import { Chip } from '../feedback/Chip';

export const ROLE_TONES: Record<Role, Tone> = {
  admin: 'positive',
  attendee: 'neutral',
};

interface RoleChipProps {
  memberRole: Role;
}

export function RoleChip({ memberRole }: RoleChipProps) {
  const { t } = useTranslation();
  return <Chip label={t(`role.${memberRole}`)} tone={ROLE_TONES[memberRole]} />;
}
