import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import CityChip from '../../components/CityChip';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import SearchButton from '../search/components/SearchButton';
import PostFeed from './components/PostFeed';
import TagFilter from './components/TagFilter';
import { useTags } from './hooks/useTags';

const ForumScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const { city, cityId } = useCurrentUser();
  const tagsQuery = useTags(cityId);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // A tag that was chosen in another city does not carry over.
  const tag = (params.cityId === cityId && params.tag) || null;
  const selectTag = (nextTag) => navigation.setParams({ tag: nextTag, cityId });
  const openComposer = () => navigation.navigate('ComposePost');

  const emptyState = tag ? (
    <EmptyState
      icon="pricetag-outline"
      title={t('forum.emptyTag.title', { tag })}
      message={t('forum.emptyTag.message')}
      actionLabel={t('forum.emptyTag.action')}
      onAction={() => selectTag(null)}
    />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('forum.empty.title')}
      message={t('forum.empty.message', { city: getLocalizedName(city) })}
      actionLabel={t('forum.empty.action')}
      onAction={openComposer}
      requiresWrite
    />
  );

  return (
    <Screen
      isTab
      title={t('forum.title')}
      headerRight={
        <>
          <CityChip />
          <SearchButton type="post" />
        </>
      }
    >
      <TagFilter tags={tagsQuery.data ?? []} selectedTag={tag} onChange={selectTag} />
      {/* A new key starts the feed at the top, where a post that was just published is. */}
      <PostFeed
        key={[cityId, tag, params.publishedPostId].join()}
        ref={listRef}
        filter={tag ? { cityId, tag } : { cityId }}
        emptyState={emptyState}
        onRefresh={tagsQuery.refetch}
        hasFloatingButton
      />
      <FloatingButton
        icon="create-outline"
        label={t('forum.writePost')}
        onPress={openComposer}
        requiresWrite
      />
    </Screen>
  );
};

export default ForumScreen;
