import {memo, useEffect, useRef, type ReactNode} from 'react';
import isEqual from 'react-fast-compare';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type {FinderPlan} from '../../core/viewfinder/plan';
import type {Size} from '../../typings/geometry';
import type {FrameLineSet} from '../../typings/viewfinder';
import {FinderMarks} from './marks/FinderMarks';
import {SurroundMarks, type SurroundMarksProps} from './marks/SurroundMarks';

interface PictureLayersProps {
  plan: FinderPlan;
  picture: Size;
  lines: FrameLineSet;
  /** Eases a change of scale, where otherwise it shows at once. */
  easing: boolean;
  children: ReactNode;
}

/** The backdrop is laid out once, at this many points across a field of 1, so a switch only changes a transform. */
export const BACKDROP_SCALE = 800;

const EASE = {
  transitionProperty: 'transform',
  transitionDuration: 110,
  transitionTimingFunction: 'ease-out',
} as const;
const AT_ONCE = {...EASE, transitionDuration: 0};

const scaled = (scale: number) => [
  StyleSheet.absoluteFill,
  {transform: [{scale}]},
];

const Surround = memo(
  (props: SurroundMarksProps) => (
    <Svg {...props.picture} style={StyleSheet.absoluteFill}>
      <SurroundMarks {...props} />
    </Svg>
  ),
  isEqual,
);

/** The backdrop, the surround and the lines. The lines ease with the backdrop, so they are true to it in every frame. */
export const PictureLayers = ({
  plan,
  picture,
  lines,
  easing,
  children,
}: PictureLayersProps) => {
  const lastRest = useRef(plan.scale);
  const rest = easing ? lastRest.current : plan.scale;
  useEffect(() => {
    lastRest.current = rest;
  });
  const growth = plan.scale / rest;
  const eased = [scaled(growth), easing ? EASE : AT_ONCE];
  return (
    <>
      <Animated.View style={eased}>
        <View style={scaled(rest / BACKDROP_SCALE)}>{children}</View>
      </Animated.View>
      <Surround
        picture={picture}
        subject={plan.subject}
        surround={lines.surround}
      />
      <Animated.View style={eased}>
        <View style={scaled(1 / growth)}>
          <Svg {...picture}>
            <FinderMarks plan={plan} lines={lines} />
          </Svg>
        </View>
      </Animated.View>
    </>
  );
};
