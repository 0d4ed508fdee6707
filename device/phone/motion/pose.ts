import type {OrientationData, SensorData} from 'react-native-sensors';
import type {CameraOrientation} from 'react-native-vision-camera';
import type {Attitude} from '../../ports/motion';

type Vector = number[];

/** Vectors, unlike angles, can be averaged across north. */
export interface Pose {
  /** The sky's direction along the phone's right, top and face. */
  up: Vector;
  /** The back camera's direction, east and north. */
  facing: Vector | null;
}

export interface SensorConventions {
  /** Which way an accelerometer at rest points: 1 is up. */
  upSign: number;
  eastAndNorth(worldX: number, worldY: number): Vector;
  /** Degrees anticlockwise that the phone is turned for each orientation of the interface. */
  turns: Record<CameraOrientation, number>;
}

// The camera library's "left" and "right" are opposite ways on the two platforms.
export const IOS: SensorConventions = {
  upSign: -1,
  eastAndNorth: (north, west) => [-west, north],
  turns: {up: 0, left: 90, down: 180, right: 270},
};
export const ANDROID: SensorConventions = {
  upSign: 1,
  eastAndNorth: (east, north) => [east, north],
  turns: {up: 0, right: 90, down: 180, left: 270},
};

// Of each new reading: steadies a hand, and lags by about three readings.
const SMOOTHING = 0.25;

/** The quaternion turns the phone's axes to the world's. iOS sends zeros while it has none. */
export const poseOfRotation = (
  {qx, qy, qz, qw}: OrientationData,
  {eastAndNorth}: SensorConventions,
): Pose | null =>
  Math.hypot(qx, qy, qz, qw) > 0.5
    ? {
        up: [
          2 * (qx * qz - qw * qy),
          2 * (qy * qz + qw * qx),
          1 - 2 * (qx * qx + qy * qy),
        ],
        facing: eastAndNorth(
          -2 * (qx * qz + qw * qy),
          -2 * (qy * qz - qw * qx),
        ),
      }
    : null;

export const poseOfAcceleration = (
  {x, y, z}: SensorData,
  {upSign}: SensorConventions,
): Pose => ({up: [x, y, z].map(part => part * upSign), facing: null});

const towards = (from: Vector, to: Vector) =>
  from.map((part, axis) => part + (to[axis] - part) * SMOOTHING);

export const smoothed = (last: Pose, next: Pose): Pose => ({
  up: towards(last.up, next.up),
  facing: last.facing && next.facing && towards(last.facing, next.facing),
});

const angleOf = (opposite: number, adjacent: number) =>
  (Math.atan2(opposite, adjacent) * 180) / Math.PI;

export const attitudeOf = ({up, facing}: Pose, turn: number): Attitude => {
  const [right, top, face] = up;
  return {
    roll: ((angleOf(-right, top) + turn + 540) % 360) - 180,
    tilt: angleOf(-face, Math.hypot(right, top)),
    heading: facing && (angleOf(facing[0], facing[1]) + 360) % 360,
  };
};
