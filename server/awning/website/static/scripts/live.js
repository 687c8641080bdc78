// Refreshes an order's page on each live event, and on a timer for the text that changes with time alone.
import { refreshPage, showNetworkError } from "./forms.js";

const REFRESH_INTERVAL_MS = 30_000;
const EVENT_DEBOUNCE_MS = 100;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const { eventsUrl, pageUrl } = document.querySelector("[data-events-url]").dataset;
let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
let refreshTimer;

async function refreshOrder() {
  // Loading the page marks its messages as read.
  if (document.hidden) return;
  const response = await refreshPage(pageUrl);
  if (response.status === 404) location.assign(pageUrl);
}

function scheduleRefresh() {
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(() => refreshOrder().catch(showNetworkError), EVENT_DEBOUNCE_MS);
}

function openSocket() {
  const socket = new WebSocket(location.origin.replace("http", "ws") + eventsUrl);
  // The first message is `ready`, so each connection also fetches what it missed.
  socket.addEventListener("message", () => {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    scheduleRefresh();
  });
  socket.addEventListener("close", () => {
    setTimeout(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  });
}

openSocket();
setInterval(scheduleRefresh, REFRESH_INTERVAL_MS);
document.addEventListener("visibilitychange", scheduleRefresh);
