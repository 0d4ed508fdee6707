import type {MakerTable} from './table';

export const aja: MakerTable = {
  maker: 'AJA',
  bodies: [
    {
      id: 'aja-cion',
      name: 'CION',
      codecs: [],
      modes: [
        ['4k-dci', '4K DCI', 22.5, 11.9, 1, 4096, 2160],
        ['2k-dci', '2K DCI', 22.5, 11.9, 1, 2048, 1080],
      ],
    },
  ],
};
