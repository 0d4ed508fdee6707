import {Page} from '../../components/Page';

export const RigEditor = () => <Page title="RigEditor">{null}</Page>;
