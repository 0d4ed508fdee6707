import {previewText} from '../messages';

interface LinkRefusalProps {
  problem: string;
}

export const LinkRefusal = ({problem}: LinkRefusalProps) => (
  <main className="refusal">
    <h1>{previewText('link.refused')}</h1>
    <p role="alert">{problem}</p>
    <p>
      {previewText('link.unchanged')}{' '}
      <a href="?">{previewText('link.without')}</a>.
    </p>
  </main>
);
