import {ListRow} from '../../components/lists/ListRow';
import {Page} from '../../components/Page';
import {ARTICLES} from '../../data/fieldGuide/articles';
import {useNavigator} from '../../helpers/navigation';
import {guideText} from './messages';

export const FieldGuide = () => {
  const {open} = useNavigator();
  return (
    <Page title={guideText('bar.title')}>
      {ARTICLES.map(({id, title, summary}) => (
        <ListRow
          key={id}
          title={title}
          detail={summary}
          onPress={() => open('GuideArticle', {articleId: id})}
        />
      ))}
    </Page>
  );
};
