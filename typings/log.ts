export interface LoggedLens {
  /** Null when nobody noted the lens. */
  focalMm: number | null;
  squeeze: number;
}

/** What is written on the slate, and so carries from one take to the next. */
export interface Slate extends LoggedLens {
  scene: string;
  take: number;
  roll: string;
  cameraLabel: string;
  fps: number;
  /** A timecode rate's id. It differs from `fps` on an off-speed shot. */
  timecodeRate: string;
}

export interface Take extends Slate {
  id: string;
  /** Empty when not noted. */
  tcIn: string;
  tcOut: string;
  note: string;
  circled: boolean;
  /** The phone's date when the take was logged, as 2027-03-10. */
  loggedOn: string;
}
