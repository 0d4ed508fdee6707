import type {CodecFamily} from '../../typings/codec';
import {ratesAt} from './table';

// The ALEXA 35 records 13 bits a photosite, and the other bodies 12.
export const arriRaw: CodecFamily = {
  name: 'ARRIRAW',
  usual: '12-bit',
  codecs: [
    {name: '13-bit', rates: ratesAt([24], [[4608, 3164, 4567]])},
    {name: '12-bit', rates: ratesAt([24], [[4448, 3096, 3966]])},
  ],
};
