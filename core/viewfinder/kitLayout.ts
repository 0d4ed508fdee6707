import memoizeOne from 'memoize-one';
import type {Size} from '../../typings/geometry';
import type {
  FinderView,
  FrameLineSet,
  RigOptics,
} from '../../typings/viewfinder';
import {labelFrames, type Comparison, type LensFrame} from './compare';
import {fillPicture, fitFeed, type Fitting} from './fitting';
import {mainFrameIn} from './frameLines';
import {covers} from './phoneLens';
import {spanOf} from './rects';
import {gateField, inZoom, kitStops, withStop, type Stop} from './stops';
import {isTooWide, warningIn} from './tooWide';

interface KitLayout {
  fitting: Fitting;
  select(stop: Stop): Comparison;
}

/** Labels keep clear of the way back from a zoom, at bottom left. */
export const WAY_BACK_SIZE: Size = {width: 100, height: 44};

/**
 * Lens Compare's frames, which stand still while the selection moves through the kit. `from` is
 * the widest lens to show, and `guest` a selected length that needs room beside them.
 */
export const layOutKit = memoizeOne(
  (
    rig: RigOptics,
    lines: FrameLineSet,
    view: FinderView,
    from: Stop | null,
    guest: Stop | null,
  ): KitLayout => {
    const {picture, upright, words} = view;
    const frameField = (stop: Stop) => mainFrameIn(gateField(rig, stop), lines);
    const shown = (
      guest ? withStop(kitStops(rig), guest) : kitStops(rig)
    ).filter(stop => inZoom(stop, from));

    const filling = spanOf(shown.map(frameField));
    const {enlargement, place} = fillPicture(filling, view);
    const needed = spanOf(shown.map(stop => gateField(rig, stop)));
    const fitting = fitFeed(needed, enlargement, place(filling), view);

    const lens = fitting.request?.lens;
    const frameOf = (stop: Stop): LensFrame => ({
      stop,
      rect: place(frameField(stop)),
      tooWide: !!lens && !covers(lens, frameField(stop), upright),
    });
    const reserved = [
      ...(shown.some(stop => isTooWide(rig, stop, view))
        ? [warningIn(picture)]
        : []),
      ...(from
        ? [{...WAY_BACK_SIZE, x: 0, y: picture.height - WAY_BACK_SIZE.height}]
        : []),
    ];
    // A zoom between its ends is drawn only as the selection, so that it moves no other label.
    const standing = shown.filter(stop => stop !== guest || !stop.zoom);
    const compareWith = labelFrames(
      standing.map(frameOf),
      picture,
      reserved,
      words.zoom,
    );
    return {fitting, select: stop => compareWith(frameOf(stop))};
  },
);
