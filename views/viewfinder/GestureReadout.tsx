import {StyleSheet, Text} from 'react-native';
import {mountedLensName} from '../../core/optics/lenses';
import type {Stop} from '../../core/viewfinder/stops';
import {FIXED} from '../../helpers/colours';

interface GestureReadoutProps {
  stop: Stop;
}

const sheet = StyleSheet.create({
  readout: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 2,
    backgroundColor: FIXED.strip,
    color: FIXED.onBar,
    fontSize: 34,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});

/** The lens, large, while fingers may be covering the readout. */
export const GestureReadout = ({stop}: GestureReadoutProps) => (
  <Text aria-hidden allowFontScaling={false} style={sheet.readout}>
    {mountedLensName(stop.focalMm, stop.squeeze)}
  </Text>
);
