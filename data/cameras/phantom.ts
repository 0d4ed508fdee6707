import type {MakerTable} from './table';

export const phantom: MakerTable = {
  maker: 'Phantom',
  bodies: [
    {
      id: 'phantom-flex4k',
      name: 'Flex4K',
      codecs: ['ProRes', 'Cine Raw'],
      modes: [
        ['4k-16-9', '4K 16:9', 27.65, 15.55, 1, 4096, 2304],
        ['4k-dci', '4K DCI', 27.65, 14.58, 1, 4096, 2160],
        ['4k-2-1', '4K 2:1', 27.65, 13.82, 1, 4096, 2048],
        ['4k-1.85-1', '4K 1.85:1', 27.65, 14.96, 1, 4096, 2216],
        ['4k-2.39-1', '4K 2.39:1', 27.65, 11.56, 1, 4096, 1712],
        ['uhd-window', 'UHD (window)', 25.92, 14.58, 1, 3840, 2160],
        ['anamorphic-2x', 'Anamorphic 2x', 18.58, 15.55, 2, 2752, 2304],
        ['2k-4-3-window', '2K 4:3 (window)', 13.82, 10.37, 1, 2048, 1536],
        ['2k-16-9-window', '2K 16:9 (window)', 13.82, 7.78, 1, 2048, 1152],
        ['2k-dci-window', '2K DCI (window)', 13.82, 7.29, 1, 2048, 1080],
      ],
    },
    {
      id: 'phantom-veo4k',
      name: 'VEO4K',
      sameGatesAs: ['VEO4K 990', 'VEO4K 590', 'VEO4K-PL'],
      codecs: ['Cine Raw'],
      modes: [
        ['4k-16-9', '4K 16:9', 27.65, 15.55, 1, 4096, 2304],
        ['4k-dci', '4K DCI', 27.65, 14.58, 1, 4096, 2160],
        ['4k-2-1', '4K 2:1', 27.65, 13.82, 1, 4096, 2048],
        ['4096-x-1152', '4096 x 1152', 27.65, 7.78, 1, 4096, 1152],
        ['2k-1-1-window', '2K 1:1 (window)', 13.82, 13.82, 1, 2048, 2048],
        ['2k-16-9-window', '2K 16:9 (window)', 13.82, 7.78, 1, 2048, 1152],
        ['2k-dci-window', '2K DCI (window)', 13.82, 7.29, 1, 2048, 1080],
      ],
    },
  ],
};
