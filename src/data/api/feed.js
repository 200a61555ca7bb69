import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';
import { definePagedEndpoint } from '../pagedEndpoint';

const POST_LIST_ENDPOINTS = ['feedPages', 'runnerPostPages'];

/** Applies `update` to the data of every cached query of an endpoint. */
function updateQueries({ dispatch, getState }, endpointName, update) {
  for (const args of generatedApi.util.selectCachedArgsForQuery(getState(), endpointName)) {
    dispatch(generatedApi.util.updateQueryData(endpointName, args, update));
  }
}

/** Applies `update` to every cached copy of a post. */
function updatePost(lifecycle, postId, update) {
  const updateMatch = post => {
    if (post.id === postId) {
      update(post);
    }
  };
  updateQueries(lifecycle, 'getPost', updateMatch);
  for (const endpointName of POST_LIST_ENDPOINTS) {
    updateQueries(lifecycle, endpointName, ({ pages }) => {
      pages.forEach(page => page.items.forEach(updateMatch));
    });
  }
}

function removeFromPages({ pages }, id) {
  for (const page of pages) {
    page.items = page.items.filter(item => item.id !== id);
  }
}

function setLiked(lifecycle, postId, isLiked) {
  updatePost(lifecycle, postId, post => {
    post.likeCount += Number(isLiked) - Number(post.isLiked);
    post.isLiked = isLiked;
  });
}

function updateComments(lifecycle, postId, countChange, update) {
  lifecycle.dispatch(generatedApi.util.updateQueryData('commentPages', { postId }, update));
  updatePost(lifecycle, postId, post => {
    post.commentCount = Math.max(0, post.commentCount + countChange);
  });
}

function removeComment(lifecycle, postId, commentId) {
  updateComments(lifecycle, postId, -1, comments => removeFromPages(comments, commentId));
}

/** The component that started the mutation shows its failure. */
function hasSucceeded({ queryFulfilled }) {
  return queryFulfilled.then(
    () => true,
    () => false,
  );
}

// A rollback applies the opposite change: a list may have been fetched again in the meantime, and
// an undone patch would then change the post that is now at the old index.
function defineLikeMutation(isLiked) {
  return {
    async onQueryStarted({ postId }, lifecycle) {
      setLiked(lifecycle, postId, isLiked);
      setLiked(lifecycle, postId, (await hasSucceeded(lifecycle)) ? isLiked : !isLiked);
    },
  };
}

const feedApi = generatedApi
  .injectEndpoints({
    endpoints: build => ({
      feedPages: definePagedEndpoint(build, 'listFeedPosts', { providesTags: ['Feed'] }),
      runnerPostPages: definePagedEndpoint(build, 'listRunnerPosts', { providesTags: ['Feed'] }),
      commentPages: definePagedEndpoint(build, 'listComments', { providesTags: ['Feed'] }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      getPost: { providesTags: ['Feed'] },
      getPostDraft: { providesTags: ['Feed'] },
      savePost: { invalidatesTags: invalidateOnSuccess(['Feed']) },
      deletePost: { invalidatesTags: ['Feed'] },
      likePost: defineLikeMutation(true),
      unlikePost: defineLikeMutation(false),
      createComment: {
        async onQueryStarted({ postId, commentInput, author, createdAt }, lifecycle) {
          updateComments(lifecycle, postId, 1, ({ pages }) => {
            pages.at(-1).items.push({ ...commentInput, author, createdAt, isOwn: true });
          });
          if (!(await hasSucceeded(lifecycle))) {
            removeComment(lifecycle, postId, commentInput.id);
          }
        },
      },
      deleteComment: {
        async onQueryStarted({ postId, commentId }, lifecycle) {
          if (await hasSucceeded(lifecycle)) {
            removeComment(lifecycle, postId, commentId);
          }
        },
      },
    },
  });

export const {
  useCommentPagesInfiniteQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useDeletePostMutation,
  useFeedPagesInfiniteQuery,
  useGetPostDraftQuery,
  useGetPostQuery,
  useLikePostMutation,
  useRunnerPostPagesInfiniteQuery,
  useSavePostMutation,
  useUnlikePostMutation,
} = feedApi;

const selectFeed = feedApi.endpoints.feedPages.select();

/** Returns the feed's cached copy of a post, if it has one. */
export function selectFeedPost(state, postId) {
  const pages = selectFeed(state).data?.pages ?? [];
  return pages.flatMap(page => page.items).find(post => post.id === postId);
}
