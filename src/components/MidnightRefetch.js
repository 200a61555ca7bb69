import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../data/baseApi';
import { useServices } from '../services/ServicesContext';

// The server's clock can be behind the phone's.
const DELAY_AFTER_MIDNIGHT_MS = 60 * 1000;

/** Refetches the responses in use when the date changes while the app is open. Renders nothing. */
export function MidnightRefetch() {
  const { clock } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    let cancelTimeout;
    function scheduleRefetch() {
      const midnightMs = startOfDay(addDays(clock.now(), 1)).getTime();
      const delayMs = midnightMs - clock.now() + DELAY_AFTER_MIDNIGHT_MS;
      cancelTimeout = clock.startTimeout(() => {
        dispatch(baseApi.internalActions.onFocus());
        scheduleRefetch();
      }, delayMs);
    }
    scheduleRefetch();
    return () => cancelTimeout();
  }, [clock, dispatch]);

  return null;
}
