import {useKeptUri, useShot} from '../../components/captures/useLoaded';
import {Explainer} from '../../components/Explainer';
import {Page} from '../../components/Page';
import {keptNames} from '../../core/captures/keptNames';
import {useStored} from '../../helpers/state';
import type {ScreenProps} from '../../typings/screens';
import {FrameFinder} from './FrameFinder';
import {text} from './messages';

export const SavedFrameCompare = ({
  captureId,
}: ScreenProps['SavedFrameCompare']) => {
  const capture = useStored(state =>
    state.captures.items.find(({id}) => id === captureId),
  );
  const shot = useShot(captureId);
  const uri = useKeptUri(keptNames(captureId).original);
  const loaded = shot !== undefined && uri !== undefined;
  return (
    <Page title={text('title')} body="fixed">
      {capture && shot?.photo && uri ? (
        <FrameFinder
          capture={capture}
          setup={shot.setup}
          photo={shot.photo}
          uri={uri}
        />
      ) : (
        loaded && (
          <Explainer
            glyph="image-outline"
            title={text('missing.title')}
            detail={text('missing.detail')}
          />
        )
      )}
    </Page>
  );
};
