import {Page} from '../../components/Page';

export const Credits = () => <Page title="Credits">{null}</Page>;
