// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native';

registerApp(createNativeServices());
