import {
  blend,
  flatAt,
  LENS_HEIGHT_M,
  line,
  oval,
  polygon,
  shape,
} from './pinhole';

interface Actor {
  right: number;
  ahead: number;
  heightM: number;
  /** 1 looks to the right of the picture, and -1 to the left. */
  facing: 1 | -1;
  skin: string;
  hair: string;
  coat: string;
  longHair?: boolean;
}

const DARK = '#23222d';
const RIM = '#f6cfa6';

// Drawn in centimetres, for a person 180 cm tall.
const body = ({skin, hair, coat, longHair}: Actor): string[] => {
  const hem = longHair ? 52 : 78;
  const shade = blend(coat, DARK, 0.35);
  return [
    longHair ? shape(hair, 'M-9 174L-11 149H10Q12 160 9 173Z') : '',
    shape(
      '#2f3142',
      'M-16 95L-14 48-13 7H-4L-2 48 0 80 4 48 6 7H15L16 50 16 95Z',
    ),
    shape(DARK, 'M-14 8H-4L1 2V0H-15ZM5 8H15L24 2V0H5Z'),
    shape(blend(skin, DARK, 0.2), 'M-5 161V146H5V161Z'),
    line(shade, 9, 'M16 142L21 115 22 93'),
    oval(skin, 22, 86, 3.4, 5.5),
    shape(
      coat,
      `M-6 152L-18 146Q-21 142-18 128L-15 110-21 ${hem}Q0 ${
        hem - 4
      } 20 ${hem}L14 110 17 130Q20 143 16 146L6 152 2 143Z`,
    ),
    shape('#e8dfd2', 'M-5 151L2 147 6 151 7 140 4 122-3 138Z'),
    shape(
      shade,
      'M-6 154L-11 145-6 140-8 137 4 118ZM6 153L11 145 8 140 10 137 4 118Z',
    ),
    line(shade, 0.8, `M4 118L5 ${hem - 1}`),
    longHair ? line(shade, 4, 'M-13 110H12') : '',
    line(shade, 9.5, 'M-17 141L-22 114-13 96'),
    line(RIM, 0.7, 'M7 151.5L16 146.5Q20 145 21 140L25.5 115'),
  ];
};

const head = ({skin, hair, longHair}: Actor): string[] => [
  longHair
    ? shape(hair, 'M-9 174Q-14 162-13 147Q-8 143-5 148Q-3 158-4 170Z')
    : '',
  shape(skin, 'M-8 170Q-8 179 1 179Q9 179 9 169Q9.5 158 3 156Q-6 156-8 170Z'),
  shape(
    hair,
    longHair
      ? 'M-9 160Q-13 180 1 180Q11 180 9.5 168Q7 173 4 175Q0 170-5 168Q-5 160-9 160Z'
      : 'M-7 163Q-13 179 0 180Q11 181 9.5 172Q4 175-3 173L-4.5 166Z',
  ),
  oval(DARK, 0.8, 168, 0.7),
  oval(DARK, 6.6, 168, 0.65, 0.7),
  line(hair, 0.5, 'M-1 170Q0.8 170.8 2.4 170.2M5.4 170.2Q6.8 170.7 8 170'),
  line(blend(skin, DARK, 0.3), 0.5, 'M4.3 167.5L5.4 163.8 3.8 163.4'),
  line(blend(skin, '#70202a', 0.6), 0.7, 'M1.4 161Q3.6 159.7 5.8 161'),
];

const person = (actor: Actor): string => {
  const {right, ahead, heightM, facing} = actor;
  const scale = heightM / 180;
  const shadowEnd = ahead * 0.62;
  return (
    polygon('#1d1a2638', [
      [right - 0.17, 0, ahead],
      [right + 0.17, 0, ahead],
      [right * 1.05 + 0.2, 0, ahead * 0.75],
      [right * 1.1, 0, shadowEnd],
      [right * 1.05 - 0.2, 0, ahead * 0.75],
    ]) +
    flatAt(right, ahead, [
      oval('#1d1a2660', 0, 0, 0.3, (0.3 * LENS_HEIGHT_M) / ahead),
      `<g transform="scale(${facing * scale} ${scale})">`,
      ...body(actor),
      ...head(actor),
      '</g>',
    ])
  );
};

// Each stands clear of every lantern, and of the edges of the arch.
export const WOMAN = person({
  right: -0.98,
  ahead: 8,
  heightM: 1.7,
  facing: 1,
  skin: '#d9a07e',
  hair: '#3a2420',
  coat: '#a8323c',
  longHair: true,
});
export const MAN = person({
  right: 1.1,
  ahead: 9,
  heightM: 1.85,
  facing: -1,
  skin: '#96603f',
  hair: '#1f1a1c',
  coat: '#2c6672',
});
export const WALKER = person({
  right: 0,
  ahead: 60,
  heightM: 1.8,
  facing: 1,
  skin: '#b98a72',
  hair: '#54423f',
  coat: '#5f5670',
});
