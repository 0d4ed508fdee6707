import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {Copy} from '../../components/Copy';
import type {PlannedDay} from '../../components/sky/usePlannedDay';
import {dateName, degreesText} from '../../components/sky/wording';
import {GUTTER} from '../../helpers/colours';
import {text} from './messages';
import type {TrueAim} from './useAim';

interface AlignBarProps {
  planned: PlannedDay;
  trueAim: TrueAim;
  /** Of the real sun, whichever date the arc shows. */
  sunAzimuth: number;
  sunIsUp: boolean;
}

const sheet = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  words: {flex: 1, gap: 2},
  facing: {fontSize: 14, fontVariant: ['tabular-nums']},
});

const advice = ({lacks, offset}: TrueAim, sunIsUp: boolean): string => {
  if (lacks) {
    return text(`lacks.${lacks}`);
  }
  if (offset !== null) {
    return text('align.done', {offset: degreesText(offset, 1)});
  }
  return text(sunIsUp ? 'align.how' : 'align.night');
};

export const AlignBar = ({
  planned: {day, sky},
  trueAim,
  sunAzimuth,
  sunIsUp,
}: AlignBarProps) => {
  const {aim, alignWith} = trueAim;
  const date = useMemo(() => dateName(day.date), [day.date]);
  const facts = [
    date,
    sky.sun.allDay === 'down' && text('sun.down'),
    aim && text('facing', {heading: degreesText(aim.heading, 0)}),
    sunIsUp && text('sun.now', {azimuth: degreesText(sunAzimuth, 0)}),
  ];
  return (
    <View style={sheet.bar}>
      <View style={sheet.words}>
        <Copy look="strong" maxFontSizeMultiplier={1.5} style={sheet.facing}>
          {facts.filter(Boolean).join(' · ')}
        </Copy>
        <Copy look="caption" maxFontSizeMultiplier={1.5}>
          {advice(trueAim, sunIsUp)}
        </Copy>
      </View>
      <ActionButton
        title={text('align.action')}
        look="main"
        disabled={!sunIsUp}
        onPress={() => alignWith(sunAzimuth)}
      />
    </View>
  );
};
