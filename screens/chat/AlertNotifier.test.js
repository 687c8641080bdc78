import { act } from "@testing-library/react-native";
import { toast } from "sonner-native";

import AlertNotifier from "./AlertNotifier";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { buildAlert } from "../../test/chatBuilders";
import { renderScreen } from "../../test/renderScreen";

it("shows a toast with the reason of a new alert", async () => {
  renderScreen(AlertNotifier);
  const alert = buildAlert({ kind: "delivery_failed", params: { reason: "Nobody home" } });

  await act(async () => dispatchLiveEvent({ type: "alert.created", data: alert }));

  expect(toast.info).toHaveBeenCalledWith(
    "#1001 wasn’t delivered",
    expect.objectContaining({ description: "Nobody home" }),
  );
});
