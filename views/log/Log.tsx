import {Page} from '../../components/Page';

export const Log = () => <Page title="Log">{null}</Page>;
