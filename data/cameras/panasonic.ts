import type {MakerTable} from './table';

export const panasonic: MakerTable = {
  maker: 'Panasonic',
  bodies: [
    {
      id: 'panasonic-varicam-35',
      name: 'VariCam 35',
      codecs: [],
      modes: [
        ['4k-dci', '4K DCI', 24.58, 12.96, 1, 4096, 2160],
        ['uhd', 'UHD', 23.04, 12.96, 1, 3840, 2160],
      ],
    },
    {
      id: 'panasonic-varicam-lt',
      name: 'VariCam LT',
      codecs: ['ProRes', 'AVC-Intra/LongGOP'],
      modes: [
        ['4k-dci', '4K DCI', 24.58, 12.96, 1, 4096, 2160],
        ['uhd', 'UHD', 23.04, 12.96, 1, 3840, 2160],
      ],
    },
    {
      id: 'panasonic-au-eva1',
      name: 'AU-EVA1',
      codecs: ['AVC-Intra/LongGOP'],
      modes: [
        ['s35-5.7k', 'S35 5.7K', 24.6, 12.97, 1, 5720, 3016],
        [
          's35-to-4k-dci',
          'S35 to 4K DCI',
          24.6,
          12.97,
          1,
          4096,
          2160,
          'approximate',
        ],
        [
          's35-mix-2.8k-to-2k',
          'S35 MIX 2.8K to 2K',
          24.6,
          12.97,
          1,
          2048,
          1080,
          'approximate',
        ],
        [
          '4-3-crop-mix-2.2k-to-2k',
          '4/3 CROP&MIX 2.2K to 2K',
          19.44,
          10.25,
          1,
          2048,
          1080,
          'approximate',
        ],
      ],
    },
    {
      id: 'panasonic-lumix-s1h',
      name: 'Lumix S1H',
      codecs: ['H.265', 'H.264'],
      modes: [
        ['6k-3-2', '6K 3:2', 35.32, 23.54, 1, 5952, 3968],
        ['5.9k-16-9', '5.9K 16:9', 34.94, 19.65, 1, 5888, 3312],
        ['c4k-pixel-pixel', 'C4K Pixel/Pixel', 24.3, 12.82, 1, 4096, 2160],
        ['uhd-pixel-pixel', 'UHD Pixel/Pixel', 22.78, 12.82, 1, 3840, 2160],
        ['5.4k-3-2', '5.4K 3:2', 31.9, 21.27, 1, 5376, 3584, 'approximate'],
        [
          '4k-a-4-3-anamorphic',
          '4K-A 4:3 Anamorphic',
          19.75,
          14.81,
          2,
          3328,
          2496,
          'approximate',
        ],
      ],
    },
  ],
};
