import type {Format} from './camera';

export interface LensSpec {
  focalMm: number;
  /** Set for a zoom, whose short end is `focalMm`. */
  longEndMm?: number;
  /** Wins over the rig's squeeze, 1 included. */
  squeeze?: number;
}

export interface Lens extends LensSpec {
  id: string;
}

export interface Rig extends Format {
  id: string;
  name: string;
  lenses: Lens[];
  anamorphic: boolean;
  /** In force only while `anamorphic` is on. */
  squeeze: number;
  createdAt: string;
}

/** The lens on the camera. `lensId` is null for a length outside the kit. */
export interface LensChoice {
  lensId: string | null;
  focalMm: number;
}

export interface ActiveFormat extends LensChoice {
  rigId: string;
}
