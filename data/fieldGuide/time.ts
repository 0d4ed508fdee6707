import type {Article} from '../../typings/article';

export const timeArticles: Article[] = [
  {
    id: 'frame-rates',
    title: 'Slow motion and timelapse',
    summary: 'Shooting at one rate and playing at another',
    paragraphs: [
      'Frames play back at the project rate, whatever rate you shot them at. Shoot 48 fps for a 24 fps project and the action takes twice as long. Shoot 12 and it takes half.',
      'Each doubling of the frame rate costs a stop at the same shutter angle, and with most codecs fills cards twice as fast. Check for flicker again whenever the rate changes.',
      'A timelapse is the same idea, with seconds between frames. Ten seconds of screen time at 24 fps is 240 frames; at one frame every 5 s, that takes 20 minutes to shoot. Expose for about half the interval to keep motion smooth.',
    ],
    calculator: 'frameRate',
  },
  {
    id: 'drop-frame',
    title: 'Drop-frame timecode',
    summary: 'Why some frame numbers do not exist',
    paragraphs: [
      'Timecode labels each frame in hours, minutes, seconds and frames. At 29.97 fps it counts 30 frames to a second, but they arrive 0.1% slowly, so an hour of timecode lasts 3.6 seconds longer than a real one.',
      'Drop-frame (DF) catches up by skipping labels 00 and 01 at the start of each minute, except every tenth minute. At 59.94 it skips four. No pictures are lost. A semicolon marks it: 00:00:59;29 is followed by 00:01:00;02.',
      'Non-drop (NDF) skips nothing and falls behind the clock. So does 23.976, which has no drop-frame form. Cameras, sound and slates must all use the same rate and the same counting.',
    ],
    table: {
      title: 'Frames in an hour of timecode',
      rows: [
        ['23.976 and 24', '86,400'],
        ['25', '90,000'],
        ['29.97 DF', '107,892'],
        ['29.97 NDF and 30', '108,000'],
      ],
    },
    calculator: 'timecode',
  },
  {
    id: 'storage',
    title: 'Data rates and storage',
    summary: 'From megabits to cards and drives',
    paragraphs: [
      'Codecs are rated in megabits a second (Mbps) and drives in megabytes (MB/s), and a byte is eight bits. Every 100 Mbps fills 45 GB an hour, so 1,000 GB holds 133 minutes at 1,000 Mbps.',
      'Raw and intra-frame codecs, such as ProRes, store each frame by itself, so their rate grows with pixels and frame rate. Long-GOP codecs store the changes between frames, at a set rate.',
      'Cards are sold in decimal units. Windows counts in binary ones, and shows the same 1 TB as 931 GB. Formatting, sound and metadata take a little more.',
      'Budget for at least two copies, verified by checksum and kept apart, before any card is wiped.',
    ],
    calculator: 'dataRate',
  },
];
