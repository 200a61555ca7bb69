import { useEffect, useRef, useState } from 'react';

import { DEMO_ROUTES, DEMO_START } from '../../standIns/demoRoutes';
import { Section, Select } from './fields';

const SPEEDS = ['1', '5', '20', '60'];

/** Reads a recording: JSON with `fixes: [{offsetSec, latitude, longitude, accuracyM}]`. */
async function readTrack(file) {
  const { fixes } = JSON.parse(await file.text());
  const isFix = fix => [fix?.offsetSec, fix?.latitude, fix?.longitude].every(Number.isFinite);
  if (!Array.isArray(fixes) || fixes.length === 0 || !fixes.every(isFix)) {
    throw new Error(`${file.name} needs a fixes array with offsetSec, latitude and longitude.`);
  }
  return { fixes };
}

export function RouteControls({ location, runAction }) {
  const [routes, setRoutes] = useState(DEMO_ROUTES);
  const [routeName, setRouteName] = useState(Object.keys(DEMO_ROUTES)[0]);
  const [speed, setSpeed] = useState('20');
  const commandCount = useRef(0);

  useEffect(() => location.standAt(DEMO_START), [location]);

  function standAtStart(track) {
    commandCount.current += 1;
    location.standAt(track.fixes[0]);
  }

  function handleRouteChange(name) {
    setRouteName(name);
    standAtStart(routes[name]());
  }

  async function loadRecording(file) {
    const track = await readTrack(file);
    setRoutes({ ...routes, [file.name]: () => track });
    setRouteName(file.name);
    standAtStart(track);
  }

  async function replayRoute() {
    const commandNumber = ++commandCount.current;
    const track = routes[routeName]();
    await location.replay(track, { speed: Number(speed) });
    if (commandNumber === commandCount.current) {
      location.standAt(track.fixes.at(-1));
    }
  }

  function loseSignal() {
    commandCount.current += 1;
    location.loseSignal();
  }

  return (
    <Section title="Location">
      <Select
        label="Route"
        options={Object.keys(routes)}
        value={routeName}
        onChange={handleRouteChange}
      />
      <label>
        Recording
        <input
          type="file"
          accept="application/json"
          onChange={({ target: { files } }) => files[0] && runAction(() => loadRecording(files[0]))}
        />
      </label>
      <Select label="Clock speed" options={SPEEDS} value={speed} onChange={setSpeed} />
      <div className="row">
        <button onClick={() => runAction(replayRoute, 'The replay has ended.')}>Replay</button>
        <button onClick={() => standAtStart(routes[routeName]())}>Go to start</button>
        <button onClick={loseSignal}>Lose signal</button>
      </div>
    </Section>
  );
}
