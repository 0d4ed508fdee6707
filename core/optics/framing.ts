import type {Rect, Size} from '../../typings/geometry';

export const scaleSize = ({width, height}: Size, factor: number): Size => ({
  width: width * factor,
  height: height * factor,
});

/** The factor that makes `inner` just fit in `outer`. */
export const fitFactor = (inner: Size, outer: Size): number =>
  Math.min(outer.width / inner.width, outer.height / inner.height);

/** The largest frame of an aspect ratio inside a desqueezed canvas: the protection line. */
export const fitRatio = (canvas: Size, ratio: number): Size => {
  const shape = {width: ratio, height: 1};
  return scaleSize(shape, fitFactor(shape, canvas));
};

/** Extraction is linear, inside the protection line, as in the ASC Framing Decision List. */
export const extract = (protection: Size, extractionPct: number): Size =>
  scaleSize(protection, extractionPct / 100);

export const centreIn = ({width, height}: Size, outer: Size): Rect => ({
  x: (outer.width - width) / 2,
  y: (outer.height - height) / 2,
  width,
  height,
});
