import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import ReportsScreen from "./ReportsScreen";
import { buildPage } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

const REPORT = {
  totalMinor: 1120,
  previousTotalMinor: 1000,
  orderCount: 2,
  averageOrderMinor: 560,
  onTimePercent: 100,
  deliveryFeesMinor: 0,
  bucketUnit: "day",
  buckets: [{ start: "2027-01-08T00:00:00Z", amountMinor: 1120 }],
  regions: [],
  categories: [],
  topItems: [],
};

it("compares the total with the previous period", async () => {
  renderScreen(ReportsScreen, { responses: { getSalesReport: REPORT } });

  expect(await screen.findByText("+12%")).toBeOnTheScreen();
});

it("explains a period without sales", async () => {
  renderScreen(ReportsScreen, { responses: { getSalesReport: { ...REPORT, orderCount: 0 } } });

  expect(await screen.findByText("No sales in this period")).toBeOnTheScreen();
});

it("exports with the selected region", async () => {
  const shareDownload = jest.fn();
  const listOutlets = buildPage([
    { id: "outlet-1", name: "Camden", region: "North & East" },
    { id: "outlet-2", name: "Brixton", region: "South" },
  ]);
  renderScreen(ReportsScreen, {
    responses: { getSalesReport: REPORT, listOutlets },
    adapters: { files: { shareDownload } },
  });

  fireEvent.press(await screen.findByRole("button", { name: "All regions" }));
  fireEvent.press(await screen.findByRole("radio", { name: "North & East" }));
  fireEvent.press(screen.getByRole("button", { name: "Export" }));
  fireEvent.press(await screen.findByRole("button", { name: "By day" }));

  await waitFor(() =>
    expect(shareDownload.mock.calls[0][0].url).toMatch(/^http:\/\/server\.test\/.*region=North\+%26\+East/),
  );
});
