import {useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {Touchable} from '../../../components/Touchable';
import {lensName, squeezeName} from '../../../core/optics/lenses';
import {formatLength} from '../../../core/units/length';
import {mainFrameName} from '../../../core/viewfinder/frameLines';
import type {Stop} from '../../../core/viewfinder/stops';
import {FIXED} from '../../../helpers/colours';
import {useStored} from '../../../helpers/state';
import type {FinderState} from '../../../store/finder';
import type {Gate} from '../../../typings/camera';
import {text} from '../messages';
import {Figure, FIGURE_TEXT, figureSheet} from './Figure';
import {figuresFor} from './figures';
import {TiltFigure} from './TiltFigure';

interface ReadoutProps {
  gate: Gate;
  stop: Stop;
  finder: FinderState;
  tilt: SharedValue<string>;
  /** Two rows, for a screen too narrow for one. */
  stacked: boolean;
  onLens: () => void;
  onDistance: () => void;
}

const sheet = StyleSheet.create({
  row: {flexDirection: 'row'},
  lens: {width: 140},
  lensName: {
    color: FIXED.onBar,
    fontSize: 24,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  spherical: {color: FIXED.mutedOnBar, fontSize: 15, fontWeight: '400'},
});

export const Readout = ({
  gate,
  stop,
  finder,
  tilt,
  stacked,
  onLens,
  onDistance,
}: ReadoutProps) => {
  const units = useStored(state => state.settings.units);
  const figures = figuresFor(gate, stop, finder, units);
  const captions = useMemo(() => {
    const name = mainFrameName(finder);
    return {
      angle: text('readout.angle'),
      frame: name && text('readout.frame', {name}),
      fullFrame: text('readout.fullFrame'),
      size: text('readout.size', {
        subject: name ? 'frame' : 'gate',
        distance: formatLength(finder.subjectDistanceM, units),
      }),
    };
  }, [finder, units]);

  const figure = (
    caption: string,
    value: string,
    more?: {testID?: string; onPress?: () => void},
  ) => (
    <Figure caption={caption} centred={stacked} onPress={more?.onPress}>
      <Text {...FIGURE_TEXT} testID={more?.testID} style={figureSheet.value}>
        {value}
      </Text>
    </Figure>
  );
  const focal = lensName({focalMm: stop.focalMm});
  const lens = (
    <Touchable
      aria-label={text('readout.lens', {lens: lensName(stop)})}
      onPress={onLens}
      style={[sheet.lens, stacked && figureSheet.centred]}>
      <Text
        {...FIGURE_TEXT}
        adjustsFontSizeToFit
        testID="readout-lens"
        style={sheet.lensName}>
        {focal}{' '}
        <Text style={stop.squeeze === 1 && sheet.spherical}>
          {squeezeName(stop.squeeze)}
        </Text>
      </Text>
    </Touchable>
  );
  const fullFrame = figure(captions.fullFrame, figures.fullFrame);
  const level = <TiltFigure words={tilt} centred={stacked} />;
  const field = (
    <>
      {figure(captions.angle, figures.gateAngles, {testID: 'readout-angle'})}
      {!!captions.frame && figure(captions.frame, figures.frameAngles)}
      {figure(captions.size, figures.frameSize, {onPress: onDistance})}
    </>
  );

  return stacked ? (
    <View>
      <View style={sheet.row}>
        {fullFrame}
        {lens}
        {level}
      </View>
      <View style={sheet.row}>{field}</View>
    </View>
  ) : (
    <View style={sheet.row}>
      {lens}
      {field}
      {fullFrame}
      {level}
    </View>
  );
};
