import {Page} from '../../components/Page';

export const Calculator = () => <Page title="Calculator">{null}</Page>;
