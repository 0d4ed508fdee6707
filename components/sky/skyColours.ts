import {FIXED} from '../../helpers/colours';

/** For lines and bands on a dark ground, or with a dark keyline. */
export const SKY = {
  sun: FIXED.amber,
  moon: '#9ecbff',
  sunrise: '#fff3cd',
  sunset: '#ff7043',
  grid: '#4a4a4a',
  night: '#1c1c1c',
  astronomical: '#1b2540',
  nautical: '#243a6b',
  blue: '#3d7bff',
  golden: FIXED.amber,
  day: '#e8e8e8',
} as const;
