import {Page} from '../../components/Page';

export const LocationEditor = () => <Page title="LocationEditor">{null}</Page>;
