import ErrorNotice from '../../../../components/ErrorNotice';
import ArticleHeading from '../../components/ArticleHeading';
import MarkdownBody from '../../components/markdown/MarkdownBody';
import { useBodyPreview } from '../../hooks/useArticles';
import { FIELDS_BY_LANGUAGE } from '../articleFields';

/** The form's current values, drawn by the same components as the Article screen. */
const EditorPreview = ({ article, articleForm, language, onLanguageChange }) => {
  const { values, images, coverUploads } = articleForm;
  const body = values[FIELDS_BY_LANGUAGE[language].body];
  const query = useBodyPreview({ body, language });

  return (
    <>
      <ArticleHeading
        article={{ ...article, ...values, cover: coverUploads.items[0]?.media }}
        language={language}
        onLanguageChange={onLanguageChange}
      />
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      <MarkdownBody markdown={body} images={images} linkPreviews={query.data?.linkPreviews ?? []} />
    </>
  );
};

export default EditorPreview;
