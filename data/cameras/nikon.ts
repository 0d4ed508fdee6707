import type {MakerTable} from './table';

export const nikon: MakerTable = {
  maker: 'Nikon',
  bodies: [
    {
      id: 'nikon-z8',
      name: 'Z8',
      codecs: ['N-RAW', 'ProRes RAW', 'ProRes', 'H.265'],
      modes: [
        ['fx-8.3k-raw', 'FX 8.3K RAW', 35.9, 20.19, 1, 8256, 4644],
        ['dx-5.4k-raw', 'DX 5.4K RAW', 23.45, 13.18, 1, 5392, 3032],
      ],
    },
    {
      id: 'nikon-zr',
      name: 'ZR',
      codecs: ['R3D NE', 'N-RAW', 'ProRes RAW', 'H.265'],
      modes: [
        ['fx-6k-raw', 'FX 6K RAW', 35.9, 20.19, 1, 6048, 3402, 'approximate'],
        ['dx-4k-raw', 'DX 4K RAW', 23.65, 13.3, 1, 3984, 2240, 'approximate'],
      ],
    },
    {
      id: 'nikon-z6',
      name: 'Z6',
      codecs: [],
      modes: [
        ['4k-uhd', '4K UHD', 35.9, 20.18, 1, 3840, 2160],
        ['fhd', 'FHD', 35.9, 20.18, 1, 1920, 1080],
      ],
    },
  ],
};
