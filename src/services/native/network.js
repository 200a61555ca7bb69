import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../interfaces/device').Network} */
export function createNetwork() {
  // The reachability probe calls a third-party host, and says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let wasOnline = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means unknown; a request is the way to find out.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
