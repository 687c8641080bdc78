import { getButton } from "./fixtures";
import { captureScreen } from "./screenshots";

const API_URL_PATTERN = "**/api/v1/**";

const buildErrorHandler = (status, code) => (route) => route.fulfill({ status, json: { code, message: code } });

const ROUTE_HANDLERS = {
  // A route that is never answered keeps its request pending.
  loading: () => {},
  error: buildErrorHandler(500, "unknown"),
  forbidden: buildErrorHandler(403, "forbidden"),
};

const resetScreenData = (page) => page.evaluate(() => window.preview.resetScreenData());
const setOnline = (page, isOnline) => page.evaluate((value) => window.preview.setOnline(value), isOnline);
const captureState = (page, name) => captureScreen(page, name, { includesLargeText: false });

export async function waitUntilLoaded(page) {
  await page.waitForFunction(() => window.preview && !window.preview.isFetching());
}

/** Navigates without a page load. A tab is the route `Tabs` with the params `{screen: tabName}`. */
export async function openRoute(page, name, params) {
  await waitUntilLoaded(page);
  await page.evaluate((route) => window.preview.openRoute(route), { name, params });
  await waitUntilLoaded(page);
}

/**
 * Captures the open screen as `name` with the suffixes `-offline-cached`, `-offline`, `-loading`, `-error` and
 * `-forbidden`, then loads its data again.
 */
export async function captureDataStates(page, name) {
  await setOnline(page, false);
  await captureState(page, `${name}-offline-cached`);
  await resetScreenData(page);
  await captureState(page, `${name}-offline`);
  for (const [stateName, handler] of Object.entries(ROUTE_HANDLERS)) {
    await page.route(API_URL_PATTERN, handler);
    await setOnline(page, true);
    await resetScreenData(page);
    await captureState(page, `${name}-${stateName}`);
  }
  await page.unroute(API_URL_PATTERN);
  await resetScreenData(page);
  await waitUntilLoaded(page);
}

/** Opens each of `screens`, a `{name, route, params}`, and captures it loaded and in every data state. */
export async function captureScreens(page, screens) {
  for (const { name, route, params } of screens) {
    await openRoute(page, route, params);
    await captureScreen(page, name);
    await captureDataStates(page, name);
    if (route !== "Tabs") await getButton(page, "Back").click();
  }
}
