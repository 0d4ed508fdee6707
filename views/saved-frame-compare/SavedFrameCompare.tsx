import {Page} from '../../components/Page';

export const SavedFrameCompare = () => (
  <Page title="SavedFrameCompare">{null}</Page>
);
