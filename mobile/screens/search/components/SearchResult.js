import { memo } from 'react';

import { useOpenContent } from '../../../hooks/useOpenContent';
import EventCard from '../../events/components/EventCard';
import PostCard from '../../forum/components/PostCard';
import ArticleCard from '../../magazine/components/ArticleCard';
import PlaceRow from '../../places/components/PlaceRow';

const SearchResult = ({ result }) => {
  const openContent = useOpenContent();
  const { type, match } = result;

  if (type === 'post') return <PostCard post={result} match={match} />;
  if (type === 'event') return <EventCard event={result} match={match} />;
  if (type === 'article') return <ArticleCard article={result} match={match} />;
  return <PlaceRow place={result} match={match} onPress={() => openContent(result)} />;
};

export default memo(SearchResult);
