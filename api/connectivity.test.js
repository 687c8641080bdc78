import { refresh } from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { trackConnectivity } from "./connectivity";

const changeAppState = (status) => AppState.addEventListener.mock.lastCall[1](status);

beforeEach(() => trackConnectivity());

it.each([
  ["inactive", true],
  ["background", false],
])("the app state %s gives isFocused=%s", (status, expected) => {
  changeAppState(status);

  expect(focusManager.isFocused()).toBe(expected);
});

it("rechecks the connection when the app resumes", () => {
  changeAppState("active");

  expect(refresh).toHaveBeenCalledTimes(1);
});
