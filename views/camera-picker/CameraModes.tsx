import {Page} from '../../components/Page';

export const CameraModes = () => <Page title="CameraModes">{null}</Page>;
