import {memo, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type {FinderPlan} from '../../core/viewfinder/plan';
import {OFTEN_MOVED} from '../../helpers/browserHints';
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

interface BackdropProps extends Growth {
  scale: number;
  pinching: boolean;
  children: ReactNode;
}

/** The plan is spread, so that a switch which changes none of these parts draws nothing. */
type MarksProps = FinderMarksProps['plan'] & {
  picture: Size;
  aids: FrameLineSet;
};

/** The backdrop is laid out once, at this many points across a field of 1, so a switch only changes a transform. */
export const BACKDROP_SCALE = 800;

const EASE = {
  transitionProperty: 'transform',
  transitionDuration: 110,
  transitionTimingFunction: 'ease-out',
} as const;
const AT_ONCE = {...EASE, transitionDuration: 0};

const sheet = StyleSheet.create({
  marks: {position: 'absolute', left: 0, top: 0},
});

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
});

const Eased = memo(
  ({growth, easing, children}: Growth & {children: ReactNode}) => (
    <Animated.View
      style={[scaled(growth), easing ? EASE : AT_ONCE, easing && OFTEN_MOVED]}>
      {children}
    </Animated.View>
  ),
);

const Marks = memo(({picture, aids, ...plan}: MarksProps) => (
  <Svg {...picture} style={sheet.marks}>
    <FinderMarks plan={plan} lines={aids} />
  </Svg>
));

/** One lens's lines ease with the backdrop, so they are true to it in every frame. */
const EasedMarks = memo(({growth, easing, ...marks}: Growth & MarksProps) => (
  <Eased growth={growth} easing={easing}>
    <View style={[scaled(1 / growth), easing && OFTEN_MOVED]}>
      <Marks {...marks} />
    </View>
  </Eased>
));

const Backdrop = memo(({scale, pinching, ...eased}: BackdropProps) => (
  <View style={[scaled(scale / BACKDROP_SCALE), pinching && OFTEN_MOVED]}>
    <Eased {...eased} />
  </View>
));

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
  const marks = {
    picture,
    aids: lines,
    subject,
    seen,
    frame,
    comparison,
    lines: plan.lines,
  };
  return (
    <>
      <Backdrop scale={rest} pinching={pinching} {...growth}>
        {children}
      </Backdrop>
      <Surround picture={picture} subject={subject} surround={lines.surround} />
      {comparison ? (
        <Marks {...marks} />
      ) : (
        <EasedMarks {...growth} {...marks} />
      )}
    </>
  );
};
