import { PagedList } from '../PagedList';
import { PostCard, PostSkeleton } from './PostCard';

const renderPost = ({ item }) => <PostCard post={item} />;

/**
 * An endless list of posts.
 * @param {object} props Other props go to PagedList.
 * @param {object} props.query An infinite query of post pages.
 */
export function PostList({ query, ...listProps }) {
  // Pull to refresh happens at the top, so only the first page needs fetching again.
  const refetch = () => query.refetch({ refetchCachedPages: false });
  return (
    <PagedList
      query={{ ...query, refetch }}
      renderItem={renderPost}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      skeleton={
        <>
          <PostSkeleton />
          <PostSkeleton />
        </>
      }
      {...listProps}
    />
  );
}
