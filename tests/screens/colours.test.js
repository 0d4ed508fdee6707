import {DARK, FIXED, LIGHT} from '../../helpers/colours';

// WCAG 2's relative luminance.
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = parseInt(hex.substr(1 + 2 * channel, 2), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const pairs = (colours, inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [colours[ink], colours[ground]]));

test('text has a contrast of 4.5 on each of its grounds', () => {
  const faint = [
    ...[LIGHT, DARK].flatMap(colours =>
      pairs(
        colours,
        ['ink', 'muted', 'action', 'danger'],
        ['page', 'raised', 'tableHead', 'caution'],
      ),
    ),
    ...pairs(
      FIXED,
      ['onBar', 'mutedOnBar', 'amber', 'alarmOnBar', 'goodOnBar'],
      ['bar', 'plate'],
    ),
    ...pairs(FIXED, ['onAmber'], ['amber']),
    ...pairs(FIXED, ['onBar'], ['alarm']),
  ].filter(pair => {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(faint).toEqual([]);
});
