import {Page} from '../../components/Page';

export const Calculators = () => <Page title="Calculators">{null}</Page>;
