import {Page} from '../../components/Page';

export const Viewfinder = () => <Page title="Viewfinder">{null}</Page>;
