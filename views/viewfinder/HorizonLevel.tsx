import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {KeyedLine} from '../../components/finder/marks/KeyedLine';
import type {Attitude} from '../../device/ports/motion';
import {FIXED} from '../../helpers/colours';

interface HorizonLevelProps {
  attitude: SharedValue<Attitude | null>;
}

const BOX = {width: 160, height: 16, viewBox: '-80 -8 160 16'};
const WINGS = 'M-60 0h44M16 0h44';
const TICKS = 'M-76 0h10M66 0h10';
const BUBBLE = 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0';

const LEVEL_WITHIN = 0.5;
/** Pointing straight up or down, roll means nothing. */
const STEEPEST = 80;
const BUBBLE_POINTS_PER_DEGREE = 2;
const BUBBLE_TRAVEL = 30;

const sheet = StyleSheet.create({
  level: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  layer: {position: 'absolute', width: BOX.width, height: BOX.height},
});

const Drawing = ({d, level = false}: {d: string; level?: boolean}) => (
  <Svg {...BOX}>
    <KeyedLine
      d={d}
      colour={level ? FIXED.goodOnBar : FIXED.onBar}
      width={level ? 3 : 1.5}
    />
  </Svg>
);

/** The wings lie along the true horizon, and the bubble sinks as the camera tilts up. Each turns bold and green when level. */
export const HorizonLevel = memo(({attitude}: HorizonLevelProps) => {
  const whole = useAnimatedStyle(() => ({
    opacity: Math.abs(attitude.get()?.tilt ?? 90) < STEEPEST ? 1 : 0,
  }));
  const wings = useAnimatedStyle(() => ({
    transform: [{rotate: `${-(attitude.get()?.roll ?? 0)}deg`}],
  }));
  const bubble = useAnimatedStyle(() => {
    const travel = (attitude.get()?.tilt ?? 0) * BUBBLE_POINTS_PER_DEGREE;
    return {
      transform: [
        {translateY: Math.max(-BUBBLE_TRAVEL, Math.min(travel, BUBBLE_TRAVEL))},
      ],
    };
  });
  const rollLevel = useAnimatedStyle(() => ({
    opacity: Math.abs(attitude.get()?.roll ?? 90) < LEVEL_WITHIN ? 1 : 0,
  }));
  const tiltLevel = useAnimatedStyle(() => ({
    opacity: Math.abs(attitude.get()?.tilt ?? 90) < LEVEL_WITHIN ? 1 : 0,
  }));
  return (
    <Animated.View
      testID="level"
      style={[StyleSheet.absoluteFill, sheet.level, whole]}>
      <View style={sheet.layer}>
        <Drawing d={TICKS} />
      </View>
      <Animated.View testID="level-wings" style={[sheet.layer, wings]}>
        <Drawing d={WINGS} />
        <Animated.View style={[sheet.layer, rollLevel]}>
          <Drawing d={WINGS} level />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[sheet.layer, bubble]}>
        <Drawing d={BUBBLE} />
        <Animated.View style={[sheet.layer, tiltLevel]}>
          <Drawing d={BUBBLE} level />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
});
