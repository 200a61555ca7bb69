import { createEmitter } from '../src/services/createEmitter';

/** Both sides of PushService: `send` records the call and fires the handlers while registered. */
export function createFakePush() {
  const alerts = createEmitter();
  const catchUps = createEmitter();
  const push = {
    register(token) {
      push.registeredToken = token;
    },
    unregister() {
      push.registeredToken = null;
    },
    onAlert: alerts.subscribe,
    onInvasion: handler => alerts.subscribe(alert => alert.kind === 'invasion' && handler(alert)),
    onCatchUp: catchUps.subscribe,
    send(userId, payload) {
      push.sends.push({ userId, payload });
      if (push.registeredToken) {
        alerts.emit(payload);
      }
    },

    registeredToken: null,
    sends: [],
    requestCatchUp: catchUps.emit,
  };
  return push;
}
