import {memo, type ReactNode} from 'react';
import isEqual from 'react-fast-compare';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {mountedLensName} from '../../core/optics/lenses';
import {readCompareTap} from '../../core/viewfinder/compareTap';
import type {FinderPlan} from '../../core/viewfinder/plan';
import {middleOf} from '../../core/viewfinder/rects';
import {widestFirst, type Stop} from '../../core/viewfinder/stops';
import type {LensSelection} from '../../helpers/lensSelection';
import type {Point, Size} from '../../typings/geometry';
import type {FrameLineSet} from '../../typings/viewfinder';
import {Eased} from './Eased';
import {FinderMarks} from './marks/FinderMarks';
import {SurroundMarks, type SurroundMarksProps} from './marks/SurroundMarks';
import {finderText} from './messages';
import {TooWideWarning} from './TooWideWarning';
import {usePictureGestures} from './usePictureGestures';
import {WayBack} from './WayBack';

interface LensPictureProps {
  plan: FinderPlan;
  picture: Size;
  lines: FrameLineSet;
  selection: LensSelection;
  tooWideTitle: string;
  onZoomTo: (stop: Stop | null) => void;
  onLookThrough: () => void;
  /** A tap with one lens showing. */
  onTap?: (point: Point) => void;
  onHold?: (point: Point) => void;
  /** The feed or photo, centred, and drawn at `BACKDROP_SCALE`. */
  children: ReactNode;
}

/** The backdrop is laid out once, at this many points across a field of 1, so a switch only changes a transform. */
export const BACKDROP_SCALE = 800;

const Surround = memo(
  (props: SurroundMarksProps) => (
    <Svg {...props.picture} style={StyleSheet.absoluteFill}>
      <SurroundMarks {...props} />
    </Svg>
  ),
  isEqual,
);

/** A picture under its gate or its Lens Compare frames, answering tap, hold and pinch. */
export const LensPicture = (props: LensPictureProps) => {
  const {
    plan,
    picture,
    lines,
    selection,
    tooWideTitle,
    onZoomTo,
    onLookThrough,
    onTap,
    onHold,
    children,
  } = props;
  const {comparison, stop, tooWide} = plan;

  const zoomIn = (first: Stop) => {
    onZoomTo(first);
    if (widestFirst(stop, first) < 0) {
      selection.controls.select(first);
    }
  };

  const tap = (point: Point) => {
    if (!comparison) {
      return onTap?.(point);
    }
    const hit = readCompareTap(comparison, point, picture);
    if (hit) {
      ({select: selection.controls.select, lookThrough: onLookThrough, zoomIn})[
        hit.action
      ](hit.stop);
    }
  };

  const spokenAction = ({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent) => {
    if (actionName === 'zoomIn' && comparison?.group) {
      zoomIn(comparison.group.first.stop);
    } else {
      (comparison ? onLookThrough : onTap)?.(middleOf(plan.subject));
    }
  };

  const gestures = usePictureGestures(selection.controls, tap, onHold);
  const scale = plan.scale / BACKDROP_SCALE;
  const easing = selection.gesture === 'pinch' && !stop.zoom;
  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          accessible
          role="img"
          aria-label={finderText(
            comparison ? 'picture.compare' : 'picture.one',
            {lens: mountedLensName(stop.focalMm, stop.squeeze)},
          )}
          accessibilityActions={[
            {
              name: 'activate',
              label: finderText(
                comparison ? 'picture.lookThrough' : 'picture.focus',
              ),
            },
            ...(comparison?.group
              ? [{name: 'zoomIn', label: finderText('picture.zoomIn')}]
              : []),
          ]}
          onAccessibilityAction={spokenAction}
          style={StyleSheet.absoluteFill}>
          <Eased scale={scale} easing={easing}>
            {children}
          </Eased>
          <Surround
            picture={picture}
            subject={plan.subject}
            surround={lines.surround}
          />
          {/* The lines ease with the picture, so they are true to it in every frame. */}
          <Eased scale={scale} easing={easing}>
            <View style={{...picture, transform: [{scale: 1 / scale}]}}>
              <Svg {...picture}>
                <FinderMarks plan={plan} lines={lines} />
              </Svg>
            </View>
          </Eased>
        </View>
      </GestureDetector>
      {tooWide && <TooWideWarning title={tooWideTitle} {...tooWide} />}
      {plan.zoomedIn && <WayBack onPress={() => onZoomTo(null)} />}
    </>
  );
};
