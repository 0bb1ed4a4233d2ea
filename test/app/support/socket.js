import { act } from '@testing-library/react-native';

let listeners = [];

const fire = (name, payload) =>
  listeners.forEach(listener => listener(name, payload));

const setConnected = connected => {
  client.connected = connected;
  fire(connected ? 'connect' : 'disconnect');
};

const client = {
  connected: false,
  on: (name, listener) =>
    client.onAny((fired, payload) => fired === name && listener(payload)),
  onAny: listener => listeners.push(listener),
  off: () => client,
  offAny: () => client,
  timeout: () => client,
  disconnect: () => {
    listeners = [];
    client.connected = false;
  },
  emitWithAck: async (name, payload) => {
    socket.sent.push({ name, payload });
    return (await socket.answers[name]?.(payload)) ?? { ok: true };
  },
};

/** The server's end of the app's socket. `answers[name]` makes an event's acknowledgement. */
export const socket = {
  sent: [],
  answers: {},
  open: () => {
    client.active = true;
    Promise.resolve().then(() => setConnected(true));
    return client;
  },
  receive: (name, payload) => act(async () => fire(name, payload)),
  drop: () => act(async () => setConnected(false)),
  turnAway: () => {
    client.active = false;
    return socket.drop();
  },
  reconnect: () => act(async () => setConnected(true)),
};
