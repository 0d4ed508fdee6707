import {Page} from '../../components/Page';

export const Rigs = () => <Page title="Rigs">{null}</Page>;
