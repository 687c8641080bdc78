import { fireEvent, screen } from "@testing-library/react-native";

import CategoryScreen from "./CategoryScreen";
import { buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildShopItem } from "../../test/storefrontBuilders";

it("lists the items of the selected category", async () => {
  const itemNames = { fruit: "Avocados", bakery: "Bagels" };
  renderStorefrontScreen(CategoryScreen, {
    params: { categoryId: "fruit" },
    responses: {
      listStorefrontCategories: buildPage([
        { id: "fruit", name: "Fruit" },
        { id: "bakery", name: "Bakery" },
      ]),
      listStorefrontItems: ({ params }) => buildPage([buildShopItem({ name: itemNames[params.categoryId] })]),
    },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Bakery" }));

  expect(await screen.findByText("Bagels")).toBeOnTheScreen();
});
