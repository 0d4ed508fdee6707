import {DISTANCE} from '../../../core/input/rules';
import {useSend, useStored} from '../../../helpers/state';
import {finderChanged} from '../../../store/finder';
import {text} from '../messages';
import {FinderSheet, type FinderSheetProps} from './FinderSheet';
import {NumberPrompt} from './NumberPrompt';

export const DistanceSheet = (panel: FinderSheetProps) => {
  const send = useSend();
  const distance = useStored(state => state.finder.subjectDistanceM);
  const take = (subjectDistanceM: number) => {
    send(finderChanged({subjectDistanceM}));
    panel.onClose();
  };
  return (
    <FinderSheet {...panel} title={text('distance.title')}>
      <NumberPrompt
        label={text('distance.label')}
        rule={DISTANCE}
        initial={distance}
        actions={[{title: text('distance.use'), take}]}
      />
    </FinderSheet>
  );
};
