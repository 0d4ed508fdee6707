import type {Size} from '../../typings/geometry';
import {fitRatio} from './framing';

export interface Delivery {
  picture: Size;
  bars: 'letterbox' | 'pillarbox' | 'none';
  /** The thickness of each of the two bars. */
  barPx: number;
}

/** Codecs need even sides. */
export const evenPixels = ({width, height}: Size): Size => ({
  width: 2 * Math.round(width / 2),
  height: 2 * Math.round(height / 2),
});

/** How a picture of an aspect ratio sits in a delivery raster. */
export const deliver = (ratio: number, raster: Size): Delivery => {
  const picture = evenPixels(fitRatio(raster, ratio));
  const above = (raster.height - picture.height) / 2;
  const beside = (raster.width - picture.width) / 2;
  if (above) {
    return {picture, bars: 'letterbox', barPx: above};
  }
  return {picture, bars: beside ? 'pillarbox' : 'none', barPx: beside};
};
