import {Page} from '../../components/Page';

export const GuideArticle = () => <Page title="GuideArticle">{null}</Page>;
