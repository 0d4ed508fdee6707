import {useState, useSyncExternalStore} from 'react';
import type {BrowserDevice} from '../../device/browser/browserDevice';
import {simulator} from '../../device/browser/simulator';
import type {ToolkitStore} from '../../store/createStore';
import {actAsWindow} from './actAsWindow';
import {Controls} from './Controls';
import {Switcher} from './Switcher';

interface DeskProps {
  device: BrowserDevice;
  store: ToolkitStore;
}

// Larger than any phone, and not a tablet.
const desktop = matchMedia(
  '(min-width: 600px) and (min-height: 500px) and (not (pointer: coarse))',
);

const watchDesktop = (listener: () => void) => {
  desktop.addEventListener('change', listener);
  return () => desktop.removeEventListener('change', listener);
};

const cameraInUse = () => `${simulator.get().feed} ${simulator.get().phone}`;

/** The app fills the window, or on a desktop sits in a phone's frame beside its controls. */
export const Desk = ({device, store}: DeskProps) => {
  const [rotation, setRotation] = useState<'portrait' | 'landscape'>(
    'portrait',
  );
  // A phone's lenses never change under the app, so other lenses mount the screens afresh.
  const camera = useSyncExternalStore(simulator.subscribe, cameraInUse);
  const framed = useSyncExternalStore(watchDesktop, () => desktop.matches);
  return (
    <>
      <div
        ref={framed ? actAsWindow : null}
        data-testid="phone"
        className={`phone ${framed ? rotation : ''}`}>
        <device.navigation.Host key={camera} />
      </div>
      {framed && (
        <Controls store={store} billing={device.billing}>
          <Switcher
            name="rotation"
            choices={['portrait', 'landscape']}
            chosen={rotation}
            onChoose={setRotation}
          />
        </Controls>
      )}
    </>
  );
};
