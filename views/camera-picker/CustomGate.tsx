import {Page} from '../../components/Page';

export const CustomGate = () => <Page title="CustomGate">{null}</Page>;
