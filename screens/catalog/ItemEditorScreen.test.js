import { fireEvent, screen } from "@testing-library/react-native";

import ItemEditorScreen from "./ItemEditorScreen";
import { queryClient } from "../../api/queryClient";
import { buildPage, buildStore } from "../../test/builders";
import { buildCatalogResponses, buildItem } from "../../test/catalogBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse, waitForRequestBody } from "../../test/stubApi";

/** Returns the stub of both saving operations. It never answers, so the screen stays open. */
function renderEditor({ responses, ...options } = {}) {
  const saveItem = jest.fn(() => new Promise(() => {}));
  renderScreen(ItemEditorScreen, {
    responses: { ...buildCatalogResponses(), createItem: saveItem, updateItem: saveItem, ...responses },
    ...options,
  });
  return saveItem;
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

it("creates an item with its stock in one request", async () => {
  const saveItem = renderEditor();
  await fillField("Name", "Bread");
  await fillField("Price", "2,50");
  await fillField("Stock at Islington", "4");

  await pressButton("Save item");

  expect(await waitForRequestBody(saveItem)).toMatchObject({
    priceMinor: 250,
    stock: [{ outletId: "outlet-1", qty: 4 }],
  });
});

it("sends only the edited fields of an existing item", async () => {
  const saveItem = renderEditor({ params: { itemId: "item-1" } });
  await fillField("Price", "3");

  await pressButton("Save changes");

  expect(await waitForRequestBody(saveItem)).toEqual({ priceMinor: 300, stock: [] });
});

it("validates the fields after a fetched item replaces the cached one", async () => {
  queryClient.setQueryData(["getItem", { storeId: "store-1", id: "item-1" }], buildItem({ priceMinor: 100 }));
  renderEditor({ params: { itemId: "item-1" }, responses: { getItem: buildItem({ priceMinor: 250 }) } });
  fireEvent.changeText(await screen.findByDisplayValue("2.50"), "");

  await pressButton("Save changes");

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

it("saves a name in another language", async () => {
  const saveItem = renderEditor({ params: { itemId: "item-1" }, store: buildStore({ langs: ["en", "hi"] }) });
  await pressButton(/Other languages/);
  await fillField("Name in Hindi", "एवोकाडो");
  await pressButton("Done");

  await pressButton("Save changes");

  expect((await waitForRequestBody(saveItem)).names).toEqual({ en: "Avocados", hi: "एवोकाडो" });
});

it("saves a required option group", async () => {
  const saveItem = renderEditor({ params: { itemId: "item-1" } });
  await pressButton(/Options/);
  await pressButton("Add option group");
  await fillField("Group name", "Size");
  await fillField("Choice 1", "Large");
  await fillField("Extra price", "0.50");
  await pressButton("Increase: Choose at least");
  await pressButton("Done");

  await pressButton("Save changes");

  expect((await waitForRequestBody(saveItem)).optionGroups).toEqual([
    {
      names: { en: "Size" },
      minSelections: 1,
      maxSelections: 1,
      options: [{ names: { en: "Large" }, priceMinor: 50 }],
    },
  ]);
});

it("shows a taken SKU beside its field", async () => {
  renderEditor({ params: { itemId: "item-1" }, responses: { updateItem: buildErrorResponse(409, "sku_taken") } });
  await fillField("SKU", "A1");

  await pressButton("Save changes");

  expect(await screen.findByText("Another item has this SKU.")).toBeOnTheScreen();
});

it("asks a service for a duration instead of stock", async () => {
  renderEditor({ store: buildStore({ kind: "service", fulfillmentType: "visit" }) });

  expect(await screen.findByLabelText("Duration")).toBeOnTheScreen();
  expect(screen.queryByText("Track stock")).toBeNull();
});

it("requires a marketplace admin to choose the vendor", async () => {
  const listOutlets = buildPage(["Forno", "Saffron"].map((name) => ({ id: name, name, active: true })));
  renderEditor({ store: buildStore({ mode: "multi" }), responses: { listOutlets } });
  await fillField("Name", "Naan");
  await fillField("Price", "3");

  await pressButton("Save item");

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});
