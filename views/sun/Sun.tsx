import {Page} from '../../components/Page';

export const Sun = () => <Page title="Sun">{null}</Page>;
