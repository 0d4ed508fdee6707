import {Image, StyleSheet, Text, View} from 'react-native';
import {useRoom} from '../../components/captures/useRoom';
import {Enlarged} from '../../components/captures/Enlarged';
import {FocalDial} from '../../components/finder/dial/FocalDial';
import {BACKDROP_SCALE, LensPicture} from '../../components/finder/LensPicture';
import {ToolButton} from '../../components/finder/ToolButton';
import {angleAcross} from '../../core/optics/gate';
import {mountedLensName} from '../../core/optics/lenses';
import {choiceOf, gateField} from '../../core/viewfinder/stops';
import {FIXED, GUTTER} from '../../helpers/colours';
import {useMeasure} from '../../helpers/measure';
import type {Capture, Footage, FrameSetup} from '../../typings/capture';
import {text} from './messages';
import {SaveLensButton} from './SaveLensButton';
import {useSavedFinder} from './useSavedFinder';

interface FrameFinderProps {
  capture: Capture;
  setup: FrameSetup;
  photo: Footage;
  uri: string;
}

const sheet = StyleSheet.create({
  fill: {flex: 1, backgroundColor: FIXED.bar, userSelect: 'none'},
  row: {flexDirection: 'row'},
  picture: {flex: 1, overflow: 'hidden'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  rail: {
    width: 132,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: 4,
  },
  readout: {paddingVertical: 8},
  lens: {color: FIXED.onBar, fontSize: 22, fontWeight: '700'},
  angle: {color: FIXED.mutedOnBar, fontSize: 14},
});

/** The viewfinder's own picture, dial and gestures, over an uncropped photo. */
export const FrameFinder = ({capture, setup, photo, uri}: FrameFinderProps) => {
  const [room, onRoomLayout] = useRoom();
  const landscape = room.width > room.height;
  const [picture, onLayout] = useMeasure();
  const {scene, stop, selection, phone, planned, toggleCompare} =
    useSavedFinder(setup, photo, picture);
  const {rig, lines, compare} = scene;
  const lens = mountedLensName(stop.focalMm, stop.squeeze);
  const field = gateField(rig, stop);

  return (
    <View onLayout={onRoomLayout} style={[sheet.fill, landscape && sheet.row]}>
      <View testID="picture" onLayout={onLayout} style={sheet.picture}>
        {planned && picture && (
          <LensPicture
            planned={planned}
            picture={picture}
            lines={lines}
            selection={selection}
            tooWideTitle={text('tooWide.title')}
            onLookThrough={toggleCompare}>
            <Enlarged footage={photo} picture={picture} scale={BACKDROP_SCALE}>
              {size => (
                <Image
                  source={{uri}}
                  resizeMode="stretch"
                  resizeMethod="none"
                  style={size}
                />
              )}
            </Enlarged>
          </LensPicture>
        )}
      </View>
      <FocalDial
        {...phone}
        rig={rig}
        selection={selection}
        vertical={landscape}
      />
      <View style={landscape ? sheet.rail : sheet.bar}>
        <View style={[sheet.readout, !landscape && sheet.fill]}>
          <Text
            testID="readout-lens"
            maxFontSizeMultiplier={1.2}
            style={sheet.lens}>
            {lens}
          </Text>
          <Text
            testID="readout-angle"
            maxFontSizeMultiplier={1.2}
            style={sheet.angle}>
            {text('readout.angle', {
              across: angleAcross(field.width).toFixed(1),
              down: angleAcross(field.height).toFixed(1),
            })}
          </Text>
        </View>
        <ToolButton
          testID="compare-toggle"
          title={text('tool.compare')}
          glyph={compare ? 'layers' : 'layers-outline'}
          on={compare}
          onPress={toggleCompare}
        />
        <SaveLensButton
          source={capture}
          photo={photo}
          setup={{...setup, choice: choiceOf(stop), compare: false}}
          lens={lens}
        />
      </View>
    </View>
  );
};
