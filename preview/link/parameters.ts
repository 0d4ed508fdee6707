import {tidyTyping} from '../../core/input/readNumber';
import type {NumberRule} from '../../core/input/rules';
import {numberReader} from '../../helpers/typing';
import {previewText} from '../messages';

/** Names the parameter at fault, and the cause. */
export class BadLink extends Error {
  constructor(name: string, cause: string) {
    super(previewText('link.problem', {name, cause}));
  }
}

/** Each reader gives undefined for a parameter that is absent or empty, and throws `BadLink` for a bad one. */
export interface LinkParameters {
  text(name: string): string | undefined;
  number(name: string, rule: NumberRule): number | undefined;
  choice<Choice extends string | number>(
    name: string,
    choices: readonly Choice[],
  ): Choice | undefined;
  flag(name: string): boolean;
}

const LONGEST_QUOTE = 60;

// A link means the same in every locale.
const numbers = numberReader({decimalMark: '.', units: 'metric'});

export const quoted = (text: string): string => text.slice(0, LONGEST_QUOTE);

export const sameName = (one: string, other: string): boolean =>
  tidyTyping(one).replace(/ /g, '') === tidyTyping(other).replace(/ /g, '');

export const numberIn = (
  name: string,
  text: string,
  rule: NumberRule,
): number => {
  const reading = numbers.read(text, rule);
  if (reading.problem) {
    throw new BadLink(name, numbers.explain(reading, rule));
  }
  return reading.value;
};

export const parametersOf = (query: string): LinkParameters => {
  const given = new URLSearchParams(query);
  const text: LinkParameters['text'] = name => {
    if (given.getAll(name).length > 1) {
      throw new BadLink(name, previewText('link.repeated'));
    }
    return given.get(name)?.trim() || undefined;
  };
  const choice: LinkParameters['choice'] = (name, choices) => {
    const typed = text(name);
    const found = choices.find(
      each => typed && sameName(String(each), typed.replace(/%$/, '')),
    );
    if (typed && found === undefined) {
      throw new BadLink(
        name,
        previewText('link.notAChoice', {
          text: quoted(typed),
          choices: choices.join(', '),
        }),
      );
    }
    return found;
  };
  return {
    text,
    choice,
    number: (name, rule) => {
      const typed = text(name);
      return typed ? numberIn(name, typed, rule) : undefined;
    },
    flag: name => choice(name, [0, 1]) === 1,
  };
};
