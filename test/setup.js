import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { act, cleanupAsync, configure, screen } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

import { setServerUrl } from "../api/client";
import { queryClient } from "../api/queryClient";
import { applyVariant, DEFAULT_VARIANT } from "../locales/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("sonner-native", () => ({
  Toaster: () => null,
  toast: { success: jest.fn(), error: jest.fn(), info: jest.fn(), dismiss: jest.fn() },
}));
// FlashList 2.0.2's own Jest setup mocks an export that no longer exists.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
// FlashList reports its load time one frame after it renders, which is often after a test's last `act`.
jest.mock("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad", () => ({ useOnListLoad: () => {} }));

/** Returns the strings that are rendered outside `<Text>`, which a browser shows and a phone refuses. */
function listBareStrings(node) {
  if (typeof node === "string") return [node];
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  return node === null || node.type === "Text" ? [] : listBareStrings(node.children);
}

setUpTests();
// React Native provides these, but its Jest preset does not.
global.requestIdleCallback = jest.fn();
global.cancelIdleCallback = jest.fn();
// A first render transforms modules on demand, which can outlast the default of one second.
configure({ asyncUtilTimeout: 20_000 });
setServerUrl("http://server.test");

// Queries update their components from timers, outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));
// Garbage collection timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
  applyVariant(DEFAULT_VARIANT);
  onlineManager.setOnline(true);
});

afterEach(async () => {
  const tree = screen.isDetached ? null : screen.toJSON();
  // The library's own cleanup first yields to timers, which then update components outside `act`.
  await cleanupAsync();
  expect(listBareStrings(tree)).toEqual([]);
});
