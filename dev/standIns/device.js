import { createEmitter } from '../../src/services/createEmitter';

export function createStandInNetwork() {
  const changes = createEmitter();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },

    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      changes.emit(isOnline);
    },
  };
}

/** Every permission starts granted. */
export function createStandInPermissions() {
  const statuses = { location: 'granted', notifications: 'granted' };
  const answers = { location: 'granted', notifications: 'granted' };
  const permissions = {
    getStatus: async name => statuses[name],
    async request(name) {
      if (statuses[name] === 'denied') {
        statuses[name] = answers[name];
      }
      return statuses[name];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },

    openSettingsCount: 0,
    isAllowed: name => statuses[name] === 'granted' || statuses[name] === 'approximate',
    setStatus(name, status) {
      statuses[name] = status;
    },
    /** Chooses what the user answers when a `denied` permission is requested. */
    setAnswer(name, status) {
      answers[name] = status;
    },
  };
  return permissions;
}

export function createStandInCrashReports() {
  const errors = [];
  return {
    recordError(error) {
      errors.push(error);
    },

    errors,
  };
}
