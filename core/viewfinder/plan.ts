import type {Gate} from '../../typings/camera';
import type {Rect, Size} from '../../typings/geometry';
import type {FeedState, PhoneLens, Scene} from '../../typings/viewfinder';
import {centreIn, fitFactor, scaleSize} from '../optics/framing';
import {desqueeze, fieldOf} from '../optics/gate';
import {labelFrames, type Comparison, type LensFrame} from './compare';
import {layOutFrameLines, mainFrameIn, type FrameLines} from './frameLines';
import {choosePhoneLens, chooseZoom, covers, feedField} from './phoneLens';
import {clipTo, spanOf} from './rects';
import {kitStops, stopOf, widestFirst, withStop, type Stop} from './stops';

export interface FinderView {
  picture: Size;
  /** Empty when there is no camera. For a saved photo, one lens that sees what it shows. */
  phoneLenses: PhoneLens[];
  /** True when the feed's long side is vertical. */
  upright: boolean;
  /** The words that labels use. */
  words: {gate: string; zoom: string};
  /** Points left around the gate. 0 crops to it. */
  margin?: number;
  /** Stays on this phone lens for now, as during a pinch. */
  heldLens?: PhoneLens;
  /** Lens Compare leaves out the lenses wider than this, until one of them is selected. */
  zoomedTo?: Stop | null;
}

export interface TooWide {
  /** The axis that is cut most, and the share of it that shows. */
  axis: 'width' | 'height';
  share: number;
  /** The widest whole focal length that would fit, at this squeeze. */
  widestMm: number;
  /** True when only the gate is cut, and all of the main frame shows. */
  frameFits: boolean;
}

export interface FinderPlan {
  /** Points across a field of 1. Everything is centred in the picture. */
  scale: number;
  /** What to ask of the camera. Null when there is none. */
  request: FeedState | null;
  stop: Stop;
  /** Set exactly when no phone lens covers the selected lens's gate. */
  tooWide: TooWide | null;
  /** What fills the picture: the gate, the filled frame, or all the compared frames. */
  subject: Rect;
  /** The part of `subject` that the phone sees. Null when it sees all of it. */
  seen: Rect | null;
  /** The selected lens's main frame, which holds the grid and safe areas. */
  frame: Rect;
  /** With one lens showing. */
  lines: FrameLines | null;
  /** In Lens Compare. */
  comparison: Comparison | null;
  zoomedIn: boolean;
}

const MARGIN = 6;
/** Labels keep clear of the warning, at the top, and the way back from a zoom, at bottom left. */
export const WARNING_SIZE: Size = {width: 272, height: 48};
export const WAY_BACK_SIZE: Size = {width: 100, height: 44};

export const isTooWide = (
  gate: Gate,
  {focalMm, squeeze}: Stop,
  {phoneLenses, upright}: Pick<FinderView, 'phoneLenses' | 'upright'>,
): boolean =>
  phoneLenses.length > 0 &&
  !phoneLenses.some(lens =>
    covers(lens, fieldOf(gate, focalMm, squeeze), upright),
  );

const measureTooWide = (
  field: Size,
  frame: Size,
  {focalMm}: Stop,
  {phoneLenses, upright}: FinderView,
): TooWide | null => {
  const lens = choosePhoneLens(phoneLenses, field, upright);
  if (!lens || covers(lens, field, upright)) {
    return null;
  }
  const sees = feedField({lens, zoom: 1}, upright);
  const share = fitFactor(field, sees);
  return {
    axis: share === sees.width / field.width ? 'width' : 'height',
    share,
    widestMm: Math.ceil(focalMm / share),
    frameFits: covers(lens, frame, upright),
  };
};

/** A zoom between its ends is drawn only while selected, so that it moves no other label. */
const comparedStops = ({rig}: Scene, stop: Stop, from: Stop | null): Stop[] =>
  withStop(kitStops(rig), stop).filter(
    each =>
      (!from || widestFirst(each, from) >= 0) && !(each === stop && stop.zoom),
  );

/** The viewfinder's one geometry: the phone lens and zoom to use, and every rectangle to draw. */
export const planFinder = (scene: Scene, view: FinderView): FinderPlan => {
  const {rig, lines, compare} = scene;
  const {
    picture,
    phoneLenses,
    upright,
    words,
    zoomedTo,
    margin = MARGIN,
  } = view;
  const stop = stopOf(rig, scene.choice);
  const gateField = ({focalMm, squeeze}: Stop) =>
    fieldOf(rig, focalMm, squeeze);
  const frameField = (each: Stop) => mainFrameIn(gateField(each), lines);
  const inside = (side: number) => Math.max(side - 2 * margin, side / 2);
  const room = {width: inside(picture.width), height: inside(picture.height)};

  const from =
    compare && zoomedTo && widestFirst(stop, zoomedTo) >= 0 ? zoomedTo : null;
  const compared = compare ? comparedStops(scene, stop, from) : [];
  const shown = [stop, ...compared];

  // With one lens the rectangles come from millimetres, so that they are the same at every focal length.
  const gateMm = desqueeze(rig, stop.squeeze);
  const filling = compare
    ? spanOf(shown.map(frameField))
    : lines.fill
    ? mainFrameIn(gateMm, lines)
    : gateMm;
  const enlargement = fitFactor(filling, room);
  const scale = compare ? enlargement : enlargement * stop.focalMm;
  const place = (size: Size) => centreIn(scaleSize(size, enlargement), picture);
  const subject = place(filling);

  const needed = spanOf(shown.map(gateField));
  const lens = view.heldLens ?? choosePhoneLens(phoneLenses, needed, upright);
  const sees = lens && scaleSize(feedField({lens, zoom: 1}, upright), scale);
  const tooWide = measureTooWide(gateField(stop), frameField(stop), stop, view);

  const frameOf = (each: Stop): LensFrame => ({
    stop: each,
    rect: place(frameField(each)),
    tooWide: !!lens && !covers(lens, frameField(each), upright),
  });
  const frames = compared.map(frameOf);
  const reserved = [
    ...(shown.some(each => isTooWide(rig, each, view))
      ? [{...centreIn(WARNING_SIZE, picture), y: 0}]
      : []),
    ...(from
      ? [{...WAY_BACK_SIZE, x: 0, y: picture.height - WAY_BACK_SIZE.height}]
      : []),
  ];

  return {
    scale,
    request: lens
      ? {
          lens,
          zoom: chooseZoom(
            lens,
            spanOf([needed, scaleSize(picture, 1 / scale)]),
            upright,
          ),
        }
      : null,
    stop,
    tooWide,
    subject,
    seen:
      sees && !covers(lens, scaleSize(subject, 1 / scale), upright)
        ? clipTo(subject, sees)
        : null,
    frame: place(compare ? frameField(stop) : mainFrameIn(gateMm, lines)),
    lines: compare
      ? null
      : layOutFrameLines(place(gateMm), lines, picture, reserved, words.gate),
    comparison: compare
      ? labelFrames(frames, frameOf(stop), picture, reserved, words.zoom)
      : null,
    zoomedIn: !!from,
  };
};
