import { STORE_ANSWERS } from '../../standIns/billing';
import { Section, Select } from './fields';

const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'];
const MINUTE_MS = 60_000;

export function DeviceControls({ standIns, runAction }) {
  const { billing, clock, health, network, permissions, photoPicker } = standIns;

  function setHealthState(state) {
    const isStoreState = state === 'unavailable' || state === 'needsUpdate';
    health.setAvailability(isStoreState ? state : 'available');
    health.setAnswer(state === 'denied' ? 'denied' : 'granted');
    if (state === 'denied') {
      health.setPermission('denied');
    }
  }

  function addWatchRun() {
    const startedAtMs = clock.now() - 35 * MINUTE_MS;
    const endedAtMs = startedAtMs + 30 * MINUTE_MS;
    health.setRunSessions([{ id: `run-${startedAtMs}`, startedAtMs, endedAtMs, distanceM: 5200 }]);
    health.setActivityRecords([{ atMs: startedAtMs, steps: 5000, calories: 320 }]);
    for (let atMs = startedAtMs; atMs < endedAtMs; atMs += MINUTE_MS) {
      health.addHeartRateSample({ atMs, bpm: 148 });
    }
  }

  function setPhoto(file) {
    photoPicker.setPhoto(file ? { uri: URL.createObjectURL(file), file } : null);
  }

  return (
    <Section title="Phone">
      <Select
        label="Network"
        options={['online', 'offline']}
        onChange={state => network.setOnline(state === 'online')}
      />
      <Select
        label="Location"
        options={[...PERMISSION_STATUSES, 'approximate']}
        onChange={status => permissions.setStatus('location', status)}
      />
      <Select
        label="Notifications"
        options={PERMISSION_STATUSES}
        onChange={status => permissions.setStatus('notifications', status)}
      />
      <Select label="Store" options={STORE_ANSWERS} onChange={billing.setAnswer} />
      <Select
        label="Health"
        options={['available', 'denied', 'needsUpdate', 'unavailable']}
        onChange={setHealthState}
      />
      <label>
        Photo
        <input type="file" accept="image/*" onChange={event => setPhoto(event.target.files[0])} />
      </label>
      <button onClick={() => runAction(addWatchRun, 'The health store has a 5.2 km run.')}>
        Record a run on the watch
      </button>
    </Section>
  );
}
