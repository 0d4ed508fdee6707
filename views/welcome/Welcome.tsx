import {Page} from '../../components/Page';

export const Welcome = () => <Page title="Welcome">{null}</Page>;
