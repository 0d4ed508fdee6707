import {useSyncExternalStore, type ReactNode} from 'react';
import type {LocalBilling} from '../../device/local/billing';
import {simulate, simulator} from '../../device/browser/simulator';
import type {ToolkitStore} from '../../store/createStore';
import {rereadEntitlement} from '../../store/entitlement';
import {previewText} from '../messages';
import {ARCH, STREET} from '../stage/town';
import {Switcher} from './Switcher';

interface ControlsProps {
  store: ToolkitStore;
  billing: LocalBilling;
  /** Controls for the frame itself, which come first. */
  children: ReactNode;
}

const ANGLES = [
  {name: 'roll', min: -45, max: 45},
  {name: 'tilt', min: -90, max: 90},
  {name: 'heading', min: 0, max: 359},
] as const;

export const Controls = ({store, billing, children}: ControlsProps) => {
  const now = useSyncExternalStore(simulator.subscribe, simulator.get);
  const isPro = useSyncExternalStore(
    store.subscribe,
    () => store.getState().entitlement.status === 'pro',
  );
  const changePlan = async (plan: 'free' | 'pro') => {
    await billing.setTo(plan);
    await store.dispatch(rereadEntitlement());
  };
  return (
    <aside aria-label={previewText('host.controls')}>
      <h1>{previewText('host.title')}</h1>
      <p>{previewText('host.about')}</p>
      {children}
      <Switcher
        name="feed"
        choices={['stage', 'webcam']}
        chosen={now.feed}
        onChoose={feed => simulate({feed})}
      />
      <Switcher
        name="phone"
        choices={['single', 'triple']}
        chosen={now.phone}
        onChoose={phone => simulate({phone})}
      />
      <Switcher
        name="plan"
        choices={['free', 'pro']}
        chosen={isPro ? 'pro' : 'free'}
        onChoose={changePlan}
      />
      <Switcher
        name="network"
        choices={['online', 'offline']}
        chosen={now.online ? 'online' : 'offline'}
        onChoose={network => simulate({online: network === 'online'})}
      />
      <Switcher
        name="motion"
        choices={['steady', 'handheld', 'none']}
        chosen={now.motion}
        onChoose={motion => simulate({motion})}
      />
      <div>
        {ANGLES.map(({name, ...range}) => (
          <label key={name} className="angle">
            {previewText(`control.${name}`)}
            <input
              type="range"
              {...range}
              value={now[name] ?? 0}
              onChange={event => simulate({[name]: event.target.valueAsNumber})}
            />
            <span aria-hidden>{now[name] ?? 0}°</span>
          </label>
        ))}
      </div>
      <p>
        {previewText('host.targets', {
          arch: ARCH.widthM,
          archAhead: ARCH.aheadM,
          street: STREET.widthM,
          streetAhead: STREET.aheadM,
        })}
      </p>
    </aside>
  );
};
