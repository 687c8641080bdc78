import { fireEvent, screen } from "@testing-library/react-native";

import SegmentEditorScreen from "./SegmentEditorScreen";
import { EMPTY_FILTERS } from "./useSegmentFilters";
import { buildPage } from "../../test/builders";
import { buildSegment } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

function renderEditor() {
  renderScreen(SegmentEditorScreen, {
    params: { segmentId: "segment-1" },
    responses: {
      listSegments: buildPage([buildSegment({ filters: { ...EMPTY_FILTERS, minOrderCount: 5 } })]),
      getCustomerSummary: ({ params }) => ({ customerCount: params.minSpendMinor === 5000 ? 12 : 60, optedInCount: 8 }),
    },
  });
}

it("recounts the customers when a filter changes", async () => {
  renderEditor();

  fireEvent.changeText(await screen.findByLabelText("Total spent: At least"), "50");

  expect(await screen.findByText("12 customers · 8 opted in")).toBeOnTheScreen();
});

it("refuses a maximum below the minimum", async () => {
  renderEditor();

  fireEvent.changeText(await screen.findByLabelText("Number of orders: At most"), "2");

  expect(await screen.findByText("Enter 5 or more.")).toBeOnTheScreen();
});

it("describes the unsaved filters in words", async () => {
  renderEditor();

  fireEvent.changeText(await screen.findByLabelText("Total spent: At least"), "50");

  expect(await screen.findByText("5+ orders · Spent £50.00 or more")).toBeOnTheScreen();
});
