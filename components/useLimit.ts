import {useSend} from '../helpers/state';
import {noticeShown} from '../store/notice';
import {commonText} from './messages';

/** Gives a function that runs `add` while there is room for one more, and otherwise says why not. */
export const useLimit = (
  count: number,
  max: number,
): ((add: () => void) => void) => {
  const send = useSend();
  return add =>
    count < max
      ? add()
      : send(noticeShown({text: commonText('limit.reached', {max})}));
};
