import {Page} from '../../components/Page';

export const Paywall = () => <Page title="Paywall">{null}</Page>;
