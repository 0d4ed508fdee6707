import {Page} from '../../components/Page';

export const CameraPicker = () => <Page title="CameraPicker">{null}</Page>;
