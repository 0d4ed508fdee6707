import {lanternsAt} from './lanterns';
import {MAN, WALKER, WOMAN} from './people';
import {
  box,
  flatAt,
  line,
  oval,
  PICTURE_SIDE,
  polygon,
  series,
  shape,
} from './pinhole';
import {ARCH, gatehouse, squareSide, streetSide} from './town';

const EDGE = PICTURE_SIDE / 2;
const PIER_END_M = 220;

/** An upright gradient, from each colour's height below the horizon in the picture's units. */
const gradient = (
  id: string,
  stops: [below: number, colour: string][],
): string => {
  const [from, to] = [stops[0][0], stops[stops.length - 1][0]];
  const parts = stops.map(
    ([below, colour]) =>
      `<stop offset="${(below - from) / (to - from)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${from}" y2="${to}">${parts.join(
    '',
  )}</linearGradient>`;
};

const cloud = (x: number, y: number, length: number): string =>
  line(
    '#f3c9b455',
    length / 14,
    `M${x} ${y}h${length}m${-length * 0.7} ${length / 13}h${length}`,
  );

const distance = (): string[] => [
  gradient('sky', [
    [-1200, '#22335c'],
    [-520, '#4f6c9a'],
    [-240, '#a596ac'],
    [-80, '#ecb497'],
    [0, '#f9d9a6'],
  ]),
  gradient('sea', [
    [0, '#c9a79f'],
    [50, '#5f7590'],
  ]),
  box('url(#sky)', -EDGE, -EDGE, PICTURE_SIDE, EDGE + 1),
  cloud(-260, -470, 230),
  cloud(90, -690, 330),
  cloud(-820, -900, 420),
  cloud(-62, -98, 52),
  cloud(14, -62, 34),
  oval('#fde6bb', 0, -9, 15),
  oval('#fff6dd', 0, -9, 4.7),
  shape(
    '#c79c98',
    'M-90 0V-17L-68-21-52-12-38-10-24 0ZM34 0L50-5 66-4 90-11V0Z',
  ),
  box('url(#sea)', -100, 0, 200, 60),
  flatAt(-21, 700, [
    shape('#fbeedc', 'M0 1.4V11L5 1.4ZM-0.5 1.4V9L-3.6 1.4Z'),
    shape('#7d6672', 'M-4 1H5.5L4 0H-3Z'),
  ]),
];

const paving = (): string[] => {
  const strip = (
    fill: string,
    left: number,
    right: number,
    near: number,
    far: number,
  ) =>
    polygon(fill, [
      [left, 0, near],
      [right, 0, near],
      [right, 0, far],
      [left, 0, far],
    ]);
  return [
    gradient('ground', [
      [5, '#e6bd9c'],
      [60, '#a8877c'],
      [220, '#6d5f68'],
      [900, '#3b384a'],
    ]),
    strip('url(#ground)', -2.8, 2.8, ARCH.aheadM - 1, PIER_END_M),
    strip('url(#ground)', -20, 20, 1, ARCH.aheadM),
    polygon('#f6cfa622', [
      [-2.4, 0, ARCH.aheadM],
      [2.4, 0, ARCH.aheadM],
      [1.6, 0, 1],
      [-1.6, 0, 1],
    ]),
    ...series(25, joint =>
      strip('#1d1a2626', joint - 12.01, joint - 11.99, 1, ARCH.aheadM),
    ),
    ...series(24, course =>
      strip('#1d1a2626', -20, 20, 1.5 + course, 1.52 + course * 1.002),
    ),
  ];
};

/** A harbour town at sunset, as an SVG whose coordinates are tangents from the lens's axis. Far things are drawn first. */
export const drawSet = (): string =>
  [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIDE}" height="${PICTURE_SIDE}" viewBox="${-EDGE} ${-EDGE} ${PICTURE_SIDE} ${PICTURE_SIDE}">`,
    distance(),
    paving(),
    [192, 96].map(lanternsAt),
    WALKER,
    lanternsAt(48),
    gatehouse(),
    [-1, 1].flatMap(streetSide),
    lanternsAt(24),
    [-1, 1].flatMap(squareSide),
    lanternsAt(12),
    MAN,
    WOMAN,
    [6, 3].map(lanternsAt),
    '</svg>',
  ]
    .flat()
    .join('');
