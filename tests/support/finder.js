import {act, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {settle} from './app';

/** Plays one of the viewfinder's gestures: tap, hold or dial. */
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

/** Spreads two fingers through these spans, in points. */
export const pinch = async (first, ...spans) => {
  const {onTouchesDown, onTouchesMove, onTouchesUp} =
    getByGestureTestId('pinch').handlers;
  const apart = span => ({
    numberOfTouches: 2,
    allTouches: [0, span].map(absoluteX => ({absoluteX, absoluteY: 0})),
  });
  act(() => onTouchesDown(apart(first)));
  spans.forEach(span => act(() => onTouchesMove(apart(span))));
  act(() => onTouchesUp());
  await settle();
};
