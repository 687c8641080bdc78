import { fireEvent, screen } from "@testing-library/react-native";

import CatalogScreen from "./CatalogScreen";
import { buildMembership, buildPage } from "../../test/builders";
import { buildCatalogResponses, buildItem } from "../../test/catalogBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse, waitForRequestBody } from "../../test/stubApi";

async function saveQuantity(text) {
  fireEvent.press(await screen.findByRole("button", { name: /Edit stock of Avocados/ }));
  fireEvent.changeText(await screen.findByLabelText("Stock at Islington"), text);
  fireEvent.press(screen.getByRole("button", { name: "Save stock" }));
}

it("sends the displayed quantity with a stock edit", async () => {
  const updateStock = jest.fn();
  renderScreen(CatalogScreen, { responses: { ...buildCatalogResponses(), updateStock } });

  await saveQuantity("50");

  expect(await waitForRequestBody(updateStock)).toMatchObject({ qty: 50, expectedQty: 38 });
});

it("saves the typed quantity on a second press after a conflict", async () => {
  const conflict = buildErrorResponse(409, "stock_changed", { outletId: "outlet-1", currentQty: 36 });
  const updateStock = jest.fn().mockReturnValueOnce(conflict);
  renderScreen(CatalogScreen, { responses: { ...buildCatalogResponses(), updateStock } });
  await saveQuantity("50");
  await screen.findByText(/Stock changed to 36/);
  updateStock.mockClear();

  fireEvent.press(screen.getByRole("button", { name: "Save stock" }));

  expect(await waitForRequestBody(updateStock)).toMatchObject({ qty: 50, expectedQty: 36 });
});

it("marks an untracked item sold out with one press", async () => {
  const updateStock = jest.fn();
  const responses = buildCatalogResponses(buildItem({ trackStock: false }));
  renderScreen(CatalogScreen, { responses: { ...responses, updateStock } });

  fireEvent.press(await screen.findByRole("switch", { name: "Avocados is available" }));

  expect(await waitForRequestBody(updateStock)).toMatchObject({ markedSoldOut: true });
});

it("opens only the stock of an item for a manager without manage_catalog", async () => {
  const membership = buildMembership({ role: "manager", outletId: "outlet-1", permissions: ["manage_stock"] });
  renderScreen(CatalogScreen, { responses: buildCatalogResponses(), membership });
  await screen.findByText("38 in stock");

  fireEvent.press(screen.getByText("Avocados"));

  expect(await screen.findByRole("button", { name: "Save stock" })).toBeOnTheScreen();
});

it("offers an import when the catalog is empty", async () => {
  renderScreen(CatalogScreen, { responses: { ...buildCatalogResponses(), listItems: buildPage([]) } });

  expect(await screen.findByRole("button", { name: "Import from a file" })).toBeOnTheScreen();
});
