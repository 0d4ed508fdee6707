import {Page} from '../../components/Page';

export const TakeEditor = () => <Page title="TakeEditor">{null}</Page>;
