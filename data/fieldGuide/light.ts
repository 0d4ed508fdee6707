import type {Article} from '../../typings/article';

export const lightArticles: Article[] = [
  {
    id: 'stops',
    title: 'Stops, EI and ND',
    summary: 'Trading one setting for another',
    paragraphs: [
      'A stop is a doubling or halving of exposure. The full marks on a lens are one stop apart: 1.4, 2, 2.8, 4, 5.6, 8, 11, 16, 22. A T-stop allows for the light that the glass loses, so lenses at the same T-stop match.',
      'Doubling the exposure index (EI) or the shutter angle gains a stop. Doubling the frame rate loses one. Neutral density (ND) takes a stop for every 0.3, and stacked filters add.',
      'One reading to remember: 100 foot-candles, about 1,076 lux, at EI 100 and 1/48 s needs close to T2.8. Count stops from there.',
    ],
    table: {
      title: 'ND density',
      rows: [
        ['0.3, passes 1/2', '1 stop'],
        ['0.6, passes 1/4', '2 stops'],
        ['0.9, passes 1/8', '3 stops'],
        ['1.2, passes 1/16', '4 stops'],
        ['1.8, passes 1/64', '6 stops'],
      ],
    },
    calculator: 'exposure',
  },
  {
    id: 'flicker',
    title: 'Shutter and flicker',
    summary: 'Keeping step with the mains',
    paragraphs: [
      'The shutter angle is the share of each frame that is exposed, out of 360°. At 24 fps, 180° lasts 1/48 s.',
      'Many mains lamps pulse twice a cycle: 100 times a second at 50 Hz, and 120 at 60 Hz. An exposure that spans a whole number of pulses gathers the same light whenever it starts, and is safe.',
      'When the frame rate divides the pulse rate, frames match one another at any angle, though a rolling shutter can still show bands. When it does not, only an exact safe angle holds the picture steady. Either way, a generator that wanders off frequency can show as a slow drift.',
      'Dimmed LEDs and screens pulse at rates of their own, and at high frame rates even small tungsten lamps flicker. Shoot a test and play it back.',
    ],
    table: {
      title: 'The safe angle nearest 180°',
      rows: [
        ['24 fps, 50 Hz', '172.8°'],
        ['25 fps, 50 Hz', '180°'],
        ['24 fps, 60 Hz', '144° or 216°'],
        ['25 fps, 60 Hz', '150°'],
        ['30 fps, 60 Hz', '180°'],
      ],
    },
    calculator: 'flicker',
  },
  {
    id: 'falloff',
    title: 'The inverse square law',
    summary: 'How light falls off with distance',
    paragraphs: [
      'Light from a small source spreads as it travels. At twice the distance it covers four times the area, and is two stops down. At 1.4 times the distance it is one stop down.',
      'So a close lamp changes quickly and a distant one slowly. An actor who walks from 2 m to 3 m away loses 1.2 stops. From 10 m to 11 m, the same step costs 0.3.',
      'The law holds once you are about five times the source’s width away. Nearer to a large diffusion frame, or within a tightly focused beam, light falls off more slowly.',
    ],
    calculator: 'falloff',
  },
  {
    id: 'mireds',
    title: 'Mireds and gels',
    summary: 'Correcting colour temperature',
    paragraphs: [
      'A change of 500 K is obvious at tungsten and slight at daylight. Mireds even this out: divide a million by the kelvins. 3200 K is 312.5 mireds, and 5600 K is 178.6.',
      'A gel shifts any source by the same number of mireds, and stacked gels add. The shift that you need is the target minus the source, so 5600 K to 3200 K is +134. Orange (CTO) and straw (CTS) are positive. Blue (CTB) is negative, and costs more light.',
      'Fractions differ between makers: half CTO is +109 from LEE and +81 from Rosco. Order by number.',
      'Mireds say nothing about green and magenta, and gels are rated for tungsten and daylight. On LEDs and fluorescents, check with a colour meter.',
    ],
    calculator: 'gels',
  },
  {
    id: 'golden-hour',
    title: 'Golden hour and twilight',
    summary: 'The light at each height of the sun',
    paragraphs: [
      'The light at the ends of the day follows the sun’s height. Golden hour is low, warm light and the glow just beyond sunset. Blue hour comes between that and dusk, when the sky balances with lit windows and street lamps.',
      'The names promise no length. At the equator golden hour takes about 40 minutes and blue hour about 8. Near the poles they can last all night, or not come at all.',
      'Times assume a flat, open horizon. Hills and buildings take the sun sooner, so compare its elevation with what stands in that direction. A shadow is as long as its object is tall when the sun is at 45°.',
    ],
    table: {
      title: 'Elevation of the sun’s centre',
      rows: [
        ['Golden hour', '6° to −4°'],
        ['Sunrise and sunset', '−0.83°'],
        ['Blue hour', '−4° to −6°'],
        ['Civil twilight ends', '−6°'],
        ['Nautical twilight ends', '−12°'],
        ['Astronomical twilight ends', '−18°'],
      ],
    },
  },
];
