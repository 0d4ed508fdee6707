import {useState} from 'react';
import {FigureTable} from '../../components/FigureTable';
import {ListRow} from '../../components/lists/ListRow';
import {ModeList} from '../../components/modes/ModeList';
import {Page} from '../../components/Page';
import {Tag} from '../../components/Tag';
import {lensName} from '../../core/optics/lenses';
import {findCamera} from '../../data/cameras/catalogue';
import {useActiveSetup} from '../../helpers/activeSetup';
import {useBackButton} from '../../helpers/navigation';
import type {CameraModel} from '../../typings/camera';
import type {ScreenProps} from '../../typings/screens';
import {gateRows, lensRows} from './figures';
import {GateDrawing} from './GateDrawing';
import {text} from './messages';

const FOCAL_WITH_NO_RIG_MM = 35;

export const CameraComparison = ({
  cameraIds,
}: ScreenProps['CameraComparison']) => {
  const setup = useActiveSetup();
  const cameras = cameraIds.map(id => findCamera(id) as CameraModel);
  const [modes, setModes] = useState(() =>
    cameras.map(
      camera =>
        camera.modes.find(mode => mode === setup?.mode) ?? camera.modes[0],
    ),
  );
  // The side whose mode is being chosen.
  const [changing, setChanging] = useState<number | null>(null);
  const stopChanging = () => setChanging(null);
  useBackButton(changing === null ? null : stopChanging);

  if (changing !== null) {
    return (
      <Page title={cameras[changing].name} body="fixed" onLeave={stopChanging}>
        <ModeList
          camera={cameras[changing]}
          chosenId={modes[changing].id}
          onChoose={mode => {
            setModes(
              modes.map((each, side) => (side === changing ? mode : each)),
            );
            stopChanging();
          }}
        />
      </Page>
    );
  }

  const focalMm = setup?.focalMm ?? FOCAL_WITH_NO_RIG_MM;
  const sides = {
    label: text('row.camera'),
    values: cameras.map(({name}) => name),
  };
  return (
    <Page title={text('bar.title')}>
      <GateDrawing gates={modes} />
      {cameras.map((camera, side) => (
        <ListRow
          key={camera.id}
          title={camera.name}
          detail={text('side.mode', {mode: modes[side].label})}
          badge={
            <Tag
              text={text('side.line', {side})}
              look={side ? 'plate' : 'amber'}
            />
          }
          onPress={() => setChanging(side)}
        />
      ))}
      <FigureTable
        title={text('table.gate')}
        rows={[sides, ...gateRows(modes)]}
      />
      <FigureTable
        title={text('table.lens', {lens: lensName({focalMm})})}
        rows={[sides, ...lensRows(modes, focalMm)]}
      />
    </Page>
  );
};
