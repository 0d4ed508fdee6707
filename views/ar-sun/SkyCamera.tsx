import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CameraTrouble} from '../../components/finder/CameraTrouble';
import {LiveFeed} from '../../components/finder/LiveFeed';
import {usePlannedDay} from '../../components/sky/usePlannedDay';
import {fitFactor, scaleSize} from '../../core/optics/framing';
import {isUpAt, sunDay} from '../../core/sky/sun';
import {choosePhoneLens, feedField} from '../../core/viewfinder/phoneLens';
import {FIXED} from '../../helpers/colours';
import {useLiveCamera} from '../../helpers/liveCamera';
import {isUpright, useMeasure} from '../../helpers/measure';
import type {Place} from '../../typings/place';
import {AlignBar} from './AlignBar';
import {SkyMarks} from './SkyMarks';
import {useAim} from './useAim';

interface SkyCameraProps {
  place: Place;
}

/** About 50° along the picture: the main lens covers it, and bends less than an ultra-wide. */
const LEAST_FIELD = 0.93;

const sheet = StyleSheet.create({
  picture: {flex: 1, overflow: 'hidden', backgroundColor: FIXED.bar},
});

export const SkyCamera = ({place}: SkyCameraProps) => {
  const camera = useLiveCamera();
  const upright = isUpright(useWindowDimensions());
  const [picture, onLayout] = useMeasure();
  const planned = usePlannedDay(place);
  const {today, now} = planned;
  const todaysSun = useMemo(() => sunDay(place, today), [place, today]);
  const sunNow = todaysSun.track.positionAt(now);
  const sunIsUp = isUpAt(todaysSun, now);
  const trueAim = useAim(place);

  const lens =
    picture &&
    choosePhoneLens(
      camera.lenses,
      scaleSize(picture, LEAST_FIELD / Math.max(picture.width, picture.height)),
      upright,
    );
  // The feed fills the picture, and the marks share its scale.
  const scale =
    lens && 1 / fitFactor(picture, feedField({lens, zoom: 1}, upright));

  return (
    <>
      <View testID="picture" onLayout={onLayout} style={sheet.picture}>
        {picture && lens && !!scale && (
          <>
            <LiveFeed
              camera={camera}
              lens={lens}
              zoom={1}
              picture={picture}
              upright={upright}
              scale={scale}
            />
            <SkyMarks
              planned={planned}
              sunNow={sunIsUp ? sunNow : null}
              aim={trueAim.aim}
              picture={picture}
              scale={scale}
            />
          </>
        )}
        <CameraTrouble camera={camera} />
      </View>
      {camera.status === 'ready' && (
        <AlignBar
          planned={planned}
          trueAim={trueAim}
          sunAzimuth={sunNow.azimuth}
          sunIsUp={sunIsUp}
        />
      )}
    </>
  );
};
