import {Platform, type ViewStyle} from 'react-native';

/** Gives a view its own layer in a browser, as a phone does unasked, so that moving it repaints nothing. */
export const OFTEN_MOVED = Platform.select({
  web: {willChange: 'transform'} as ViewStyle,
});
