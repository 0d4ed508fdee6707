import {Page} from '../../components/Page';

export const RateCards = () => <Page title="RateCards">{null}</Page>;
