import type {Point, Size} from '../../typings/geometry';
import type {Coordinates, Viewport} from '../../typings/place';
import {RADIANS, wrapSigned} from './angles';

/** Where a Web Mercator map ends. */
const EDGE_LATITUDE = 85.0511;
const TILE_POINTS = 256;

/** At the least of these a tablet still shows less than the whole world. */
export const ZOOM_RANGE = {min: 3, max: 20};

/** A latitude's distance up the map, in degrees of longitude. */
const northing = (lat: number): number => {
  const onMap = Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat));
  return Math.asinh(Math.tan(onMap * RADIANS)) / RADIANS;
};

const latitudeAt = (up: number): number =>
  Math.atan(Math.sinh(Math.max(-180, Math.min(180, up)) * RADIANS)) / RADIANS;

const pointsPerDegree = (zoom: number): number =>
  (TILE_POINTS * 2 ** zoom) / 360;

export const toPoint = (
  {lat, lon}: Coordinates,
  view: Viewport,
  {width, height}: Size,
): Point => {
  const scale = pointsPerDegree(view.zoom);
  return {
    x: width / 2 + wrapSigned(lon - view.lon) * scale,
    y: height / 2 - (northing(lat) - northing(view.lat)) * scale,
  };
};

export const toCoordinates = (
  {x, y}: Point,
  view: Viewport,
  {width, height}: Size,
): Coordinates => {
  const scale = pointsPerDegree(view.zoom);
  return {
    lat: latitudeAt(northing(view.lat) - (y - height / 2) / scale),
    lon: wrapSigned(view.lon + (x - width / 2) / scale),
  };
};

/** The latitude that is drawn halfway between two others. */
export const middleLatitude = (south: number, north: number): number =>
  latitudeAt((northing(south) + northing(north)) / 2);

export const zoomToShow = (degreesAcross: number, width: number): number =>
  Math.log2(width / degreesAcross / pointsPerDegree(0));

/** Mercator keeps angles, so a bearing is the same angle on the map. */
export const alongBearing = (
  {x, y}: Point,
  bearing: number,
  distance: number,
): Point => ({
  x: x + distance * Math.sin(bearing * RADIANS),
  y: y - distance * Math.cos(bearing * RADIANS),
});
