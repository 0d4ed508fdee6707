import {Platform} from 'react-native';
import type {NumberRule} from '../../core/input/rules';
import {useNumberReader} from '../../helpers/typing';
import {typingText} from '../../helpers/typing.messages';
import {TextLine, type TextLineProps} from './TextLine';

export type NumberLineProps = TextLineProps & {rule: NumberRule; value: string};

// Android has no keypad with both digits and marks such as : ' and -.
const WITH_MARKS =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

const needsMarks = ({kind, min}: NumberRule) =>
  kind === 'distance' || kind === 'ratio' || min < 0;

/** Keeps a number as typed, and echoes the value read wherever that is not obvious. */
export const NumberLine = ({rule, hint, ...line}: NumberLineProps) => {
  const numbers = useNumberReader();
  const reading = numbers.read(line.value, rule);
  const echo =
    !reading.problem &&
    line.value.trim() !== numbers.toText(reading.value, rule)
      ? typingText('number.echo', {value: numbers.show(reading.value, rule)})
      : undefined;
  return (
    <TextLine
      keyboardType={needsMarks(rule) ? WITH_MARKS : 'decimal-pad'}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      hint={echo ?? hint}
      {...line}
    />
  );
};
