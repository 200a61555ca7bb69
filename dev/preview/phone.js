// The dev entry: the app with stand-in services, on the real server.
import './browser';
import axios, { AxiosError } from 'axios';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createStandInServices } from '../standIns';
import { createLocalStorageEntries } from './localStorageEntries';

// End-to-end tests define previewSettings before the page loads.
const {
  apiUrl = import.meta.env.VITE_API_URL,
  clockOffsetMs = 0,
  tokens,
} = window.previewSettings ?? {};

const standIns = createStandInServices({
  apiUrl,
  startMs: Date.now() + clockOffsetMs,
  storageEntries: createLocalStorageEntries('storage/'),
  secureStorageEntries: createLocalStorageEntries('keychain/'),
});

function sendWhileOnline(config) {
  if (!standIns.network.isOnline()) {
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }
  return axios.getAdapter('xhr')(config);
}

if (tokens && localStorage.length === 0) {
  standIns.secureStorage.writeSession(tokens);
}
standIns.clock.setSpeed(1);
window.standIns = { ...standIns, httpAdapter: sendWhileOnline };

createRoot(document.getElementById('root')).render(<App services={window.standIns} />);
