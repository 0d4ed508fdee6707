import type {Gel, GelMaker} from '../typings/gel';

const gel = (
  number: number,
  name: string,
  mired: number,
  transmissionPct: number | null = null,
): Gel => ({number, name, mired, transmissionPct, unconfirmed: false});

const unconfirmed = (known: Gel): Gel => ({...known, unconfirmed: true});

/** Colour-correction gels with no ND in them. docs/data-sources.md credits the figures. */
export const GELS: Record<GelMaker, readonly Gel[]> = {
  LEE: [
    gel(200, 'Double CTB', -274, 16.2),
    gel(201, 'Full CTB', -137, 34),
    gel(281, '3/4 CTB', -112, 45.5),
    gel(202, '1/2 CTB', -78, 54.9),
    gel(203, '1/4 CTB', -35, 69.2),
    gel(218, '1/8 CTB', -18, 81.3),
    gel(223, '1/8 CTO', 26, 85.2),
    gel(206, '1/4 CTO', 64, 79.1),
    gel(205, '1/2 CTO', 109, 70.8),
    gel(285, '3/4 CTO', 124, 61.3),
    gel(204, 'Full CTO', 159, 55.4),
    gel(444, '1/8 CTS', 20, 83.1),
    gel(443, '1/4 CTS', 42, 79.8),
    gel(442, '1/2 CTS', 81, 71.2),
    gel(441, 'Full CTS', 160, 57.3),
    gel(287, 'Double CTO', 312),
  ],
  Rosco: [
    gel(3220, 'Double CTB', -260),
    gel(3202, 'Full CTB', -131, 36),
    gel(3203, '3/4 CTB', -100),
    gel(3204, '1/2 CTB', -68, 52),
    gel(3206, '1/3 CTB', -49, 64),
    gel(3208, '1/4 CTB', -30, 74),
    gel(3216, '1/8 CTB', -12),
    gel(3410, '1/8 CTO', 20, 92),
    gel(3409, '1/4 CTO', 42, 81),
    gel(3408, '1/2 CTO', 81, 73),
    gel(3411, '3/4 CTO', 131),
    gel(3407, 'Full CTO', 167),
    gel(3420, 'Double CTO', 320),
    unconfirmed(gel(3444, '1/8 CTS', 20)),
    unconfirmed(gel(3443, '1/4 CTS', 42)),
    unconfirmed(gel(3442, '1/2 CTS', 81)),
    unconfirmed(gel(3441, 'Full CTS', 131)),
  ],
};
