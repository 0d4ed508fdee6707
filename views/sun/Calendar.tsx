import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Copy} from '../../components/Copy';
import type {GlyphName} from '../../components/Glyph';
import {GlyphButton} from '../../components/GlyphButton';
import {Touchable} from '../../components/Touchable';
import {
  formatDate,
  isPlannable,
  shiftMonth,
  weeksOf,
} from '../../core/time/calendar';
import {FIXED} from '../../helpers/colours';
import {text} from './messages';

interface CalendarProps {
  chosen: string;
  onChoose: (date: string) => void;
}

const sheet = StyleSheet.create({
  calendar: {alignSelf: 'center', width: '100%', maxWidth: 420, padding: 4},
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1, textAlign: 'center'},
  centred: {textAlign: 'center'},
  chosenCell: {backgroundColor: FIXED.amber},
  chosen: {color: FIXED.onAmber, fontWeight: '700'},
});

export const Calendar = ({chosen, onChoose}: CalendarProps) => {
  const [month, setMonth] = useState(chosen.slice(0, 7));
  const weeks = weeksOf(month);

  const stepper = (glyph: GlyphName, label: string, months: number) => (
    <GlyphButton
      glyph={glyph}
      label={label}
      disabled={!isPlannable(`${shiftMonth(month, months)}-01`)}
      onPress={() => setMonth(shiftMonth(month, months))}
    />
  );
  const cell = (date: string | null, weekday: number) =>
    date ? (
      <Touchable
        key={weekday}
        aria-label={formatDate(date, 'd MMMM yyyy')}
        aria-selected={date === chosen}
        onPress={() => onChoose(date)}
        style={[sheet.cell, date === chosen && sheet.chosenCell]}>
        <Copy
          maxFontSizeMultiplier={1.6}
          style={[sheet.centred, date === chosen && sheet.chosen]}>
          {Number(date.slice(8))}
        </Copy>
      </Touchable>
    ) : (
      <View key={weekday} style={sheet.cell} />
    );

  return (
    <View style={sheet.calendar}>
      <View style={sheet.row}>
        {stepper('play-back-outline', text('calendar.yearBack'), -12)}
        {stepper('caret-back-outline', text('calendar.monthBack'), -1)}
        <Copy look="strong" style={sheet.cell}>
          {formatDate(`${month}-01`, 'MMMM yyyy')}
        </Copy>
        {stepper('caret-forward-outline', text('calendar.monthOn'), 1)}
        {stepper('play-forward-outline', text('calendar.yearOn'), 12)}
      </View>
      <View aria-hidden style={sheet.row}>
        {/* A month's second week is always whole. */}
        {weeks[1].map(date => (
          <Copy key={date} look="caption" style={sheet.cell}>
            {date && formatDate(date, 'EEEEEE')}
          </Copy>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={sheet.row}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
};
