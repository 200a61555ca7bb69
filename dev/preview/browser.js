// Prepares the browser for the app. It must be imported before any app module.
import { Platform } from 'react-native';

// react-native-gifted-charts requires a native gradient library on import unless it detects React
// Native 0.87 or later, where it draws gradients with CSS.
Platform.constants = { reactNativeVersion: { major: 0, minor: 87, patch: 0 } };
