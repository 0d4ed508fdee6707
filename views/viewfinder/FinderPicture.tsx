import type {RefObject} from 'react';
import {BACKDROP_SCALE, LensPicture} from '../../components/finder/LensPicture';
import {LiveFeed} from '../../components/finder/LiveFeed';
import type {FeedHandle} from '../../device/ports/camera';
import type {LiveCamera} from '../../helpers/liveCamera';
import type {Point, Size} from '../../typings/geometry';
import {GestureReadout} from './GestureReadout';
import {HorizonLevel} from './HorizonLevel';
import {text} from './messages';
import {MeteringMark} from './MeteringMark';
import type {LiveAttitude} from './useAttitude';
import type {LiveFinder} from './useLiveFinder';
import type {Metering} from './useMetering';

interface FinderPictureProps extends Pick<LiveAttitude, 'attitude'> {
  finder: LiveFinder;
  camera: LiveCamera;
  handle: RefObject<FeedHandle | null>;
  metering: Metering;
  picture: Size;
  upright: boolean;
  onLookThrough: () => void;
}

const TOO_WIDE_TITLE = text('tooWide.title');

/** The live feed and all that lies over it. */
export const FinderPicture = ({
  finder,
  camera,
  handle,
  metering,
  attitude,
  picture,
  upright,
  onLookThrough,
}: FinderPictureProps) => {
  const {plan, scene, selection, request, zoomTo} = finder;
  if (!plan) {
    return null;
  }
  const meterAt = ({x, y}: Point, lock: boolean) =>
    metering.meter(
      {
        x: (x - picture.width / 2) / plan.scale,
        y: (y - picture.height / 2) / plan.scale,
      },
      lock,
    );
  return (
    <>
      <LensPicture
        plan={plan}
        picture={picture}
        lines={scene.lines}
        selection={selection}
        tooWideTitle={TOO_WIDE_TITLE}
        onZoomTo={zoomTo}
        onLookThrough={onLookThrough}
        onTap={point => meterAt(point, false)}
        onHold={point => meterAt(point, true)}>
        {request && (
          <LiveFeed
            ref={handle}
            camera={camera}
            lens={request.lens}
            zoom={request.zoom}
            picture={picture}
            upright={upright}
            scale={BACKDROP_SCALE}
          />
        )}
      </LensPicture>
      {scene.lines.level && <HorizonLevel attitude={attitude} />}
      {metering.spot && (
        <MeteringMark
          spot={metering.spot}
          picture={picture}
          scale={plan.scale}
          underWarning={!!plan.tooWide}
        />
      )}
      {selection.gesture && !scene.compare && (
        <GestureReadout stop={plan.stop} />
      )}
    </>
  );
};
