import {
  chooseGels,
  miredShift,
  shiftedKelvin,
  type GelStack,
} from '../../../core/exposure/gels';
import type {NumberRule} from '../../../core/input/rules';
import {GELS} from '../../../data/gels';
import type {GelMaker} from '../../../typings/gel';
import {choiceField, numberField} from '../form/fields';
import {signed, stopCount} from '../form/figures';
import {
  present,
  worksheet,
  type Figure,
  type WorksheetMaker,
} from '../form/worksheet';
import {calculatorText as say} from '../messages';

const KELVIN: NumberRule = {kind: 'plain', min: 1000, max: 30000, unit: ['K']};
/** About an eighth of CTO or CTB, the least that a crew would add. */
const VISIBLE_MIREDS = 15;

const stackRows = (stack: GelStack, maker: GelMaker, sourceK: number) => {
  const kelvin = shiftedKelvin(sourceK, stack.mired);
  return present<Figure>([
    ...stack.gels.map(
      ({number, name, mired}): Figure => [
        `${maker} ${number} ${name}`,
        say('gels.mired', {shift: signed(mired)}),
      ],
    ),
    [say('gels.residual'), say('gels.mired', {shift: signed(stack.residual)})],
    kelvin !== null && [say('gels.result'), `${Math.round(kelvin)} K`],
    [
      say('gels.lost'),
      stack.stopsLost === null
        ? say('gels.unpublished')
        : stopCount(stack.stopsLost),
    ],
  ]);
};

export const gelsSheet: WorksheetMaker = ({numbers}) =>
  worksheet(
    {
      sourceK: numberField(numbers, say('gels.source'), KELVIN, 5600),
      targetK: numberField(numbers, say('gels.target'), KELVIN, 3200),
      maker: choiceField<GelMaker>(say('gels.range'), ['LEE', 'Rosco'], String),
    },
    ({sourceK, targetK, maker}) => {
      const shift = miredShift(sourceK, targetK);
      const {best, single} = chooseGels(shift, GELS[maker]);
      const shown = best === single ? [best] : [best, single];
      return {
        headline: [
          [say('gels.shift'), signed(shift)],
          [
            say('gels.gel', {maker}),
            best.gels.map(gel => gel.name).join(' + ') || say('gels.none'),
          ],
        ],
        warnings: present([
          Math.abs(best.residual) > VISIBLE_MIREDS && say('gels.outOfReach'),
          best.gels.some(gel => gel.mired * shift < 0) && say('gels.opposed'),
        ]),
        tables: shown.map(stack => ({
          title: say(stack === best ? 'gels.best' : 'gels.single'),
          rows: stackRows(stack, maker, sourceK),
        })),
        notes: present([
          maker === 'Rosco' && say('gels.roscoLoss'),
          shown.some(({gels}) => gels.some(gel => gel.unconfirmed)) &&
            say('gels.unconfirmed'),
          say('gels.note'),
        ]),
      };
    },
  );
