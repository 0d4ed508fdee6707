export type AngleTrust = 'calibrated' | 'reported' | 'estimated';

/** One of the phone's own back lenses. */
export interface PhoneLens {
  /** The same on every launch, since calibrations are kept under it. */
  id: string;
  /** As the phone's camera app names it: "0.5×". */
  name: string;
  /** tan(half the angle across the stream's long side), at zoom 1. */
  tangent: number;
  /** The stream's long side over its short side. */
  aspect: number;
  /** Zoom runs from 1 to this. */
  maxZoom: number;
  trust: AngleTrust;
}

/** What the feed is showing, which lags behind what was asked of it. */
export interface FeedState {
  lens: PhoneLens;
  zoom: number;
}

export interface LensCalibration {
  /** Takes the place of the lens's own `tangent`. */
  tangent: number;
  /** As a fraction of `tangent`. */
  uncertainty: number;
}

export type ExtractionPct = 100 | 95 | 90 | 80;
export type Surround = 'clear' | 'dim' | 'black';

export interface FrameLineSet {
  /** In the order chosen: the first is the main frame. */
  ratios: number[];
  /** The typed ratio, which shows while it is also in `ratios`. */
  custom: number | null;
  extractionPct: ExtractionPct;
  fill: boolean;
  surround: Surround;
  safeAreas: boolean;
  grid: boolean;
  level: boolean;
}
