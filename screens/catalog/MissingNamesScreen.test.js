import { fireEvent, screen } from "@testing-library/react-native";

import MissingNamesScreen from "./MissingNamesScreen";
import { buildStore } from "../../test/builders";
import { buildCatalogResponses, buildItem } from "../../test/catalogBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

it.each([
  ["Avocados", "updateItem"],
  ["Fruit", "renameCategory"],
])("adds a name to those that %s has", async (name, operationId) => {
  const saveNames = jest.fn(() => buildItem());
  renderScreen(MissingNamesScreen, {
    params: { lang: "hi" },
    store: buildStore({ langs: ["en", "hi"] }),
    responses: { ...buildCatalogResponses(), [operationId]: saveNames },
  });
  fireEvent.press(await screen.findByText(name));
  fireEvent.changeText(await screen.findByLabelText("Name in Hindi"), "फल");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await waitForRequestBody(saveNames)).toEqual({ names: { en: name, hi: "फल" } });
});
