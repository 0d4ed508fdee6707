import type {Lens, LensChoice, LensSpec, Rig} from '../../typings/rig';
import {trimDecimals} from '../units/decimals';

export type RigSqueeze = Pick<Rig, 'anamorphic' | 'squeeze'>;

/** A lens's own squeeze wins over the rig's. */
export const squeezeInForce = (
  rig: RigSqueeze,
  lens?: Pick<LensSpec, 'squeeze'>,
): number => lens?.squeeze ?? (rig.anamorphic ? rig.squeeze : 1);

export const lensReaches = (lens: LensSpec, focalMm: number): boolean =>
  focalMm >= lens.focalMm && focalMm <= (lens.longEndMm ?? lens.focalMm);

/** The kit's lens for a focal length: a prime before a zoom, and the rig's squeeze before its own. */
export const chooseFocal = (lenses: Lens[], focalMm: number): LensChoice => {
  const rank = (lens: Lens) =>
    (lens.longEndMm ? 2 : 0) + (lens.squeeze ? 1 : 0);
  const [best] = lenses
    .filter(lens => lensReaches(lens, focalMm))
    .sort((a, b) => rank(a) - rank(b));
  return {lensId: best?.id ?? null, focalMm};
};

export const squeezeName = (squeeze: number): string =>
  `${trimDecimals(squeeze, 2)}×`;

/** "50 mm", "50 mm 2×" or "24–290 mm". A squeeze shows whenever one is given. */
export const lensName = ({focalMm, longEndMm, squeeze}: LensSpec): string => {
  const range = longEndMm ? `–${trimDecimals(longEndMm, 2)}` : '';
  const suffix = squeeze ? ` ${squeezeName(squeeze)}` : '';
  return `${trimDecimals(focalMm, 2)}${range} mm${suffix}`;
};

/** The lens as it is shooting: spherical goes without saying. */
export const mountedLensName = (focalMm: number, squeeze: number): string =>
  lensName({focalMm, squeeze: squeeze === 1 ? undefined : squeeze});
