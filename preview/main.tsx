import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {readKit} from '../core/input/readKit';
import {formatOfGate, formatOfMode} from '../core/optics/format';
import {chooseFocal} from '../core/optics/lenses';
import {CAMERAS} from '../data/cameras/catalogue';
import {createBrowserDevice} from '../device/browser/browserDevice';
import {memoryStorage} from '../device/browser/memoryStorage';
import {browserStorage} from '../device/browser/storage';
import type {ToolkitStore} from '../store/createStore';
import {finderChanged} from '../store/finder';
import {lensChosen, startRig} from '../store/rigs';
import {preferencesChanged} from '../store/settings';
import {simulate} from '../device/browser/simulator';
import {stageCamera} from './stage/stageCamera';

Object.assign(window, {simulate});
const link = new URLSearchParams(location.search);
const linked = link.has('camera') || link.has('gate');

const prepare = (store: ToolkitStore) => {
  const camera = CAMERAS.find(({name}) => name === link.get('camera'));
  const mode =
    camera?.modes.find(({label}) => label === link.get('mode')) ??
    camera?.modes[0];
  const [sensorWmm, sensorHmm] = (link.get('gate') ?? '')
    .split('x')
    .map(Number);
  const format =
    camera && mode
      ? formatOfMode(camera, mode)
      : formatOfGate({sensorWmm, sensorHmm}, 'Custom gate');
  const kit = readKit(link.get('lenses') ?? '');
  store.dispatch(preferencesChanged({onboarded: true}));
  store.dispatch(
    startRig(
      format,
      Number(link.get('squeeze') ?? mode?.squeeze ?? 1),
      !kit.problem && kit.lenses.length ? kit.lenses : undefined,
    ),
  );
  if (link.has('focal')) {
    store.dispatch(
      lensChosen(
        chooseFocal(
          store.getState().rigs.items[0].lenses,
          Number(link.get('focal')),
        ),
      ),
    );
  }
  store.dispatch(
    finderChanged({
      compare: link.get('compare') === '1',
      ratios: link.get('ratios')?.split(',').map(Number) ?? [],
      extractionPct: Number(link.get('extraction') ?? 100) as 100,
    }),
  );
};

simulate({phone: link.get('phone') === 'single' ? 'single' : 'triple'});
const device = createBrowserDevice(
  linked ? memoryStorage() : browserStorage,
  stageCamera,
);
if (link.get('pro') === '1') {
  await device.billing.setTo('pro');
}
startApp(device, linked ? prepare : undefined);
createRoot(document.getElementById('root') as HTMLElement).render(
  <device.navigation.Host />,
);
