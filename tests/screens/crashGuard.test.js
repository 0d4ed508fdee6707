import {act, screen} from '@testing-library/react-native';
import {preferencesChanged} from '../../store/settings';
import * as guide from '../../views/field-guide/FieldGuide';
import {launch, press} from '../support/app';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws is reported, can be tried again, and keeps its way back', async () => {
  const Working = guide.FieldGuide;
  let broken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(guide, 'FieldGuide').mockImplementation(() => {
    if (broken) {
      throw new Error('broken');
    }
    return <Working />;
  });
  const {device, store} = await launch();
  act(() => {
    store.dispatch(preferencesChanged({analytics: true}));
  });
  await press('Kit');
  await press('Field Guide');
  expect(screen.getByText('This screen stopped working')).toBeVisible();
  expect(device.telemetry.records.filter(({error}) => error)).toHaveLength(1);

  await press('Back');
  expect(device.navigation.topScreen()).toBe('Kit');

  await press('Field Guide');
  broken = false;
  await press('Try again');
  expect(screen.queryByText('This screen stopped working')).toBeNull();
});
