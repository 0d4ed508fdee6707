import type {Attitude, MotionPort} from '../ports/motion';
import {simulator} from './simulator';

const SENSOR_INTERVAL_MS = 1000 / 60;
const SWAY_DEGREES = 2;

const attitudeNow = (): Attitude | null => {
  const {motion, roll, tilt, heading} = simulator.get();
  const sway = (periodMs: number) =>
    motion === 'handheld'
      ? SWAY_DEGREES * Math.sin((2 * Math.PI * performance.now()) / periodMs)
      : 0;
  return motion === 'none'
    ? null
    : {
        roll: roll + sway(2300),
        tilt: tilt + sway(3700),
        heading: heading === null ? null : (heading + sway(5900) + 360) % 360,
      };
};

export const browserMotion: MotionPort = {
  watch: listener => {
    let stream: number | undefined;
    const report = () => listener(attitudeNow());
    const follow = () => {
      clearInterval(stream);
      if (simulator.get().motion === 'handheld') {
        stream = window.setInterval(report, SENSOR_INTERVAL_MS);
      }
      report();
    };
    const unsubscribe = simulator.subscribe(follow);
    follow();
    return () => {
      unsubscribe();
      clearInterval(stream);
    };
  },
};
