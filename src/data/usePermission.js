import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';

/**
 * Follows a permission, also when the user changes it in the system settings and returns.
 * `status` is undefined until the first check completes.
 * @param {'location' | 'notifications'} name
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const [status, setStatus] = useState();

  useEffect(() => {
    // Android reports a blocked permission as denied, except in the answer to a request.
    const checkStatus = async () => {
      const checkedStatus = await permissions.getStatus(name);
      setStatus(known =>
        known === 'blocked' && checkedStatus === 'denied' ? known : checkedStatus,
      );
    };
    checkStatus();
    const subscription = AppState.addEventListener('change', checkStatus);
    return () => subscription.remove();
  }, [permissions, name]);

  return {
    status,
    requestPermission: async () => setStatus(await permissions.request(name)),
    openSettings: () => permissions.openSettings(),
  };
}
