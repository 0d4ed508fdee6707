import {ModeList} from '../../components/modes/ModeList';
import {Page} from '../../components/Page';
import {formatOfMode} from '../../core/optics/format';
import {findCamera} from '../../data/cameras/catalogue';
import type {CameraModel} from '../../typings/camera';
import type {ScreenProps} from '../../typings/screens';
import {useFormatChoice} from './useFormatChoice';

export const CameraModes = ({
  cameraId,
  ...target
}: ScreenProps['CameraModes']) => {
  const {rig, choose} = useFormatChoice(target);
  const camera = findCamera(cameraId) as CameraModel;
  return (
    <Page title={camera.name} body="fixed">
      <ModeList
        camera={camera}
        chosenId={rig?.cameraId === cameraId ? rig.modeId : undefined}
        onChoose={mode => choose(formatOfMode(camera, mode), mode.squeeze)}
      />
    </Page>
  );
};
