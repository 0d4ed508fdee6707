import {memo, useEffect, useRef, type ReactNode} from 'react';
import isEqual from 'react-fast-compare';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type {FinderPlan} from '../../core/viewfinder/plan';
import {OFTEN_MOVED} from '../../helpers/oftenMoved';
import type {Size} from '../../typings/geometry';
import type {FrameLineSet} from '../../typings/viewfinder';
import {FinderMarks, type FinderMarksProps} from './marks/FinderMarks';
import {SurroundMarks, type SurroundMarksProps} from './marks/SurroundMarks';

interface PictureLayersProps {
  plan: FinderPlan;
  picture: Size;
  lines: FrameLineSet;
  pinching: boolean;
  children: ReactNode;
}

interface Growth {
  /** The scale, over the last at which the picture rested. */
  growth: number;
  easing: boolean;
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

const Surround = memo(({picture, ...marks}: SurroundMarksProps) => {
  // An Svg drops the fraction of its size, which would leave a sliver of the feed uncovered.
  const whole = {
    width: Math.ceil(picture.width),
    height: Math.ceil(picture.height),
  };
  return (
    <Svg {...whole} style={StyleSheet.absoluteFill}>
      <SurroundMarks picture={whole} {...marks} />
    </Svg>
  );
}, isEqual);

const Eased = memo(
  ({growth, easing, children}: Growth & {children: ReactNode}) => (
    <Animated.View
      style={[scaled(growth), easing ? EASE : AT_ONCE, easing && OFTEN_MOVED]}>
      {children}
    </Animated.View>
  ),
);

const Marks = memo(
  ({picture, ...marks}: FinderMarksProps & {picture: Size}) => (
    <Svg {...picture}>
      <FinderMarks {...marks} />
    </Svg>
  ),
  isEqual,
);

/** The backdrop, the surround and the lines. */
export const PictureLayers = ({
  plan,
  picture,
  lines,
  pinching,
  children,
}: PictureLayersProps) => {
  // A pinch eases from prime to prime. Any other switch shows at once.
  const easing = pinching && !plan.stop.zoom && !plan.comparison;
  const lastRest = useRef(plan.scale);
  const rest = easing ? lastRest.current : plan.scale;
  useEffect(() => {
    lastRest.current = rest;
  });
  const growth = {growth: plan.scale / rest, easing};
  const {subject, seen, frame, comparison} = plan;
  const marks = (
    <Marks
      picture={picture}
      lines={lines}
      plan={{subject, seen, frame, comparison, lines: plan.lines}}
    />
  );
  return (
    <>
      <View style={[scaled(rest / BACKDROP_SCALE), pinching && OFTEN_MOVED]}>
        <Eased {...growth}>{children}</Eased>
      </View>
      <Surround picture={picture} subject={subject} surround={lines.surround} />
      {comparison ? (
        <View style={StyleSheet.absoluteFill}>{marks}</View>
      ) : (
        // The lines ease with the backdrop, so they are true to it in every frame.
        <Eased {...growth}>
          <View style={[scaled(1 / growth.growth), easing && OFTEN_MOVED]}>
            {marks}
          </View>
        </Eased>
      )}
    </>
  );
};
