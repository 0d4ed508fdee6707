import {Page} from '../../components/Page';

export const SlateEditor = () => <Page title="SlateEditor">{null}</Page>;
