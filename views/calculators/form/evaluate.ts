import type {Entries} from '../../../typings/calculator';
import type {Answer, Field, Surroundings, WorksheetMaker} from './worksheet';

export interface Line {
  name: string;
  field: Field<unknown>;
  text: string;
  echo?: string;
  error?: string;
}

export interface Evaluation {
  lines: Line[];
  /** Absent whenever a line has an error. */
  answer?: Answer;
}

export const evaluate = (
  make: WorksheetMaker,
  surroundings: Surroundings,
  entries: Entries,
): Evaluation => {
  const textOf = (name: string, {preset, control}: Field<unknown>) => {
    const text =
      entries[name]?.replaces === preset ? entries[name].text : preset;
    const withdrawn =
      control.kind === 'choice' && !control.options.includes(text);
    return withdrawn ? preset : text;
  };
  const sheet = make({
    ...surroundings,
    chosen: (name, field) => field.read(textOf(name, field)).value,
  });

  const lines = Object.entries(sheet.fields).map(([name, field]) => {
    const text = textOf(name, field);
    return {name, field, text, value: undefined, ...field.read(text)};
  });
  if (lines.some(line => line.error)) {
    return {lines};
  }

  const answer = sheet.answer(
    Object.fromEntries(lines.map(({name, value}) => [name, value])),
  );
  return 'error' in answer
    ? {
        lines: lines.map(line =>
          line.name === answer.field ? {...line, error: answer.error} : line,
        ),
      }
    : {lines, answer};
};
