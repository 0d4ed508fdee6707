import {Page} from '../../components/Page';

export const GearLists = () => <Page title="GearLists">{null}</Page>;
