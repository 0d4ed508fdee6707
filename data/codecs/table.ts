import type {PublishedRate} from '../../typings/codec';

type RasterRow = [width: number, height: number, ...mbps: number[]];

/** Each row gives a raster, then its Mbps at each of the frame rates. */
export const ratesAt = (
  frameRates: number[],
  rows: RasterRow[],
): PublishedRate[] =>
  rows.flatMap(([width, height, ...mbps]) =>
    frameRates.map((fps, column) => ({width, height, fps, mbps: mbps[column]})),
  );
