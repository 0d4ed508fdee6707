import {box, flatAt, hazed, LENS_HEIGHT_M, line, oval, series} from './pinhole';

/** Each four lanterns share a colour that nothing else on the set has. */
const COLOUR_AHEAD: Record<number, string> = {
  3: '#ff8a3c',
  6: '#ff5a5f',
  12: '#5fe0e6',
  24: '#ff7ad9',
  48: '#b4f05a',
  96: '#4f9dff',
  192: '#a56bff',
};

const ASIDE_M = 2;
const OFF_AXIS_M = 1.2;
const RADIUS_M = 0.11;
const IRON = '#26232e';

const wireHeight = (right: number) => 3.1 + 0.035 * right ** 2;

const festoon = (reach: number, iron: string): string[] => [
  line(
    iron,
    0.012,
    `M${-reach} ${wireHeight(reach)}Q0 ${
      2 * wireHeight(0) - wireHeight(reach)
    } ${reach} ${wireHeight(reach)}`,
  ),
  ...series(Math.floor(reach / 0.8) * 2 + 1, bulb => {
    const right = (bulb - Math.floor(reach / 0.8)) * 0.8;
    return oval('#ffe9c2', right, wireHeight(right) - 0.035, 0.03);
  }),
];

/** The set's measuring marks: two lanterns on a wire and two on posts, in a 4 by 2.4 m rectangle about the lens's axis. */
export const lanternsAt = (ahead: number): string => {
  const iron = hazed(IRON, ahead);
  const [high, low] = [LENS_HEIGHT_M + OFF_AXIS_M, LENS_HEIGHT_M - OFF_AXIS_M];
  const onPier = ahead > 32;
  const reach = onPier ? 2.6 : 4.5;
  return flatAt(0, ahead, [
    ...festoon(reach, iron),
    ...[-1, 1].flatMap(side => {
      const right = side * ASIDE_M;
      return [
        ahead === 12 || ahead === 24
          ? ''
          : line(iron, 0.06, `M${side * reach} 0V${wireHeight(reach)}`),
        line(iron, 0.01, `M${right} ${high}V${wireHeight(right)}`),
        box(iron, right - 0.04, high, 0.08, RADIUS_M + 0.025),
        oval('#1d1a2640', right, 0, 0.17, 0.17 * (LENS_HEIGHT_M / ahead)),
        box(iron, right - 0.045, 0, 0.09, low),
        box(iron, right - 0.075, 0, 0.15, 0.04),
        ...[high, low].flatMap(up => [
          oval(iron, right, up, RADIUS_M + 0.008),
          oval(COLOUR_AHEAD[ahead], right, up, RADIUS_M),
        ]),
      ];
    }),
  ]);
};
