import type {Article} from '../../typings/article';

export const lensArticles: Article[] = [
  {
    id: 'angle-of-view',
    title: 'Gates and angle of view',
    summary: 'Why one lens frames differently on each camera',
    paragraphs: [
      'A lens has one focal length, whichever camera it is on. What changes is the gate: the part of the sensor or film that makes the picture. A wider gate takes in more of the lens’s image, and so sees a wider angle.',
      'The gate belongs to the recording mode. Some modes scale the whole sensor down and keep its angle. Others read a window from the middle, and every lens gets tighter. Resolution alone does not tell you which.',
      'To match a frame on another format, multiply the focal length by the new gate’s width and divide by the old one’s. Perspective stays the same as long as the camera stays where it is.',
      'These angles are for a lens without distortion, focused far away. Breathing and distortion move a real frame a little, so check a critical one on the camera.',
    ],
    table: {
      title: 'Horizontal angle of a 35 mm lens',
      rows: [
        ['Super 16, 12.5 mm wide', '20°'],
        ['Super 35, 24.9 mm wide', '39°'],
        ['Full frame, 36 mm wide', '54°'],
        ['65 mm, 52.5 mm wide', '74°'],
      ],
    },
    calculator: 'fieldOfView',
  },
  {
    id: 'anamorphic',
    title: 'Anamorphic squeeze',
    summary: 'What desqueezing does to the frame',
    paragraphs: [
      'An anamorphic lens squeezes a wide scene onto a narrow gate. The picture is stretched back for viewing, so its shape is the gate’s aspect ratio times the squeeze.',
      'The focal length on the barrel describes the height of the frame. Across the frame, a 40 mm 2× lens sees as wide as a 20 mm spherical lens on the same gate.',
      'A 2× squeeze doubles the width of the scene, which is less than doubling the angle. On a gate 20.22 mm wide, 40 mm goes from 28.4° to 53.6°.',
      'The lens sets the squeeze. A mode that is named for one only tells the camera how to show the picture, so set your rig to the glass that you have.',
    ],
    table: {
      title: 'Shape after desqueeze',
      rows: [
        ['6:5 gate, 2×', '2.40:1'],
        ['4:3 gate, 2×', '2.67:1'],
        ['4:3 gate, 1.8×', '2.40:1'],
        ['3:2 gate, 1.5×', '2.25:1'],
        ['16:9 gate, 1.33×', '2.36:1'],
      ],
    },
    calculator: 'aspect',
  },
  {
    id: 'frame-lines',
    title: 'Frame lines and extraction',
    summary: 'Leaving room around the picture',
    paragraphs: [
      'A frame line marks the shape that you will deliver. At its largest it touches two sides of the gate, and that rectangle is the protection line: keep stands and booms out of it.',
      'Extraction frames inside the protection line, leaving room to stabilise or reframe. The percentage applies to each side, so 90% keeps 81% of the area and makes every lens 11% tighter.',
      'A picture wider than the screen gets bars above and below, a letterbox. A narrower one gets them at the sides, a pillarbox. Agree the ratio and the extraction with post, and shoot a framing chart.',
    ],
    table: {
      title: 'Picture in a 1920 × 1080 frame',
      rows: [
        ['2.39:1', '1920 × 804'],
        ['2.00:1', '1920 × 960'],
        ['1.85:1', '1920 × 1038'],
        ['4:3', '1440 × 1080'],
      ],
    },
    calculator: 'aspect',
  },
  {
    id: 'depth-of-field',
    title: 'Depth of field',
    summary: 'Near, far and the circle of confusion',
    paragraphs: [
      'Only one distance is truly sharp. A point nearer or further becomes a small disc, and depth of field is the range in which that disc stays under a chosen size, the circle of confusion (CoC).',
      'This app starts the CoC at the gate’s diagonal divided by 1,500. Type a smaller one for a big screen or a tight extraction, since each enlarges the blur.',
      'Depth grows as you stop down, move back or fit a shorter lens. Focused at the hyperfocal distance, a lens holds everything from half that distance to infinity.',
      'Depth follows the f-number, which is slightly lower than the T-stop, so a T-stop gives a slightly generous answer. Close up, trust the lens maker’s tables and the monitor over any formula.',
    ],
    calculator: 'depthOfField',
  },
];
