import {act, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {settle} from './app';

/** Plays one of the viewfinder's gestures: tap, hold, pinch or dial. */
export const gesture = async (name, ...events) => {
  act(() => fireGestureHandler(getByGestureTestId(name), events));
  await settle();
};

/** The drawn rectangle with this test id, in points within the picture. */
export const drawn = testID => {
  const {x, y, width, height} = screen.getByTestId(testID).props;
  return {x, y, width, height};
};

export const readout = name => screen.getByTestId(`readout-${name}`);
