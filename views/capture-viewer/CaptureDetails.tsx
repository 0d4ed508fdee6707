import {Banner} from '../../components/Banner';
import {
  angleOf,
  lensOf,
  timeOf,
} from '../../components/captures/describeCapture';
import {FigureTable} from '../../components/FigureTable';
import type {Capture, Shot} from '../../typings/capture';
import {text} from './messages';

interface CaptureDetailsProps {
  capture: Capture;
  shot?: Shot | null;
}

export const CaptureDetails = ({capture, shot}: CaptureDetailsProps) => {
  const trust = (shot?.clip ?? shot?.photo)?.trust;
  const unframed = capture.framing === 'unframed';
  const rows = [
    [text('details.camera'), capture.cameraName],
    [text('details.mode'), capture.modeLabel],
    [text('details.lens'), lensOf(capture)],
    [text('details.angle'), angleOf(capture)],
    [text('details.taken'), timeOf(capture)],
    ...(trust ? [[text('details.trust'), text('trust', {trust})]] : []),
  ];
  return (
    <>
      {unframed && <Banner text={text('note.unframed')} />}
      {capture.tooWide && <Banner text={text('note.tooWide')} />}
      {shot?.clip && <Banner text={text('note.clip')} />}
      {capture.type === 'video' && !unframed && shot === null && (
        <Banner text={text('note.gateLost')} />
      )}
      <FigureTable
        title={text('details.title')}
        rows={rows.map(([label, value]) => ({label, values: [value]}))}
      />
    </>
  );
};
