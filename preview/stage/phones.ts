import {simulator} from '../../device/browser/simulator';
import type {PhoneLens} from '../../typings/viewfinder';

/** Degrees across the long side of each lens's 4:3 stream. */
const PINHOLES = {
  ultra: {name: '0.5×', degrees: 106},
  main: {name: '1×', degrees: 70},
  tele: {name: '3×', degrees: 26},
};

type PinholeId = keyof typeof PINHOLES;

const PHONES: Record<'single' | 'triple', PinholeId[]> = {
  single: ['main'],
  triple: ['ultra', 'main', 'tele'],
};

/** What the lens really sees, whatever the phone reports. */
export const trueTangent = (lensId: string): number =>
  Math.tan((PINHOLES[lensId as PinholeId].degrees * Math.PI) / 360);

export const reportedLenses = (): PhoneLens[] => {
  const {phone, misreportPct} = simulator.get();
  return PHONES[phone].map(id => ({
    id,
    name: PINHOLES[id].name,
    tangent: trueTangent(id) * (1 + misreportPct / 100),
    aspect: 4 / 3,
    maxZoom: 8,
    trust: 'reported',
  }));
};
