import type {Capture, FrameSetup} from '../../typings/capture';
import type {Scene} from '../../typings/viewfinder';
import {angleAcross} from '../optics/gate';
import {gateField, stopOf} from '../viewfinder/stops';
import {keptNames} from './keptNames';

/** Only what a capture keeps: the live scene also carries the rest of the rig and of the screen's settings. */
export const setupOf = (
  {rig, choice, lines, compare}: Scene,
  {cameraName, modeLabel}: Pick<FrameSetup, 'cameraName' | 'modeLabel'>,
): FrameSetup => ({
  cameraName,
  modeLabel,
  rig: {
    sensorWmm: rig.sensorWmm,
    sensorHmm: rig.sensorHmm,
    lenses: rig.lenses,
    anamorphic: rig.anamorphic,
    squeeze: rig.squeeze,
  },
  choice,
  lines: {ratios: lines.ratios, extractionPct: lines.extractionPct},
  compare,
});

/** A capture shows the whole gate and its frame lines, without the aids for aiming. */
export const sceneOf = ({rig, choice, lines, compare}: FrameSetup): Scene => ({
  rig,
  choice,
  compare,
  lines: {
    ...lines,
    custom: null,
    fill: false,
    surround: 'dim',
    safeAreas: false,
    grid: false,
    level: false,
  },
});

export const entryFor = (
  {cameraName, modeLabel, rig, choice, compare}: FrameSetup,
  facts: Pick<Capture, 'id' | 'type' | 'takenAt' | 'tooWide'>,
): Capture => {
  const stop = stopOf(rig, choice);
  return {
    ...facts,
    fileUri: keptNames(facts.id)[facts.type === 'photo' ? 'still' : 'clip'],
    cameraName,
    modeLabel,
    focalMm: stop.focalMm,
    squeeze: stop.squeeze,
    hfovDeg: angleAcross(gateField(rig, stop).width),
    framing: compare ? 'compare' : 'gate',
  };
};
