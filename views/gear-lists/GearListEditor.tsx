import {Page} from '../../components/Page';

export const GearListEditor = () => <Page title="GearListEditor">{null}</Page>;
