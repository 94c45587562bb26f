import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DetailActions from '../../../components/DetailActions';
import IconButton from '../../../components/IconButton';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useIsEditor } from '../hooks/useIsEditor';

const ArticleActions = ({ article, language }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditor = useIsEditor();
  const getLocalizedName = useLocalizedName(language);
  const { id, status } = article;

  return (
    <>
      {isEditor && (
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.push('ArticleEditor', { id })}
        />
      )}
      {status === 'published' && (
        <DetailActions
          target={{ type: 'article', id, title: getLocalizedName(article, 'title') }}
        />
      )}
    </>
  );
};

export default ArticleActions;
