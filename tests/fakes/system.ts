import {observable} from '../../core/observable';
import type {SystemPort} from '../../device/ports/system';

export const fakeSystem = () => {
  const foreground = observable(true);
  const backListeners: (() => boolean)[] = [];
  const errorListeners: ((error: unknown) => void)[] = [];
  const seen = {awake: 0, ticks: 0, settingsOpened: 0};
  const port: SystemPort = {
    decimalMark: () => '.',
    watchForeground: foreground.subscribe,
    watchBackButton: listener => {
      backListeners.unshift(listener);
      return () => backListeners.splice(backListeners.indexOf(listener), 1);
    },
    watchUncaughtErrors: listener => errorListeners.push(listener),
    keepAwake: () => {
      seen.awake++;
      return () => seen.awake--;
    },
    hapticTick: () => seen.ticks++,
    openSettings: () => seen.settingsOpened++,
  };
  return {
    ...port,
    seen,
    setInFront: foreground.set,
    pressBack: () => backListeners.some(listener => listener()),
    throwUncaught: (error: unknown) =>
      errorListeners.forEach(listener => listener(error)),
  };
};
