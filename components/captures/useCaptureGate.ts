import {LIMITS} from '../../core/limits';
import {useProGate} from '../../helpers/pro';
import {useStored} from '../../helpers/state';
import {useLimit} from '../useLimit';

/** Runs an action that adds a capture, for a Pro user who has room for one. */
export const useCaptureGate = (): ((action: () => void) => void) => {
  const {withPro} = useProGate();
  const count = useStored(state => state.captures.items.length);
  const withRoom = useLimit(count, LIMITS.captures);
  return action => withPro('capture', () => withRoom(action));
};
