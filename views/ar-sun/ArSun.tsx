import {Page} from '../../components/Page';

export const ArSun = () => <Page title="ArSun">{null}</Page>;
