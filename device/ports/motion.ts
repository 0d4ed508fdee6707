/** How the back camera is held, in degrees, in the interface's present orientation. */
export interface Attitude {
  /** Positive when the phone is turned clockwise, as its user sees it. */
  roll: number;
  /** Positive when the camera points above the horizon. */
  tilt: number;
  /** Clockwise from magnetic north. Null without a compass. */
  heading: number | null;
}

export interface MotionPort {
  /** The sensors run until the returned function is called. A phone without them reports null. */
  watch(listener: (attitude: Attitude | null) => void): () => void;
}
