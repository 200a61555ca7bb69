import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectPreferences, updatePreferences } from './preferencesSlice';

/** Returns this phone's settings for the signed-in user, and the function that changes some. */
export function usePreferences() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences, shallowEqual);
  const setPreferences = useCallback(changes => dispatch(updatePreferences(changes)), [dispatch]);
  return [preferences, setPreferences];
}
