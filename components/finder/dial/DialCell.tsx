import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {focalName, stopQualifier} from '../../../core/viewfinder/compare';
import type {Stop} from '../../../core/viewfinder/stops';
import {FIXED} from '../../../helpers/colours';
import {FINDER_WORDS} from '../messages';

interface DialCellProps {
  stop: Stop;
  look: 'plain' | 'tooWide' | 'selected';
}

/** Along the dial, and across it. */
export const CELL_SIZE = 54;

const sheet = StyleSheet.create({
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focal: {fontSize: 16, fontVariant: ['tabular-nums']},
  qualifier: {fontSize: 12},
  plain: {color: FIXED.onBar},
  tooWide: {color: FIXED.alarmOnBar},
  selected: {color: FIXED.onAmber, fontWeight: '800'},
  large: {fontSize: 19},
});

export const DialCell = memo(({stop, look}: DialCellProps) => {
  // The range tells one zoom from another, where there is room for it.
  const range = stop.ownSqueeze ? undefined : stop.zoom?.join('–');
  const qualifier = stopQualifier(stop, range ?? FINDER_WORDS.zoom);
  return (
    <View style={sheet.cell}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={[sheet.focal, sheet[look], look === 'selected' && sheet.large]}>
        {focalName(stop)}
      </Text>
      {!!qualifier && (
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[sheet.qualifier, sheet[look]]}>
          {qualifier}
        </Text>
      )}
    </View>
  );
});
