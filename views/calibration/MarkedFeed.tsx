import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {LiveFeed} from '../../components/finder/LiveFeed';
import {
  feedRect,
  nudgeLine,
  SIDES,
  type Marking,
} from '../../core/calibration/marking';
import type {Side} from '../../core/calibration/measureLens';
import {feedField} from '../../core/viewfinder/phoneLens';
import {middleOf} from '../../core/viewfinder/rects';
import type {LiveCamera} from '../../helpers/liveCamera';
import type {Size} from '../../typings/geometry';
import type {PhoneLens} from '../../typings/viewfinder';
import {EdgeLine} from './EdgeLine';
import {useLineDrag} from './useLineDrag';

export interface MarkedFeedProps {
  camera: LiveCamera;
  lens: PhoneLens;
  upright: boolean;
  picture: Size;
  marking: Marking;
  onChange: (marking: Marking) => void;
}

/** Of the feed's width, for each swipe with a screen reader. */
const SPOKEN_STEP = 0.01;

/** The one feed, whole or magnified, under the two lines. */
export const MarkedFeed = ({marking, onChange, ...view}: MarkedFeedProps) => {
  const {camera, lens, upright, picture} = view;
  const field = feedField(camera.feed ?? {lens, zoom: 1}, upright);
  const drawn = feedRect(marking, field, picture);
  const {x, y} = middleOf(drawn);
  const transform = [
    {translateX: x - picture.width / 2},
    {translateY: y - picture.height / 2},
  ];
  const xOf = (side: Side) => drawn.x + marking.edges[side] * drawn.width;
  // A line outside the magnifier must not take a screen reader's focus.
  const inView = SIDES.filter(
    side => !marking.magnified || (xOf(side) > 0 && xOf(side) < picture.width),
  );
  return (
    <GestureDetector gesture={useLineDrag(marking, drawn, onChange)}>
      <View style={StyleSheet.absoluteFill}>
        <View style={[StyleSheet.absoluteFill, {transform}]}>
          <LiveFeed {...view} zoom={1} scale={drawn.width / field.width} />
        </View>
        {inView.map(side => (
          <EdgeLine
            key={side}
            side={side}
            across={marking.edges[side]}
            x={xOf(side)}
            selected={side === marking.selected}
            onStep={direction =>
              onChange(nudgeLine(marking, side, direction * SPOKEN_STEP))
            }
          />
        ))}
      </View>
    </GestureDetector>
  );
};
