import type {CodecFamily} from '../../typings/codec';
import {ratesAt} from './table';

export const blackmagicRaw: CodecFamily = {
  name: 'Blackmagic RAW',
  usual: '8:1',
  codecs: [
    {
      name: '3:1',
      rates: ratesAt(
        [24],
        [
          [12288, 8040, 9552],
          [8192, 5360, 4264],
          [4096, 2680, 1080],
        ],
      ),
    },
    {name: '4:1', rates: ratesAt([24], [[4096, 2680, 808]])},
    {
      name: '5:1',
      rates: ratesAt(
        [24],
        [
          [8192, 5360, 2560],
          [4096, 2680, 648],
          [12288, 6480, 4624],
          [8192, 4320, 2056],
          [6144, 3240, 1168],
        ],
      ),
    },
    {name: '6:1', rates: ratesAt([24], [[4096, 2680, 544]])},
    {
      name: '8:1',
      rates: ratesAt(
        [24],
        [
          [12288, 8040, 3584],
          [8192, 5360, 1600],
          [12288, 6480, 2888],
          [8192, 4320, 1288],
          [6144, 3240, 728],
        ],
      ),
    },
    {
      name: '12:1',
      rates: ratesAt(
        [24],
        [
          [12288, 8040, 2392],
          [8192, 5360, 1064],
          [12288, 6480, 1928],
          [8192, 4320, 856],
          [6144, 3240, 488],
        ],
      ),
    },
    {
      name: '18:1',
      rates: ratesAt(
        [24],
        [
          [12288, 8040, 1592],
          [12288, 6480, 1280],
          [8192, 4320, 568],
          [6144, 3240, 320],
        ],
      ),
    },
    {
      name: 'Q0',
      caveat: 'topOfRange',
      rates: ratesAt([24], [[12288, 8040, 11464]]),
    },
    {
      name: 'Q1',
      caveat: 'topOfRange',
      rates: ratesAt([24], [[12288, 8040, 6368]]),
    },
    {
      name: 'Q3',
      caveat: 'topOfRange',
      rates: ratesAt([24], [[12288, 8040, 3584]]),
    },
    {
      name: 'Q5',
      caveat: 'topOfRange',
      rates: ratesAt([24], [[12288, 8040, 2864]]),
    },
  ],
};
