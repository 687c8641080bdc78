import { goBack } from "./flows";
import { captureScreen } from "./screenshots";

const API_URL_PATTERN = "**/api/v1/**";

const buildErrorHandler = (status, code) => (route) => route.fulfill({ status, json: { code, message: code } });

export const ERROR_HANDLERS = {
  error: buildErrorHandler(500, "unknown"),
  forbidden: buildErrorHandler(403, "forbidden"),
};

const resetScreenData = (page) => page.evaluate(() => window.preview.resetScreenData());
const setOnline = (page, isOnline) => page.evaluate((value) => window.preview.setOnline(value), isOnline);
const captureState = (page, name) => captureScreen(page, name, { includesLargeText: false });

async function waitUntilLoaded(page) {
  await page.waitForFunction(() => window.preview && !window.preview.isFetching());
}

/** Navigates without a page load. A tab is the route `Tabs` with the params `{screen: tabName}`. */
export async function openRoute(page, name, params) {
  await waitUntilLoaded(page);
  await page.evaluate((route) => window.preview.openRoute(route), { name, params });
  await waitUntilLoaded(page);
}

async function captureLoadingState(page, name) {
  const pendingRoutes = [];
  await page.route(API_URL_PATTERN, (route) => pendingRoutes.push(route));
  await setOnline(page, true);
  await captureState(page, name);
  // An unanswered request would time out, and its toast would cover a later picture.
  await Promise.all(pendingRoutes.map(ERROR_HANDLERS.error));
}

/**
 * Captures the open screen as `name` with the suffixes `-offline-cached`, `-offline`, `-loading`, `-error` and
 * `-forbidden`, then loads its data again.
 */
async function captureDataStates(page, name) {
  await setOnline(page, false);
  await captureState(page, `${name}-offline-cached`);
  await resetScreenData(page);
  await captureState(page, `${name}-offline`);
  await captureLoadingState(page, `${name}-loading`);
  for (const [stateName, handler] of Object.entries(ERROR_HANDLERS)) {
    await page.route(API_URL_PATTERN, handler);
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
    if (route !== "Tabs") await goBack(page);
  }
}
