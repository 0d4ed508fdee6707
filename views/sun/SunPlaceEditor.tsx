import {Page} from '../../components/Page';

export const SunPlaceEditor = () => <Page title="SunPlaceEditor">{null}</Page>;
