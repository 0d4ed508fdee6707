import {useEffect, useRef, useState} from 'react';
import MapView, {
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import {wrapSigned} from '../../core/geo/angles';
import {middleLatitude, ZOOM_RANGE, zoomToShow} from '../../core/geo/mercator';
import type {Viewport} from '../../typings/place';
import type {TilesProps} from '../ports/map';

/** The library has no event for tiles that fail, only one for tiles that come. */
const TILES_DUE_MS = 12000;

const cameraFor = ({lat, lon, zoom}: Viewport) => ({
  center: {latitude: lat, longitude: lon},
  zoom,
  heading: 0,
  pitch: 0,
});

/** A region's latitude is the mean of its edges, which is not the middle of the picture. */
const viewOf = (region: Region, width: number): Viewport => ({
  lat: middleLatitude(
    region.latitude - region.latitudeDelta / 2,
    region.latitude + region.latitudeDelta / 2,
  ),
  lon: wrapSigned(region.longitude),
  // Across the date line Android's span is negative.
  zoom: zoomToShow((region.longitudeDelta + 360) % 360, width),
});

export const GoogleTiles = ({
  goal,
  width,
  height,
  onMove,
  onPress,
  onTiles,
}: TilesProps) => {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => cameraFor(goal));
  const [ready, setReady] = useState(false);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (ready) {
      map.current?.setCamera(cameraFor(goal));
    }
  }, [ready, goal]);

  useEffect(() => {
    if (loaded) {
      onTiles(true);
      return;
    }
    const timer = setTimeout(() => onTiles(false), TILES_DUE_MS);
    return () => clearTimeout(timer);
  }, [loaded, onTiles]);

  const report = (region: Region) => {
    // A map that is not laid out yet has no span.
    if (region.longitudeDelta % 360) {
      onMove(viewOf(region, width));
    }
  };
  const press = ({nativeEvent}: {nativeEvent: {coordinate: LatLng}}) =>
    onPress({
      lat: nativeEvent.coordinate.latitude,
      lon: nativeEvent.coordinate.longitude,
    });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={{width, height}}
      initialCamera={initialCamera}
      minZoomLevel={ZOOM_RANGE.min}
      maxZoomLevel={ZOOM_RANGE.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      paddingAdjustmentBehavior="never"
      onMapReady={() => setReady(true)}
      onMapLoaded={() => setLoaded(true)}
      onRegionChange={report}
      onRegionChangeComplete={report}
      onPress={press}
      onPoiClick={press}
    />
  );
};
