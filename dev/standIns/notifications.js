import { createEmitter } from '../../src/services/createEmitter';
import { createTapQueue } from '../../src/services/createTapQueue';
import { selectSchedulable } from '../../src/services/selectSchedulable';

/** Scheduled notifications are shown when the clock reaches them. */
export function createStandInNotifications({ clock, permissions }) {
  const taps = createTapQueue();
  const changes = createEmitter();
  let shown = [];
  let scheduled = [];

  function setShown(notifications) {
    shown = notifications;
    changes.emit(shown);
  }

  function show(channel, notification) {
    if (permissions.isAllowed('notifications')) {
      setShown([...shown.filter(({ id }) => id !== notification.id), { ...notification, channel }]);
    }
  }

  function schedule(channel, notification) {
    const cancel = clock.startTimeout(() => {
      scheduled = scheduled.filter(entry => entry.notification !== notification);
      show(channel, notification);
    }, notification.atMs - clock.now());
    scheduled.push({ channel, notification, cancel });
  }

  function cancelScheduled(isAffected) {
    scheduled.filter(isAffected).forEach(entry => entry.cancel());
    scheduled = scheduled.filter(entry => !isAffected(entry));
  }

  return {
    show: async (channel, notification) => show(channel, notification),
    async replaceScheduled(channel, notifications) {
      cancelScheduled(entry => entry.channel === channel);
      selectSchedulable(notifications, clock.now()).forEach(entry => schedule(channel, entry));
    },
    async cancelAll() {
      cancelScheduled(() => true);
      setShown([]);
    },
    onPress: taps.subscribe,

    getShown: () => shown,
    getScheduled: channel =>
      scheduled.filter(entry => entry.channel === channel).map(entry => entry.notification),
    onShownChange: changes.subscribe,
    /** Taps the shown notification with this id. */
    press(id) {
      const { target } = shown.find(notification => notification.id === id);
      setShown(shown.filter(notification => notification.id !== id));
      if (target) {
        taps.add(target);
      }
    },
  };
}

export function createStandInBackgroundFetch() {
  let registeredTask = null;
  return {
    async start(task) {
      registeredTask = task;
    },
    async stop() {
      registeredTask = null;
    },

    /** Runs the task as the system would. */
    runTask: async () => registeredTask?.(),
  };
}
