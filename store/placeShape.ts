import {max, min, number, string} from 'superstruct';

const within = (largest: number) => max(min(number(), -largest), largest);

export const PLACE_FIELDS = {
  name: string(),
  lat: within(90),
  lon: within(180),
  tzId: string(),
};
