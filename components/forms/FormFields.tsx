import {useField} from 'formik';
import {Chips, type ChipsProps} from './Chips';
import {NumberLine, type NumberLineProps} from './NumberLine';
import {TextLine, type TextLineProps} from './TextLine';
import {ToggleLine, type ToggleLineProps} from './ToggleLine';

/** A control's props, less those that Formik supplies for the value called `name`. */
type Bound<Props> = Omit<Props, 'value' | 'chosen' | 'onChange' | 'onPress'> & {
  name: string;
};

const useTypedField = (name: string) => {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  return {
    value,
    error: touched ? error : undefined,
    onChangeText: (text: string) => setValue(text),
    onBlur: () => setTouched(true),
  };
};

export const TextField = ({name, ...line}: Bound<TextLineProps>) => (
  <TextLine {...useTypedField(name)} {...line} />
);

export const NumberField = ({name, ...line}: Bound<NumberLineProps>) => (
  <NumberLine {...useTypedField(name)} {...line} />
);

export const ChoiceField = <Value,>({
  name,
  ...chips
}: Bound<ChipsProps<Value>>) => {
  const [{value}, {error}, {setValue}] = useField<Value>(name);
  return (
    <Chips<Value>
      chosen={value}
      error={error}
      onPress={next => setValue(next)}
      {...chips}
    />
  );
};

export const ToggleField = ({name, ...line}: Bound<ToggleLineProps>) => {
  const [{value}, , {setValue}] = useField<boolean>(name);
  return (
    <ToggleLine value={value} onChange={next => setValue(next)} {...line} />
  );
};
