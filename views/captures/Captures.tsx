import {Page} from '../../components/Page';

export const Captures = () => <Page title="Captures">{null}</Page>;
