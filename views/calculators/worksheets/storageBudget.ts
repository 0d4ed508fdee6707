import type {NumberRule} from '../../../core/input/rules';
import {gigabytesFor, recordSeconds} from '../../../core/recording/dataRate';
import {trimDecimals} from '../../../core/units/decimals';
import {formatDuration} from '../../../core/units/duration';
import type {NumberReader} from '../../../helpers/typing';
import {durationField, numberField, withLargerUnit} from '../form/fields';
import {amount, count, storage} from '../form/figures';
import type {Answer} from '../form/worksheet';
import {calculatorText as say} from '../messages';

const CAPACITY: NumberRule = {
  kind: 'plain',
  min: 1,
  max: 1000000,
  unit: ['GB'],
};
const DAYS: NumberRule = {kind: 'plain', min: 0.5, max: 1000};
const COPIES: NumberRule = {kind: 'plain', min: 1, max: 20, whole: true};

export const budgetFields = (numbers: NumberReader) => ({
  cardGb: withLargerUnit(
    numbers,
    numberField(numbers, say('budget.card'), CAPACITY, 1000),
    CAPACITY,
    [/tb/i, 1000],
  ),
  daily: {
    ...durationField(numbers, say('budget.daily'), 'hours', 7200),
    heading: say('budget.heading'),
  },
  days: numberField(numbers, say('budget.days'), DAYS, 10),
  copies: numberField(numbers, say('budget.copies'), COPIES, 2),
});

type Plan = Record<keyof ReturnType<typeof budgetFields>, number>;

export const budgetAnswer = (
  mbps: number,
  estimate: boolean,
  {cardGb, daily, days, copies}: Plan,
): Answer => {
  const seconds = recordSeconds(cardGb, mbps);
  const dailyGb = gigabytesFor(daily, mbps);
  return {
    headline: [
      [
        say(estimate ? 'budget.estimate' : 'budget.rate'),
        `${amount(mbps)} Mbps`,
      ],
      [
        say('budget.recordTime'),
        `${trimDecimals(seconds / 60, seconds < 60 ? 4 : 1)} min`,
      ],
      [say('budget.drives'), storage(dailyGb * days * copies)],
    ],
    tables: [
      {
        title: say('budget.table'),
        rows: [
          [
            say('budget.perCard'),
            formatDuration(Math.round(seconds) || seconds),
          ],
          [say('budget.writeSpeed'), `${amount(mbps / 8)} MB/s`],
          [say('budget.perHour'), storage(gigabytesFor(3600, mbps))],
          [say('budget.perDay'), storage(dailyGb)],
          [say('budget.cards'), count(Math.ceil(dailyGb / cardGb))],
          [say('budget.perCopy'), storage(dailyGb * days)],
        ],
      },
    ],
  };
};
