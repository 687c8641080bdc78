import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import FormItemField from "./FormItemField";
import { buildCatalogResponses } from "../../test/catalogBuilders";
import { renderScreen } from "../../test/renderScreen";

function FieldScreen({ route }) {
  const { control } = useForm({ defaultValues: route.params });
  return <FormItemField control={control} name="itemId" label="Item" />;
}

it("shows the name of a saved item", async () => {
  renderScreen(FieldScreen, { params: { itemId: "item-1" }, responses: buildCatalogResponses() });

  expect(await screen.findByRole("button", { name: "Item: Avocados" })).toBeOnTheScreen();
});

it("takes the item that is picked", async () => {
  renderScreen(FieldScreen, { params: { itemId: null }, responses: buildCatalogResponses() });
  fireEvent.press(await screen.findByRole("button", { name: "Item: Choose an item" }));

  fireEvent.press(await screen.findByText("Avocados"));

  expect(await screen.findByRole("button", { name: "Item: Avocados" })).toBeOnTheScreen();
});
