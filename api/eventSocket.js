import "./messageEventPolyfill";

import ReconnectingWebSocket from "partysocket/ws";

const RECONNECTION_OPTIONS = {
  minReconnectionDelay: 500,
  maxReconnectionDelay: 15_000,
  reconnectionDelayGrowFactor: 2,
  maxEnqueuedMessages: 0,
};
const REFUSAL_CLOSE_CODES = [4401, 4403];

const listeners = new Set();

/**
 * Calls `handler` with the data of each live event of `type`, and returns a function that unsubscribes it.
 * The type `ready` follows every connection and reconnection.
 */
export function subscribeToEvent(type, handler) {
  const listener = { type, handler };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function dispatchLiveEvent({ type, data }) {
  [...listeners].filter((listener) => listener.type === type).forEach((listener) => listener.handler(data));
}

/** Opens a socket that reconnects with backoff until it is closed, or until the server refuses `credentials`. */
export function openEventSocket({ url, credentials, onRefused }) {
  const socket = new ReconnectingWebSocket(url, [], RECONNECTION_OPTIONS);
  socket.onopen = () => socket.send(JSON.stringify(credentials));
  socket.onmessage = (message) => dispatchLiveEvent(JSON.parse(message.data));
  socket.onclose = ({ code }) => {
    if (!REFUSAL_CLOSE_CODES.includes(code)) return;
    socket.close();
    onRefused();
  };
  return socket;
}
