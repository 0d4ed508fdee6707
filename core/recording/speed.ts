import {timecodeRateAt} from '../timecode/rates';

/** 23.976 and 23.98 both stand for 24000/1001. */
export const exactFps = (fps: number): number =>
  timecodeRateAt(fps)?.fps ?? fps;

/** What happens to `seconds` of action shot at one rate and played at another. */
export const retime = (
  cameraFps: number,
  projectFps: number,
  seconds: number,
) => ({
  speed: projectFps / cameraFps,
  frames: Math.round(seconds * cameraFps),
  screenSeconds: (seconds * cameraFps) / projectFps,
  /** Against the project rate, at the same shutter angle. */
  stops: Math.log2(projectFps / cameraFps),
});
