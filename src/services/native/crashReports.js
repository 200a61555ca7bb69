import { TurboModuleRegistry } from 'react-native';

// react-native.config.js links Firebase only when its configuration file exists, so the packages
// are loaded only after that check. Creating the instance also installs the global error handler.
function loadErrorRecorder() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return null;
  }
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return error => recordError(crashlytics, error);
}

/** @returns {import('../interfaces/device').CrashReports} */
export function createCrashReports() {
  const sendError = loadErrorRecorder();
  return {
    recordError(error) {
      try {
        sendError?.(error);
      } catch {
        // A failure to report must not become a second error.
      }
    },
  };
}
