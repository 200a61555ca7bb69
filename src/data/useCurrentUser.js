import { createContext, useContext, useMemo } from 'react';
import { createUnits } from '../format/units';

/** Holds the cached profile around every screen that needs a signed-in user. */
export const CurrentUserContext = createContext(null);

/** @returns {import('./generated/schema').Me} */
export function useCurrentUser() {
  return useContext(CurrentUserContext);
}

/** @returns {import('../format/units').Units} The formatters of the user's unit system. */
export function useUnits() {
  const { units } = useCurrentUser();
  return useMemo(() => createUnits(units), [units]);
}
