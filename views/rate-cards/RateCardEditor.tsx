import {Page} from '../../components/Page';

export const RateCardEditor = () => <Page title="RateCardEditor">{null}</Page>;
