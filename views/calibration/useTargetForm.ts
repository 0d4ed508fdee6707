import {useFormik, type FormikProps} from 'formik';
import {object, string} from 'yup';
import {
  PAPER_WIDTH_M,
  TARGET_DISTANCE,
  TARGET_WIDTH,
  type Target,
} from '../../core/calibration/target';
import {useNumberReader} from '../../helpers/typing';

export interface TargetValues {
  kind: keyof typeof PAPER_WIDTH_M | 'typed';
  width: string;
  distance: string;
}

export const useTargetForm = (
  onTarget: (target: Target) => void,
): FormikProps<TargetValues> => {
  const numbers = useNumberReader();
  return useFormik<TargetValues>({
    initialValues: {
      kind: numbers.habits.units === 'metric' ? 'a4' : 'letter',
      width: '',
      distance: '',
    },
    validationSchema: object({
      width: string().when('kind', {
        is: 'typed',
        then: () => numbers.schema(TARGET_WIDTH),
      }),
      distance: numbers.schema(TARGET_DISTANCE),
    }),
    onSubmit: ({kind, width, distance}) =>
      onTarget({
        widthM:
          kind === 'typed'
            ? numbers.valueOf(width, TARGET_WIDTH)
            : PAPER_WIDTH_M[kind],
        distanceM: numbers.valueOf(distance, TARGET_DISTANCE),
      }),
  });
};
