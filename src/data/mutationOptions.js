/** Returns an `invalidatesTags` option that leaves the cache alone after a failure. */
export function invalidateOnSuccess(tags) {
  return (result, error) => (error ? [] : tags);
}

/**
 * Returns an `onQueryStarted` option that dispatches an action after a success. The component
 * that started the mutation shows a failure.
 * @param {(response: any, argument: any) => unknown} createAction
 */
export function dispatchOnSuccess(createAction) {
  return async (argument, { dispatch, queryFulfilled }) => {
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      dispatch(createAction(result.data, argument));
    }
  };
}
