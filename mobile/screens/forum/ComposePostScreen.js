import { useTranslation } from 'react-i18next';

import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import { playLightHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import PostForm from './components/PostForm';
import { useOpenForum } from './hooks/useOpenForum';
import { useEditablePost } from './hooks/usePost';

/** Writes a new post, which may start from `initialTitle`, or edits the post `id`. */
const ComposePostScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id, initialTitle } = route.params ?? {};
  const openForum = useOpenForum();
  const postQuery = useEditablePost(id);
  const draft = useDraft(`post:${id ?? 'new'}`);
  const title = t(id ? 'forum.post.edit' : 'forum.compose.title');

  const handleSaved = (post) => {
    if (id) navigation.goBack();
    else openForum({ publishedPostId: post.id });
    playLightHaptic();
    showToast(t(id ? 'forum.compose.updated' : 'forum.compose.published'));
  };

  if (!draft.isLoaded) return <Screen title={title} />;
  if (id && !postQuery.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={postQuery} />
      </Screen>
    );
  }

  return (
    <PostForm
      title={title}
      post={postQuery.data}
      initialTitle={initialTitle}
      draft={draft}
      onSaved={handleSaved}
    />
  );
};

export default ComposePostScreen;
