import {memo, type ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {focalName, stopQualifier} from '../../../core/viewfinder/compare';
import type {Stop} from '../../../core/viewfinder/stops';
import {OFTEN_REDRAWN} from '../../../helpers/browserHints';
import {FIXED} from '../../../helpers/colours';
import type {LensSelection} from '../../../helpers/lensSelection';
import {FollowingLens} from '../FollowingLens';
import {FINDER_WORDS} from '../messages';

type Look = 'plain' | 'tooWide' | 'selected';

/** Along the dial, and across it. */
export const CELL_SIZE = 54;

const sheet = StyleSheet.create({
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {position: 'absolute', left: 0, top: 0, ...OFTEN_REDRAWN},
  focal: {fontSize: 16, fontVariant: ['tabular-nums']},
  qualifier: {fontSize: 12},
  plain: {color: FIXED.onBar},
  tooWide: {color: FIXED.alarmOnBar},
  selected: {color: FIXED.onAmber, fontWeight: '800'},
  large: {fontSize: 19},
});

const Focal = ({look, children}: {look: Look; children: ReactNode}) => (
  <Text
    numberOfLines={1}
    maxFontSizeMultiplier={1.15}
    style={[sheet.focal, sheet[look], look === 'selected' && sheet.large]}>
    {children}
  </Text>
);

const qualifierOf = (stop: Stop, look: Look): ReactNode => {
  // The range tells one zoom from another, where there is room for it.
  const range = stop.ownSqueeze ? undefined : stop.zoom?.join('–');
  const qualifier = stopQualifier(stop, range ?? FINDER_WORDS.zoom);
  return qualifier ? (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[sheet.qualifier, sheet[look]]}>
      {qualifier}
    </Text>
  ) : null;
};

export const DialCell = memo(({stop, look}: {stop: Stop; look: Look}) => (
  <View style={sheet.cell}>
    <Focal look={look}>{focalName(stop)}</Focal>
    {qualifierOf(stop, look)}
  </View>
));

/** The cell under the dial's marker, which names the lens that is showing. */
export const ShownCell = ({selection}: {selection: LensSelection}) => (
  <View style={[sheet.cell, sheet.marker]}>
    <Focal look="selected">
      <FollowingLens selection={selection} show={focalName} />
    </Focal>
    <FollowingLens
      selection={selection}
      show={stop => qualifierOf(stop, 'selected')}
    />
  </View>
);
