import { i18n } from '../i18n';
import { createCueSchedule } from './cueSchedule';
import { createDeadlineReminder } from './deadlineReminder';
import { createHeartRateMonitor } from './heartRateMonitor';
import { createJournal } from './journal';
import { playCue } from './playCue';
import { createSnapshot } from './snapshot';
import { getDeadlineMs } from './timeline';

// Several ticks a second keep the clocks on screen from skipping a digit.
const TICK_INTERVAL_MS = 250;

/**
 * Connects a recorder to the device until `stop`: location, the foreground service, storage, heart
 * rate and cues. Ticks can stop in the background, so every fix evaluates the deadlines too.
 *
 * @param {object} options
 * @param {import('../services/ServicesContext').Services} options.services
 * @param {import('./recordingStorage').RecordingStorage} options.storage
 * @param {import('./recorder').Recorder} options.recorder
 * @param {() => import('./playCue').RecordingSettings} options.getSettings
 * @param {(snapshot: import('./snapshot').Snapshot) => void} options.onSnapshot
 */
export function startLiveSession({ services, storage, recorder, getSettings, onSnapshot }) {
  const { clock, location, foregroundService, permissions, crashReports } = services;
  const journal = createJournal(services, storage, recorder);
  const heartRateMonitor = createHeartRateMonitor(services);
  const deadlineReminder = createDeadlineReminder(services);
  const cueSchedule = createCueSchedule(createSnapshot(recorder));

  function update() {
    const settings = getSettings();
    recorder.advance();
    journal.update();
    if (settings.isHealthSyncEnabled) {
      heartRateMonitor.poll();
    }
    const snapshot = {
      ...createSnapshot(recorder),
      heartRate: heartRateMonitor.getReading(),
      hasStorageError: journal.hasError(),
      isVoiceEnabled: settings.isVoiceEnabled,
    };
    const deadlineMs = getDeadlineMs(recorder.plan, recorder.getProgress());
    const activeMs = recorder.stopwatch.getActiveMs();
    deadlineReminder.update(snapshot.status === 'recording' ? deadlineMs : undefined, activeMs);
    for (const cue of cueSchedule.collectCues(snapshot, settings.units.distanceUnitM)) {
      playCue(services, cue, settings);
    }
    onSnapshot(snapshot);
  }

  function handleFix(fix) {
    recorder.addFix(fix, getSettings());
    update();
  }

  // Android refuses the service without the permission, whose withdrawal kills the process: a
  // resumed recording may lack it.
  async function startForegroundService() {
    if ((await permissions.getStatus('location')) === 'granted') {
      await foregroundService.start({
        title: recorder.plan.title ?? i18n.t('recording:testTitle'),
        body: i18n.t('recording:notification.recordingBody'),
      });
    }
  }

  // A treadmill run watches too: location updates are what keeps an iOS process running.
  function startLocation() {
    const started = startForegroundService().catch(crashReports.recordError);
    const stopWatching = location.watch(handleFix, recorder.signal.addError);
    return () => {
      stopWatching();
      started.then(foregroundService.stop).catch(crashReports.recordError);
    };
  }

  const stopTicking = clock.startInterval(update, TICK_INTERVAL_MS);
  const stopLocation = recorder.plan.source === 'none' ? null : startLocation();

  return {
    update,
    stop() {
      stopTicking();
      stopLocation?.();
      deadlineReminder.update(undefined, 0);
      journal.update();
    },
  };
}
