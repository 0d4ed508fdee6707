import {Page} from '../../components/Page';

export const CameraComparison = () => (
  <Page title="CameraComparison">{null}</Page>
);
