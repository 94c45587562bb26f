import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../../../components/FormScreen';
import IconButton from '../../../../components/IconButton';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { FIELD_NAMES } from '../articleFields';
import { useArticleForm } from '../hooks/useArticleForm';
import { useArticleSaving } from '../hooks/useArticleSaving';
import { useAutosave } from '../hooks/useAutosave';
import { useBodyEditing } from '../hooks/useBodyEditing';
import { usePublishing } from '../hooks/usePublishing';
import ConflictResolver from './ConflictResolver';
import EditorFields from './EditorFields';
import EditorMenu from './EditorMenu';
import EditorPreview from './EditorPreview';
import EditorTitle from './EditorTitle';
import EditorToolbar from './EditorToolbar';

const ArticleEditor = ({ title, initialState }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [language, setLanguage] = useState(user.language);
  const [isPreviewing, setIsPreviewing] = useState(false);

  const revealField = (name) => {
    setIsPreviewing(false);
    if (name !== 'coverId') setLanguage(name.endsWith('En') ? 'en' : 'zh');
  };

  const articleForm = useArticleForm(initialState);
  const saving = useArticleSaving(initialState.article, articleForm);
  const saveState = useAutosave(articleForm, saving);
  const { article, conflict, resolveConflict, saveMutation, saveError } = saving;
  const { publish, isPublishing, coverError } = usePublishing(
    articleForm,
    saveMutation,
    revealField,
  );
  const { editBody, imageUpload, setSelection } = useBodyEditing(articleForm, language);

  const revertChanges = () =>
    FIELD_NAMES.forEach((name) => articleForm.setField(name, article[name]));

  if (conflict) return <ConflictResolver conflict={conflict} onResolve={resolveConflict} />;

  const contentProps = { articleForm, language, onLanguageChange: setLanguage };

  return (
    <FormScreen
      headerLeft={
        <EditorTitle title={title} saveState={saveState} articleStatus={article.status} />
      }
      headerRight={
        <>
          <IconButton
            icon={isPreviewing ? 'create-outline' : 'eye-outline'}
            label={t(isPreviewing ? 'common.edit' : 'magazine.editor.preview')}
            onPress={() => setIsPreviewing(!isPreviewing)}
          />
          <EditorMenu
            saving={saving}
            canRevert={saveState === 'onDevice'}
            onRevert={revertChanges}
          />
        </>
      }
      footerContent={!isPreviewing && <EditorToolbar onEdit={editBody} imageUpload={imageUpload} />}
      submitLabel={t(
        article.status === 'draft' ? 'magazine.editor.publish' : 'magazine.editor.publishChanges',
      )}
      onSubmit={publish}
      isSubmitting={isPublishing}
      error={saveError}
    >
      {isPreviewing ? (
        <EditorPreview article={article} {...contentProps} />
      ) : (
        <EditorFields
          savedCity={article.city}
          coverError={coverError}
          onSelectionChange={setSelection}
          {...contentProps}
        />
      )}
    </FormScreen>
  );
};

export default ArticleEditor;
