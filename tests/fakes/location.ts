import type {LocationTrouble} from '../../device/ports/location';
import type {Coordinates} from '../../typings/place';

/** In London until `answer` says otherwise. */
export const fakeLocation = () => {
  const location = {
    answer: {lat: 51.5074, lon: -0.1278} as Coordinates | LocationTrouble,
    asked: 0,
    locate: async () => {
      location.asked++;
      return location.answer;
    },
  };
  return location;
};
