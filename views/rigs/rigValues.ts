import {mixed, object, string, type AnyObjectSchema} from 'yup';
import {SQUEEZE} from '../../core/input/rules';
import {LIMITS} from '../../core/limits';
import {textSchema, type NumberReader} from '../../helpers/typing';
import type {Rig} from '../../typings/rig';
import {kitOf, lineFault, linesOf, typedFault, type KitDraft} from './kitDraft';

export interface RigValues {
  name: string;
  anamorphic: boolean;
  squeeze: string;
  kit: KitDraft;
}

// What switching anamorphic on offers for a spherical mode.
const USUAL_SQUEEZE = 2;

export const valuesOf = (rig: Rig, numbers: NumberReader): RigValues => ({
  name: rig.name,
  anamorphic: rig.anamorphic,
  squeeze: numbers.toText(
    rig.anamorphic || rig.squeeze > 1 ? rig.squeeze : USUAL_SQUEEZE,
    SQUEEZE,
  ),
  kit: {lines: linesOf(rig.lenses), typed: ''},
});

export const rigSchema = (numbers: NumberReader): AnyObjectSchema =>
  object({
    name: textSchema(LIMITS.nameLength),
    squeeze: string().when('anamorphic', {
      is: true,
      then: () => numbers.schema(SQUEEZE),
    }),
    // The kit's fields show their own faults. Formik hands over empty text as undefined.
    kit: mixed<KitDraft>()
      .required()
      .test(({lines, typed = ''}) => {
        const filled = lines.filter(line => line.text);
        return (
          !filled.some(line => lineFault(line.text)) &&
          !typedFault({lines: filled, typed})
        );
      }),
  });

export const editsOf = (
  {name, anamorphic, squeeze, kit}: RigValues,
  numbers: NumberReader,
): Partial<Rig> => ({
  name: name.trim(),
  anamorphic,
  ...(anamorphic && {squeeze: numbers.valueOf(squeeze, SQUEEZE)}),
  lenses: kitOf(kit),
});
