import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import CatalogImportScreen from "./CatalogImportScreen";
import definition from "../../api/openapi.json";
import { staffStrings } from "../../locales/staff";
import { buildCatalogResponses } from "../../test/catalogBuilders";
import { renderScreen } from "../../test/renderScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const RESULT = {
  format: "awning",
  createdCount: 1,
  updatedCount: 1,
  skippedCount: 1,
  warningCount: 0,
  errors: [{ row: 4, column: "Price", code: "invalid_number", value: "free" }],
  warnings: [],
  sampleItems: [{ row: 2, name: "Bread", priceMinor: 100, created: true }],
  ignoredColumns: [],
};

async function chooseFile(size = 100) {
  const importItems = jest.fn(() => RESULT);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a.csv", name: "a.csv", size }] });
  renderScreen(CatalogImportScreen, {
    responses: { ...buildCatalogResponses(), importItems },
    adapters: { files: { buildUploadForm: async (file) => file } },
  });
  fireEvent.press(await screen.findByRole("button", { name: "Choose a CSV file" }));
  return importItems;
}

it("previews errors by row and column with a dry run", async () => {
  const importItems = await chooseFile();

  expect(await screen.findByText("Row 4 · Price")).toBeOnTheScreen();
  expect(importItems.mock.calls.map(([{ params }]) => params.dryRun)).toEqual([true]);
});

it("replaces existing stock when asked", async () => {
  const importItems = await chooseFile();
  fireEvent.press(await screen.findByRole("switch", { name: /Replace existing stock/ }));

  fireEvent.press(screen.getByRole("button", { name: "Import 2 items" }));

  await screen.findByText("1 added and 1 updated.");
  expect(importItems.mock.lastCall[0].params).toMatchObject({ dryRun: false, updateStock: true });
});

it("refuses a file above 10 MB without uploading it", async () => {
  const importItems = await chooseFile(11 * 2 ** 20);

  expect(await screen.findByText("That file is too large. The limit is 10 MB.")).toBeOnTheScreen();
  expect(importItems).not.toHaveBeenCalled();
});

it("has a message for every problem code", () => {
  const codes = definition.components.schemas.ProblemCode.enum;

  expect(Object.keys(staffStrings.catalogImport.problems)).toEqual(expect.arrayContaining(codes));
});
