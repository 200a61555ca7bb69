import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** @returns {import('../interfaces/recording').Screen} */
export function createScreen() {
  const holders = new Set();
  return {
    keepAwake() {
      const holder = {};
      holders.add(holder);
      activateKeepAwake();
      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
