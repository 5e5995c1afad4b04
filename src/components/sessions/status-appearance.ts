import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { AttendanceStatus } from '../../domain/attendance/mark';
import type { SessionPhase } from '../../domain/session';
import type { Tone } from '../../themes/palettes';

export interface Appearance {
  tone: Tone;
  icon: LucideIcon;
}

export const STATUS_APPEARANCES: Record<AttendanceStatus, Appearance> = {
  present: { tone: 'positive', icon: Check },
  absent: { tone: 'negative', icon: X },
};

export const PHASE_TONES: Record<SessionPhase, Tone> = {
  scheduled: 'neutral',
  capturing: 'positive',
  overdue: 'warning',
  closed: 'neutral',
};
