import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

interface FinderLayoutProps {
  landscape: boolean;
  /** True under a sheet, whose backdrop Android's gestures would otherwise pass through. */
  covered: boolean;
  header: ReactNode;
  picture: ReactNode;
  readout: ReactNode;
  dial: ReactNode;
  /** Two buttons that lead, and the rest. */
  tools: [ReactNode, ReactNode];
  shutter: ReactNode;
  lastCapture: ReactNode;
}

const sheet = StyleSheet.create({
  fill: {flex: 1},
  inert: {pointerEvents: 'none'},
  row: {flexDirection: 'row'},
  inset: {paddingHorizontal: 10},
  rail: {justifyContent: 'space-evenly'},
  bar: {flexDirection: 'row', height: 76},
  shutterBar: {alignItems: 'center'},
  shutterRail: {width: 76},
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});

/**
 * Portrait keeps the controls under the picture; landscape puts them on both sides. The
 * tree is the same both ways, so that turning the phone remounts neither camera nor shutter.
 */
export const FinderLayout = ({
  landscape,
  covered,
  header,
  picture,
  readout,
  dial,
  tools,
  shutter,
  lastCapture,
}: FinderLayoutProps) => (
  <View
    collapsable={false}
    aria-hidden={covered}
    style={[sheet.fill, covered && sheet.inert]}>
    <SafeAreaView style={[sheet.fill, landscape && sheet.row]}>
      {landscape && (
        <View style={sheet.rail}>
          {tools[0]}
          {tools[1]}
        </View>
      )}
      <View style={sheet.fill}>
        <View style={!landscape && sheet.inset}>{header}</View>
        {picture}
        {readout}
      </View>
      {dial}
      <View
        style={[sheet.shutterBar, landscape ? sheet.shutterRail : sheet.bar]}>
        <View style={sheet.side}>{!landscape && tools[0]}</View>
        {shutter}
        <View style={sheet.side}>
          {!landscape && tools[1]}
          {lastCapture}
        </View>
      </View>
    </SafeAreaView>
  </View>
);
