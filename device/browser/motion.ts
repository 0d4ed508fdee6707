import type {MotionPort} from '../ports/motion';

export const browserMotion: MotionPort = {
  watch: listener => {
    listener({roll: 0, tilt: 0, heading: 212});
    return () => {};
  },
};
