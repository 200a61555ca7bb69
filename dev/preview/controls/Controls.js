import { useCallback, useEffect, useState } from 'react';

import { DeviceControls } from './DeviceControls';
import { createDevServer } from './devServer';
import { Section } from './fields';
import { RouteControls } from './RouteControls';

const TICK_MS = 1000;
const HOUR_MS = 3_600_000;
const CLOCK_STEPS = { '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+1 week': 7 * 24 * HOUR_MS };

function NotificationShade({ notifications }) {
  const [shown, setShown] = useState(notifications.getShown);
  useEffect(() => notifications.onShownChange(setShown), [notifications]);
  return (
    <Section title="Notifications">
      {shown.length === 0 ? <p>None</p> : null}
      {shown.map(({ id, title }) => (
        <button key={id} onClick={() => notifications.press(id)}>
          {title}
        </button>
      ))}
    </Section>
  );
}

/** The panel beside the preview's phone frame. */
export function Controls({ standIns }) {
  const [devServer] = useState(() => createDevServer(standIns));
  const [nowMs, setNowMs] = useState(standIns.clock.now);
  const [status, setStatus] = useState('');

  const runAction = useCallback(async (action, successStatus = '') => {
    setStatus('');
    try {
      await action();
      setStatus(successStatus);
    } catch (error) {
      setStatus(error.response?.data?.message ?? error.message);
    }
  }, []);

  useEffect(() => {
    function handleTick() {
      setNowMs(standIns.clock.now());
      devServer.synchronizeClocks().catch(error => setStatus(`Server clock: ${error.message}`));
    }
    handleTick();
    const timer = setInterval(handleTick, TICK_MS);
    return () => clearInterval(timer);
  }, [devServer, standIns]);

  return (
    <>
      <p role="status">{status}</p>
      <NotificationShade notifications={standIns.notifications} />
      <RouteControls location={standIns.location} runAction={runAction} />
      <DeviceControls standIns={standIns} runAction={runAction} />
      <Section title="Phone and server">
        <p>{new Date(nowMs).toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'medium' })}</p>
        <div className="row">
          {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
            <button key={label} onClick={() => runAction(() => devServer.advanceClocks(stepMs))}>
              {label}
            </button>
          ))}
        </div>
        <button onClick={() => runAction(devServer.invadeCells, 'A rival ran through your cells.')}>
          Have a rival invade
        </button>
      </Section>
    </>
  );
}
