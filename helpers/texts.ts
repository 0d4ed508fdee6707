import {createIntl} from 'react-intl';
import {LANGUAGES, SOURCE_LANGUAGE} from '../i18n/languages';

export type TextValues = Record<string, string | number>;

/** Formats one of a message file's texts. */
export type Texts<Key extends string> = (
  key: Key,
  values?: TextValues,
) => string;

const intl = createIntl({
  locale: SOURCE_LANGUAGE,
  defaultLocale: SOURCE_LANGUAGE,
  messages: LANGUAGES[SOURCE_LANGUAGE],
});

/** Texts are ICU messages, and `area.key` is the id that a translation uses. */
export const defineTexts =
  <Key extends string>(
    area: string,
    english: Record<Key, string>,
  ): Texts<Key> =>
  (key, values) =>
    intl.formatMessage(
      {id: `${area}.${key}`, defaultMessage: english[key]},
      values,
    );
