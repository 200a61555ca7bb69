import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  // Android only: keep the job after the app is closed and after a restart.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

// The system throttles an app that does not report the end of a task.
async function runTask(task, taskId) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** @returns {import('../interfaces/notifications').BackgroundFetch} */
export function createBackgroundFetch() {
  return {
    async start(task) {
      await BackgroundFetch.configure(
        OPTIONS,
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    },
    async stop() {
      await BackgroundFetch.stop();
    },
  };
}

/** Registers what Android runs in place of the `start` task when the app is closed. */
export function registerHeadlessTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}
