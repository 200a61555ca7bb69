import Config from 'react-native-config';

/** @returns {import('../interfaces/device').Config} */
export function readConfig() {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set; copy .env.example to .env and rebuild the app');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    googleMapsApiKey: Config.GOOGLE_MAPS_API_KEY ?? '',
    linkScheme: 'stridehold',
  };
}
