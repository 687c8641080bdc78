import { fireEvent, screen } from "@testing-library/react-native";

import SearchScreen from "./SearchScreen";
import { buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildShopItem } from "../../test/storefrontBuilders";

it.each([
  [" avo ", "Avocados"],
  ["kiwi", "No results"],
])("answers the search %p with %p", async (typedText, expectedText) => {
  const listStorefrontItems = ({ params }) => buildPage(params.q === "avo" ? [buildShopItem()] : []);
  renderStorefrontScreen(SearchScreen, { responses: { listStorefrontItems } });

  fireEvent.changeText(screen.getByLabelText("Search Corner Shop"), typedText);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
