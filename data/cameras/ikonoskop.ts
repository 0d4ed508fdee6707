import type {MakerTable} from './table';

export const ikonoskop: MakerTable = {
  maker: 'Ikonoskop',
  bodies: [
    {
      id: 'ikonoskop-a-cam-dii',
      name: 'A-Cam dII',
      codecs: [],
      modes: [['hd', 'HD', 10.6, 6, 1, 1920, 1080]],
    },
  ],
};
