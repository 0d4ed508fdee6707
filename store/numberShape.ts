import {number, size, type Struct} from 'superstruct';
import type {NumberRule} from '../core/input/rules';

/** A stored number has the limits of the field it was typed in. */
export const within = ({min, max}: NumberRule): Struct<number, null> =>
  size(number(), min, max);
