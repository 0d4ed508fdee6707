import {commonSystem} from '../local/system';
import type {SystemPort} from '../ports/system';

const nothing = () => {};

/** A page has no back button, haptics or system settings of its own. */
export const browserSystem: SystemPort = {
  ...commonSystem,
  watchBackButton: () => nothing,
  watchUncaughtErrors: listener => {
    window.addEventListener('error', event => listener(event.error));
    window.addEventListener('unhandledrejection', event =>
      listener(event.reason),
    );
  },
  keepAwake: () => nothing,
  hapticTick: nothing,
  openSettings: nothing,
};
