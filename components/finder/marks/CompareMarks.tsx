import {memo} from 'react';
import isEqual from 'react-fast-compare';
import {Rect} from 'react-native-svg';
import {
  focalName,
  type Comparison,
  type LensFrame,
} from '../../../core/viewfinder/compare';
import {middleOf} from '../../../core/viewfinder/rects';
import type {Stop} from '../../../core/viewfinder/stops';
import {FIXED} from '../../../helpers/colours';
import {KeyedLine} from './KeyedLine';
import {boxPath, cornersPath} from './paths';
import {PlateMark} from './PlateMark';

const idOf = (stop: Stop) =>
  focalName(stop) + (stop.ownSqueeze ? `x${stop.ownSqueeze}` : '');

const FrameTarget = ({stop, rect}: LensFrame) => (
  <Rect testID={`lens-frame-${idOf(stop)}`} {...rect} fill="none" />
);

const KitFrames = memo(({frames, group}: Omit<Comparison, 'selected'>) => {
  const labelled = frames.filter(({plate}) => plate).map(({rect}) => rect);
  const grouped = frames.filter(({plate}) => !plate).map(({rect}) => rect);
  const chip = group && middleOf(group.plate);
  return (
    <>
      {frames.map(frame => (
        <FrameTarget key={frame.stop.key} {...frame} />
      ))}
      <KeyedLine
        d={labelled.map(boxPath).join('')}
        width={0.75}
        opacity={0.5}
      />
      <KeyedLine d={labelled.map(cornersPath).join('')} width={1.75} />
      {/* Fainter, or a dense kit would hide the middle of the picture. */}
      <KeyedLine d={grouped.map(boxPath).join('')} width={0.5} opacity={0.25} />
      <KeyedLine d={grouped.map(cornersPath).join('')} opacity={0.8} />
      {group && chip && (
        <KeyedLine
          d={`M${chip.x} ${chip.y}V${
            group.first.rect.y + group.first.rect.height
          }`}
        />
      )}
    </>
  );
}, isEqual);

/** Lens Compare. Only the selected frame and two labels are drawn anew on a switch. */
export const CompareMarks = ({frames, group, selected}: Comparison) => {
  const isSelected = ({stop}: LensFrame) => stop.key === selected.stop.key;
  const inKit = frames.some(isSelected);
  const labelled = inKit
    ? frames.map(frame => (isSelected(frame) ? selected : frame))
    : [...frames, selected];
  return (
    <>
      <KitFrames frames={frames} group={group} />
      {!inKit && <FrameTarget {...selected} />}
      <KeyedLine d={boxPath(selected.rect)} colour={FIXED.amber} width={2.5} />
      {labelled.map(
        (frame, index) =>
          frame.plate && (
            <PlateMark
              key={index}
              testID={`lens-label-${idOf(frame.stop)}`}
              {...frame.plate}
              look={
                frame === selected
                  ? 'selected'
                  : frame.tooWide
                  ? 'tooWide'
                  : 'plain'
              }
            />
          ),
      )}
      {group && (
        <PlateMark testID="lens-group" {...group.plate} look="button" />
      )}
    </>
  );
};
