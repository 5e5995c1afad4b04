import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Waypoints from 'lucide-react-native/icons/waypoints';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import type { PromptState } from '../../redux/selectors/prompt-selectors';
import { SPACING } from '../../themes/metrics';
import { IconBadge } from '../feedback/IconBadge';
import {
  STATUS_APPEARANCES,
  type Appearance,
} from '../sessions/status-appearance';
import { ThemedText } from '../text/ThemedText';
import { CheckInSteps } from './CheckInSteps';
import { CountdownRing } from './CountdownRing';

const SEARCHING: Appearance = { tone: 'neutral', icon: BluetoothSearching };
const NO_BLUETOOTH: Appearance = { tone: 'warning', icon: BluetoothOff };
const WRONG_PHONE: Appearance = { tone: 'warning', icon: Smartphone };

const APPEARANCES: Record<PromptState, Appearance> = {
  ...STATUS_APPEARANCES,
  searching: SEARCHING,
  cannotScan: SEARCHING,
  relayed: { tone: 'neutral', icon: Waypoints },
  confirmed: STATUS_APPEARANCES.present,
  cannotAdvertise: { tone: 'warning', icon: Wifi },
  off: NO_BLUETOOTH,
  unauthorized: NO_BLUETOOTH,
  unsupported: NO_BLUETOOTH,
  blocked: WRONG_PHONE,
  otherPhone: WRONG_PHONE,
  waiting: { tone: 'warning', icon: Hourglass },
};

interface PromptStatusProps {
  state: PromptState;
  /** Null once the round has ended. */
  endsAt: number | null;
}

export function PromptStatus({ state, endsAt }: PromptStatusProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { tone, icon: Icon } = APPEARANCES[state];
  const isConfirmed = state === 'confirmed';
  const title = t(`promptState.${state}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.status}>
      {endsAt === null ? (
        <IconBadge icon={Icon} tone={tone} size={160} />
      ) : (
        <CountdownRing
          endsAt={endsAt}
          isSearching={tone === 'neutral'}
          fillColor={isConfirmed ? palette.accent : palette.tones[tone].tint}
        >
          <Icon
            color={isConfirmed ? palette.onAccent : palette.tones[tone].text}
            size={64}
          />
        </CountdownRing>
      )}
      <CheckInSteps state={state} />
      <ThemedText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </ThemedText>
      <ThemedText isMuted isCentered style={styles.text}>
        {t(`promptState.${state}.message`)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  text: { maxWidth: 288 },
});
