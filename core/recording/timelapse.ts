/** Times are in seconds. Each frame stands for one whole interval. */
export interface Timelapse {
  frames: number;
  interval: number;
  shoot: number;
  clip: number;
}

const timelapse = (frames: number, interval: number, fps: number) => ({
  frames,
  interval,
  shoot: frames * interval,
  clip: frames / fps,
});

export const solveClip = (
  interval: number,
  shoot: number,
  fps: number,
): Timelapse =>
  // 0.3 / 0.1 falls just short of 3 in binary.
  timelapse(Math.floor(shoot / interval + 1e-6), interval, fps);

export const solveShoot = (
  interval: number,
  clip: number,
  fps: number,
): Timelapse => timelapse(Math.round(clip * fps), interval, fps);

export const solveInterval = (
  shoot: number,
  clip: number,
  fps: number,
): Timelapse => {
  const frames = Math.round(clip * fps);
  return timelapse(frames, shoot / Math.max(1, frames), fps);
};
