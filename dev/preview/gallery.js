// Opens one state of the app by URL, as gallery.html?state=<name>&fontScale=2, or lists them all.
import './browser';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { getAppStore } from '../../src/data/store';
import { createMemoryServices } from '../api/createMemoryServices';
import { createPlayTools } from '../gallery/playTools';
import { defaultRecords, listStateNames, states } from '../gallery/registry';
import { reportMissingTranslations } from '../reportMissingTranslations';

const query = new URLSearchParams(location.search);
const root = createRoot(document.getElementById('root'));

function StateList() {
  return (
    <ul className="state-list">
      {states.map(({ name }) => (
        <li key={name}>
          <a href={`?state=${name}`}>{name}</a>
        </li>
      ))}
    </ul>
  );
}

async function openState(name) {
  /** @type {import('../gallery/playTools').GalleryState} */
  const { screen, params, records, user, isSignedOut, prepare, play } = states.find(
    state => state.name === name,
  );
  flushSync(() => root.render(null));
  const { api, services } = createMemoryServices({
    records: { ...defaultRecords, ...records },
    user,
    isSignedOut,
  });
  window.gallery.exchanges = api.exchanges;
  await prepare?.(services);
  const { store, restoration } = getAppStore(services);
  await restoration;

  flushSync(() =>
    root.render(<App services={services} initialScreen={{ name: screen, params }} />),
  );
  const tools = createPlayTools();
  await tools.waitForIdle();
  await play?.({ ...tools, api, services, store });
  await document.fonts.ready;
  await tools.waitForIdle();
}

Dimensions.get('window').fontScale = Number(query.get('fontScale') ?? 1);
reportMissingTranslations(console.error);
window.gallery = { listStateNames, openState };

if (query.has('state')) {
  openState(query.get('state'));
} else {
  root.render(<StateList />);
}
