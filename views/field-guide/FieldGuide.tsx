import {Page} from '../../components/Page';

export const FieldGuide = () => <Page title="FieldGuide">{null}</Page>;
