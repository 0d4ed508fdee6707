import {screen} from '@testing-library/react-native';
import {createPlaceSearch} from '../../device/local/placeSearch';
import {locationSaved} from '../../store/locations';
import {fakeDevice} from '../fakes/device';
import {launch, press} from './app';

/** Starts on the Sun tab, with the real place search. `at` is the GPS answer. */
export const openSun = async ({
  now,
  at,
  saved = [],
  setUp,
  ...options
} = {}) => {
  const device = fakeDevice();
  device.placeSearch = createPlaceSearch(device.network);
  device.location.answer = at ?? device.location.answer;
  if (now) {
    device.clock.setTo(now);
  }
  setUp?.(device);
  const app = await launch({
    device,
    prepare: store => saved.forEach(one => store.dispatch(locationSaved(one))),
    ...options,
  });
  await press('Sun');
  return app;
};

/** What the rows or readouts with this label show. */
export const figures = label =>
  screen
    .queryAllByLabelText(new RegExp(`^${label}: `))
    .map(({props}) => props['aria-label'].slice(label.length + 2));

export const savedLocation = (id, fields) => ({
  id,
  name: `Set ${id}`,
  lat: 51.5074,
  lon: -0.1278,
  tzId: 'Europe/London',
  alertsOn: true,
  ...fields,
});
