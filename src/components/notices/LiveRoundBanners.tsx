import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectGroup } from '../../redux/selectors/group-selectors';
import {
  selectAdministeredRounds,
  type LiveRound,
} from '../../redux/selectors/round-selectors';
import { Banner, BannerButton } from '../feedback/Banner';

/** Leads an admin to each round that is running in their groups. */
export function LiveRoundBanners() {
  const rounds = useAppSelector(selectAdministeredRounds, shallowEqual);
  return rounds.map(round => (
    <LiveRoundBanner key={round.roundId} {...round} />
  ));
}

function LiveRoundBanner({ groupId, sessionId, origin }: LiveRound) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const groupName = useAppSelector(state => selectGroup(state, groupId)?.name);
  return (
    <Banner
      tone="positive"
      icon={Radio}
      title={t('capture.runningTitle')}
      message={groupName}
    >
      <BannerButton
        label={t('capture.join', { context: origin })}
        onPress={() =>
          navigation.navigate('LiveCapture', { groupId, sessionId })
        }
      />
    </Banner>
  );
}
