import {Page} from '../../components/Page';

export const Locations = () => <Page title="Locations">{null}</Page>;
