import {useEffect, useMemo} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {Attitude} from '../../device/ports/motion';
import {useDevice} from '../../helpers/device';
import {useOnShow} from '../../helpers/navigation';
import {text} from './messages';

/** In degrees. Null without a sensor. */
export type Lean = SharedValue<number | null>;

export interface LiveAttitude {
  level: {roll: Lean; tilt: Lean};
  words: SharedValue<string>;
}

const describe = ({tilt, heading}: Attitude): string => {
  const degrees = Math.round(tilt);
  const sign = degrees > 0 ? '+' : degrees < 0 ? '−' : '';
  const bearing = heading === null ? '' : ` · ${Math.round(heading) % 360}°`;
  return `${sign}${Math.abs(degrees)}°${bearing}`;
};

// A finer change would move the level by less than half a point.
const toQuarter = (degrees: number) => Math.round(degrees * 4) / 4;

/** The sensors, as shared values, so that their readings cause no React render. They stop while the screen is hidden. */
export const useAttitude = (): LiveAttitude => {
  const {motion} = useDevice();
  const showing = useOnShow();
  const roll = useSharedValue<number | null>(null);
  const tilt = useSharedValue<number | null>(null);
  const words = useSharedValue('');
  useEffect(() => {
    if (showing) {
      return motion.watch(reading => {
        roll.set(reading && toQuarter(reading.roll));
        tilt.set(reading && toQuarter(reading.tilt));
        words.set(reading ? describe(reading) : text('readout.noSensor'));
      });
    }
  }, [motion, showing, roll, tilt, words]);
  return useMemo(() => ({level: {roll, tilt}, words}), [roll, tilt, words]);
};
