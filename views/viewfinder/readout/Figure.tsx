import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import {FIXED, TOUCH_SIZE} from '../../../helpers/colours';

interface FigureProps {
  caption: string;
  centred: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** The readout's rows have a fixed height, so that the picture never moves. */
export const FIGURE_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

export const figureSheet = StyleSheet.create({
  figure: {flex: 1, height: TOUCH_SIZE, justifyContent: 'center'},
  centred: {alignItems: 'center'},
  caption: {color: FIXED.mutedOnBar, fontSize: 12},
  editable: {textDecorationLine: 'underline'},
  value: {
    color: FIXED.onBar,
    fontSize: 14,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
});

/** A value under its caption. */
export const Figure = ({caption, centred, onPress, children}: FigureProps) => {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      onPress={onPress}
      style={[figureSheet.figure, centred && figureSheet.centred]}>
      <Text
        {...FIGURE_TEXT}
        style={[figureSheet.caption, onPress && figureSheet.editable]}>
        {caption}
      </Text>
      {children}
    </Box>
  );
};
