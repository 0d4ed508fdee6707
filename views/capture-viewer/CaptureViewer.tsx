import {Page} from '../../components/Page';

export const CaptureViewer = () => <Page title="CaptureViewer">{null}</Page>;
