import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';

const { onFocus, onOnline, removeQueryResult } = baseApi.internalActions;
const isRefetchEvent = isAnyOf(onFocus, onOnline);

/**
 * Middleware that goes before the API's. On focus and on reconnection RTK Query refetches the
 * responses that are in use and deletes the others, which are the ones that offline screens need.
 */
export function retainUnusedResponses() {
  let isRefetching = false;

  return next => action => {
    if (!isRefetchEvent(action)) {
      return isRefetching && removeQueryResult.match(action) ? action : next(action);
    }
    isRefetching = true;
    try {
      return next(action);
    } finally {
      isRefetching = false;
    }
  };
}
