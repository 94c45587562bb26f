import PagedList from '../../../components/PagedList';
import { usePosts } from '../hooks/usePosts';
import PostCard from './PostCard';
import PostCardSkeleton from './PostCardSkeleton';

const renderPost = ({ item }) => <PostCard post={item} />;

// A cell is recycled only for a card of the same layout.
const getCardType = (post) => post.media[0]?.type ?? 'text';

/** `filter` is `{cityId, tag?}` or `{authorId}`. Other props go to PagedList. */
const PostFeed = ({ filter, ...listProps }) => (
  <PagedList
    query={usePosts(filter)}
    renderItem={renderPost}
    getItemType={getCardType}
    SkeletonComponent={PostCardSkeleton}
    {...listProps}
  />
);

export default PostFeed;
