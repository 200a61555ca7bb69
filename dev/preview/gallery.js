// Opens one state of the app by URL, as gallery.html?state=<name>&fontScale=2, or lists them all.
import './browser';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { getAppStore } from '../../src/data/store';
import { createMemoryServices } from '../api/createMemoryServices';
import { createPlayTools } from '../gallery/playTools';

const modules = Object.values(import.meta.glob('../gallery/states/*.js', { eager: true }));
const states = modules.flatMap(module => module.states);
const defaultRecords = Object.assign({}, ...modules.map(module => module.defaultRecords));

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

/** @param {import('../gallery/playTools').GalleryState} state */
async function openState({ screen, params, records, user, isSignedOut, prepare, play }) {
  const { api, services } = createMemoryServices({
    records: { ...defaultRecords, ...records },
    user,
    isSignedOut,
  });
  await prepare?.(services);
  const { store, restoration } = getAppStore(services);
  await restoration;

  root.render(<App services={services} initialScreen={{ name: screen, params }} />);
  const tools = createPlayTools();
  await tools.waitForIdle();
  await play?.({ ...tools, api, services, store });
  await document.fonts.ready;
  await tools.waitForIdle();
}

Dimensions.get('window').fontScale = Number(query.get('fontScale') ?? 1);
window.stateNames = states.map(state => state.name);

const selectedState = states.find(state => state.name === query.get('state'));
if (selectedState) {
  window.stateOpening = openState(selectedState);
} else {
  root.render(<StateList />);
}
