import { createStandInServices } from '../../dev/standIns';

const INVASION = { id: 'alert-1', kind: 'invasion' };

let sockets;
let clock;
let network;
let push;

class FakeWebSocket {
  constructor(url) {
    Object.assign(this, { url, sentMessages: [], isClosed: false });
    sockets.push(this);
  }
  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }
  close() {
    this.isClosed = true;
  }
}

const receive = message => sockets.at(-1).onmessage({ data: JSON.stringify(message) });
const dropConnection = (code = 1006) => sockets.at(-1).onclose({ code });

beforeEach(() => {
  sockets = [];
  global.WebSocket = FakeWebSocket;
  ({ clock, network, push } = createStandInServices({ apiUrl: 'https://api.example.com' }));
  push.register('token-1');
});

test('sends the token in the first message, not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.example.com/push');
  expect(sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: 'token-1' }]);
});

test('onInvasion receives only invasions, and onAlert every alert', () => {
  const [onInvasion, onAlert] = [jest.fn(), jest.fn()];
  push.onInvasion(onInvasion);
  push.onAlert(onAlert);
  receive({ type: 'alert', alert: INVASION });
  receive({ type: 'alert', alert: { id: 'alert-2', kind: 'like' } });
  expect(onInvasion.mock.calls).toEqual([[INVASION]]);
  expect(onAlert).toHaveBeenCalledTimes(2);
});

test.each([
  ['the connection is ready', () => receive({ type: 'ready' })],
  ['the token is rejected', () => dropConnection(4401)],
])('asks for a catch-up when %s', (description, causeEvent) => {
  const onCatchUp = jest.fn();
  push.onCatchUp(onCatchUp);
  causeEvent();
  expect(onCatchUp).toHaveBeenCalledTimes(1);
});

test('reconnects within a second of the first failure', () => {
  dropConnection();
  clock.advance(1000);
  expect(sockets).toHaveLength(2);
});

test('waits between 15 and 30 seconds after many failures', () => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    dropConnection();
    clock.advance(30_000);
  }
  dropConnection();
  clock.advance(14_999);
  expect(sockets).toHaveLength(11);
  clock.advance(15_001);
  expect(sockets).toHaveLength(12);
});

test('replaces a connection that is silent for 60 seconds', () => {
  clock.advance(25_000);
  receive({ type: 'heartbeat' });
  clock.advance(59_999);
  expect(sockets).toHaveLength(1);
  clock.advance(1);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('stays disconnected while offline and reconnects when online', () => {
  network.setOnline(false);
  clock.advance(600_000);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
  network.setOnline(true);
  expect(sockets).toHaveLength(2);
});

test('a renewed token replaces the connection', () => {
  push.register('token-2');
  sockets[1].onopen();
  expect(sockets[0].isClosed).toBe(true);
  expect(sockets[1].sentMessages[0].token).toBe('token-2');
});

test('unregister cancels a pending reconnection', () => {
  dropConnection();
  push.unregister();
  clock.advance(600_000);
  expect(sockets).toHaveLength(1);
});
