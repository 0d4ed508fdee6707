import {
  blend,
  box,
  flatAt,
  hazed,
  line,
  oval,
  polygon,
  series,
  shape,
  type Spot,
} from './pinhole';

// The street's mouth and the arch are the calibration targets: both have upright edges that cross the lens's axis.
export const STREET = {widthM: 9, aheadM: 12};
export const ARCH = {widthM: 4.8, aheadM: 32};

const KERB = STREET.widthM / 2;
const STOREY_M = 3;
const SHADE = '#2c2940';
const GLASS = '#2b3145';
const LAMPLIGHT = '#f3cf94';
const STONE = '#dcc8ae';

/** Draws a rectangle on a wall, from its place along the wall and above the ground. */
type Wall = (
  fill: string,
  along: number,
  up: number,
  width: number,
  height: number,
) => string;

interface House {
  colour: string;
  shutters: string;
  storeys: number;
}

const wallOn =
  (spot: (along: number, up: number) => Spot, shade: number): Wall =>
  (fill, along, up, width, height) =>
    polygon(
      hazed(
        fill === LAMPLIGHT ? fill : blend(fill, SHADE, shade),
        spot(along, up)[2],
      ),
      [
        spot(along, up),
        spot(along + width, up),
        spot(along + width, up + height),
        spot(along, up + height),
      ],
    );

const frontage = (
  wall: Wall,
  {colour, shutters, storeys}: House,
  width: number,
  seed: number,
): string[] => {
  const height = storeys * STOREY_M + 0.6;
  const bays = Math.round(width / 2.4);
  const bayAt = (bay: number) => ((bay + 0.5) * width) / bays;
  return [
    wall(colour, 0, 0, width, height),
    wall(blend(colour, SHADE, 0.3), 0, 0, width, 0.6),
    wall(STONE, 0, STOREY_M + 0.1, width, 0.12),
    wall(STONE, 0, height - 0.45, width, 0.2),
    wall('#6e3f38', 0, height - 0.25, width, 0.3),
    ...series(bays, bay => {
      const at = bayAt(bay);
      const door = (bay + seed) % 2 === 0;
      return [
        wall(STONE, at - 0.75, door ? 0 : 0.75, 1.5, door ? 2.6 : 1.85),
        wall(
          door ? shutters : LAMPLIGHT,
          at - 0.65,
          door ? 0 : 0.85,
          1.3,
          door ? 2.5 : 1.65,
        ),
        wall(GLASS, at - 0.02, door ? 0 : 0.85, 0.04, door ? 2.1 : 1.65),
        wall(GLASS, at - 0.65, 2.05, 1.3, door ? 0.45 : 0.04),
      ];
    }),
    ...series(bays * (storeys - 1), index => {
      const at = bayAt(index % bays);
      const sill = (1 + Math.floor(index / bays)) * STOREY_M + 0.9;
      return [
        wall(shutters, at - 0.8, sill, 1.6, 1.5),
        wall(
          (index * 2 + seed) % 5 === 0 ? LAMPLIGHT : GLASS,
          at - 0.42,
          sill,
          0.84,
          1.5,
        ),
        wall(STONE, at - 0.02, sill, 0.04, 1.5),
        wall(STONE, at - 0.55, sill - 0.1, 1.1, 0.1),
      ];
    }),
  ];
};

const HOUSES: House[] = [
  {colour: '#c08a5c', shutters: '#3f5f58', storeys: 3},
  {colour: '#a85f4e', shutters: '#39465c', storeys: 2},
  {colour: '#cdb08a', shutters: '#6b4036', storeys: 3},
  {colour: '#7f9190', shutters: '#384a56', storeys: 2},
  {colour: '#b87868', shutters: '#44584a', storeys: 3},
];

const houseAt = (side: number, index: number): House =>
  HOUSES[(index + (side < 0 ? 0 : 4) + HOUSES.length) % HOUSES.length];

export const streetSide = (side: number): string[] =>
  series(4, fromFar => {
    const index = 3 - fromFar;
    const near = STREET.aheadM + index * 5;
    const house = houseAt(side, index);
    const gable = blend(house.colour, SHADE, 0.2);
    return [
      flatAt(side * KERB, near, [
        box(hazed(gable, near), 0, 0, side * 6, house.storeys * STOREY_M + 0.6),
      ]),
      ...frontage(
        wallOn(
          (along, up) => [side * KERB, up, near + along],
          side < 0 ? 0.3 : 0.5,
        ),
        house,
        5,
        index,
      ),
    ];
  });

export const squareSide = (side: number): string[] =>
  series(2, index => {
    const wall = wallOn(
      (along, up) => [side * (KERB + index * 7 + along), up, STREET.aheadM],
      0.12,
    );
    const house = houseAt(side, index * (side < 0 ? 1 : 4));
    return [
      ...frontage(wall, house, 7, index + side + 2),
      ...series(index ? 0 : 18, course =>
        wall(STONE, 0, course * 0.5, course % 2 ? 0.22 : 0.36, 0.5),
      ),
    ];
  });

export const gatehouse = (): string => {
  const half = ARCH.widthM / 2;
  const tint = (colour: string) => hazed(colour, ARCH.aheadM);
  const opening = `M${-half} 0V3.6a${half} ${half} 0 0 0 ${ARCH.widthM} 0V0`;
  const surround = `H${half + 0.4}V3.6a${half + 0.4} ${half + 0.4} 0 0 1 ${
    -ARCH.widthM - 0.8
  } 0V0Z`;
  return flatAt(0, ARCH.aheadM, [
    shape(tint('#7d5a55'), `${opening}H5V7.6H1.5V12.4H-1.5V7.6H-5V0Z`),
    shape(tint('#5a4550'), opening + surround),
    box(tint('#a88c7c'), -5, 7.2, 10, 0.25),
    box(tint('#a88c7c'), -1.7, 12.2, 3.4, 0.25),
    shape(tint('#55343a'), 'M-1.9 12.45H1.9L0 14.6Z'),
    oval(tint(SHADE), 0, 10.8, 0.98),
    oval('#f4e2c0', 0, 10.8, 0.88),
    line(SHADE, 0.08, 'M-0.32 10.45L0 10.8 0.6 10.45'),
  ]);
};
