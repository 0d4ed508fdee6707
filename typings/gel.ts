export type GelMaker = 'LEE' | 'Rosco';

export interface Gel {
  number: number;
  name: string;
  /** Positive warms the light. */
  mired: number;
  /** The share of light passed, where it is published. */
  transmissionPct: number | null;
  /** The shift rests on one second-hand source. */
  unconfirmed: boolean;
}
