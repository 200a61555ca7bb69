import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PostCard, PostSkeleton } from '../../components/post/PostCard';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { selectFeedPost, useCommentPagesInfiniteQuery, useGetPostQuery } from '../../data/api/feed';
import { CommentInput } from './CommentInput';
import { CommentRow } from './CommentRow';

/** A new comment is added to the last loaded page, and arrives again with the server's last page. */
function listComments(commentQuery) {
  const comments = commentQuery.currentData?.pages.flatMap(page => page.items) ?? [];
  const lastIndexesById = new Map(comments.map((comment, index) => [comment.id, index]));
  return comments.filter((comment, index) => lastIndexesById.get(comment.id) === index);
}

export function PostScreen({ navigation, route }) {
  const { postId } = route.params;
  const { t } = useTranslation('community');
  const inputRef = useRef(null);
  const listRef = useRef(null);
  const shouldScrollToEndRef = useRef(false);
  const postQuery = useGetPostQuery({ postId }, { refetchOnMountOrArgChange: true });
  const commentQuery = useCommentPagesInfiniteQuery(
    { postId },
    { refetchOnMountOrArgChange: true },
  );
  const feedPost = useSelector(state => selectFeedPost(state, postId));

  const post = postQuery.currentData ?? feedPost;
  const header = <TopBar title={t('post.title')} />;
  const refetch = () => Promise.all([postQuery.refetch(), commentQuery.refetch()]);

  function handleContentSizeChange() {
    if (shouldScrollToEndRef.current) {
      shouldScrollToEndRef.current = false;
      listRef.current.scrollToEnd();
    }
  }

  if (postQuery.error?.code === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={MessageCircleOff}
          title={t('post.goneTitle')}
          message={t('post.goneMessage')}
          action={{ title: t('back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (!post) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={{ ...postQuery, refetch }} skeleton={<PostSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        commentQuery.currentData ? (
          <CommentInput
            ref={inputRef}
            postId={postId}
            onSend={() => {
              shouldScrollToEndRef.current = true;
            }}
          />
        ) : null
      }
    >
      <PagedList
        ref={listRef}
        isBannerFirst
        query={{ ...commentQuery, refetch }}
        data={listComments(commentQuery)}
        renderItem={({ item }) => <CommentRow comment={item} post={post} />}
        onContentSizeChange={handleContentSizeChange}
        skeleton={<SkeletonRows count={2} />}
        header={
          <>
            <PostCard
              post={post}
              onComment={() => inputRef.current?.focus()}
              onRemoved={() => navigation.goBack()}
            />
            <SectionHeader title={t('comments.title')} />
          </>
        }
        empty={<Text color="textSecondary">{t('comments.empty')}</Text>}
      />
    </Screen>
  );
}
