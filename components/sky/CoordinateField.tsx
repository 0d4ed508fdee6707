import {useFormikContext} from 'formik';
import {
  readCoordinate,
  readCoordinates,
  type Axis,
} from '../../core/geo/coordinates';
import {trimDecimals} from '../../core/units/decimals';
import {TextField} from '../forms/FormFields';
import {skyText} from './messages';
import {coordinateTexts, type PlaceValues} from './placeForm';

interface CoordinateFieldProps {
  axis: Axis;
}

/** A latitude or a longitude. A pair pasted into either fills both. */
export const CoordinateField = ({axis}: CoordinateFieldProps) => {
  const {values, setValues} = useFormikContext<PlaceValues>();

  const change = (typed: string) => {
    const pair = readCoordinates(typed);
    // A pair that is being typed key by key is not finished.
    const pasted =
      !values[axis].startsWith(typed) && typed.slice(0, -1) !== values[axis];
    const both = pasted && readCoordinate(typed, axis).problem && !pair.problem;
    setValues(others => ({
      ...others,
      ...(both ? coordinateTexts(pair.value) : {[axis]: typed}),
    }));
  };

  const reading = readCoordinate(values[axis], axis);
  const value = reading.problem ? '' : trimDecimals(reading.value, 6);
  return (
    <TextField
      name={axis}
      label={skyText(`field.${axis}`)}
      hint={
        value && value !== values[axis].trim()
          ? skyText('hint.read', {value})
          : skyText(`hint.${axis}`)
      }
      // Android takes this as its full keyboard, which has the marks too.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={change}
    />
  );
};
