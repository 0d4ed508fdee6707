import {useEffect, useMemo} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {Attitude} from '../../device/ports/motion';
import {useDevice} from '../../helpers/device';
import {useOnShow} from '../../helpers/navigation';
import {text} from './messages';

export interface LiveAttitude {
  attitude: SharedValue<Attitude | null>;
  words: SharedValue<string>;
}

const describe = ({tilt, heading}: Attitude): string => {
  const degrees = Math.round(tilt);
  const sign = degrees > 0 ? '+' : degrees < 0 ? '−' : '';
  return `${sign}${Math.abs(degrees)}°${
    heading === null ? '' : ` · ${Math.round(heading) % 360}°`
  }`;
};

/** The sensors, as shared values, so that their readings cause no React render. They stop while the screen is hidden. */
export const useAttitude = (): LiveAttitude => {
  const {motion} = useDevice();
  const showing = useOnShow();
  const attitude = useSharedValue<Attitude | null>(null);
  const words = useSharedValue('');
  useEffect(() => {
    if (showing) {
      return motion.watch(reading => {
        attitude.set(reading);
        words.set(reading ? describe(reading) : text('readout.noSensor'));
      });
    }
  }, [motion, showing, attitude, words]);
  return useMemo(() => ({attitude, words}), [attitude, words]);
};
