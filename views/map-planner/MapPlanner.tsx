import {Page} from '../../components/Page';

export const MapPlanner = () => <Page title="MapPlanner">{null}</Page>;
