import { onlineManager } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";

import OfflineBanner from "./OfflineBanner";

it("names the day of data that was not fetched today", async () => {
  onlineManager.setOnline(false);

  render(<OfflineBanner query={{ dataUpdatedAt: Date.parse("2020-03-17T12:00:00Z") }} />);

  expect(await screen.findByText(/^Offline\..*Mar.*2020/)).toBeOnTheScreen();
});
