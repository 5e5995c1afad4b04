import { useAppSelector } from '../../hooks/useAppSelector';
import { selectNeedsManualCheckIn } from '../../redux/selectors/prompt-selectors';
import type { GroupParams } from '../../types/navigation';
import { Footer } from '../layout/Footer';
import { ImHereButton } from './ImHereButton';

export function ImHereFooter({ groupId }: GroupParams) {
  const isNeeded = useAppSelector(state =>
    selectNeedsManualCheckIn(state, groupId),
  );
  return (
    isNeeded && (
      <Footer>
        <ImHereButton groupId={groupId} />
      </Footer>
    )
  );
}
