import {screen} from '@testing-library/react-native';
import {launch, press} from '../support/app';

test('each of the five tabs opens its screen', async () => {
  const {device} = await launch();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
  for (const tab of ['Sun', 'Calculators', 'Log', 'Kit', 'Viewfinder']) {
    await press(tab);
    expect(device.navigation.topScreen()).toBe(tab);
  }
});
