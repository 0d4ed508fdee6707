import {Explainer} from '../../components/Explainer';
import {text} from './messages';

export const Unshowable = () => (
  <Explainer
    glyph="alert-circle-outline"
    title={text('missing.title')}
    detail={text('missing.detail')}
  />
);
