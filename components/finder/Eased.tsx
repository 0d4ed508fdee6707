import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

interface EasedProps {
  scale: number;
  easing: boolean;
  children: ReactNode;
}

const EASE = {
  transitionProperty: 'transform',
  transitionDuration: 110,
  transitionTimingFunction: 'ease-out',
} as const;
const AT_ONCE = {...EASE, transitionDuration: 0};

/** Scales its children about the picture's middle: at once, or with a short ease. */
export const Eased = ({scale, easing, children}: EasedProps) => (
  <Animated.View
    style={[
      StyleSheet.absoluteFill,
      {transform: [{scale}]},
      easing ? EASE : AT_ONCE,
    ]}>
    {children}
  </Animated.View>
);
