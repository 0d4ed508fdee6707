/** From `start` up to but not including `end`, in milliseconds since 1970. */
export interface Span {
  start: number;
  end: number;
}

/** One calendar day in one time zone. */
export interface LocalDay extends Span {
  /** "2027-06-21". */
  date: string;
}

/** Degrees, for the centre of the disc. */
export interface SkyPosition {
  /** Clockwise from true north. */
  azimuth: number;
  /** Above a flat horizon, without refraction. */
  elevation: number;
}

export interface PathPoint extends SkyPosition {
  at: number;
}

export interface Crossing {
  at: number;
  /** The elevation that is passed. */
  level: number;
  rising: boolean;
}
