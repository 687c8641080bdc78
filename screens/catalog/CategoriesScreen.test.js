import { fireEvent, screen } from "@testing-library/react-native";

import CategoriesScreen from "./CategoriesScreen";
import { buildPage } from "../../test/builders";
import { buildCategory } from "../../test/catalogBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const listCategories = buildPage([buildCategory({ id: "fruit" }), buildCategory({ id: "dairy", name: "Dairy" })]);

it("moves a category up", async () => {
  const reorderCategories = jest.fn();
  renderScreen(CategoriesScreen, { responses: { listCategories, reorderCategories } });

  fireEvent.press(await screen.findByRole("button", { name: "Move Dairy up" }));

  expect(await waitForRequestBody(reorderCategories)).toEqual({ categoryIds: ["dairy", "fruit"] });
});

it("explains that deleting a category keeps its items", async () => {
  renderScreen(CategoriesScreen, { responses: { listCategories } });
  fireEvent.press(await screen.findByText("Fruit"));

  fireEvent.press(await screen.findByRole("button", { name: "Delete category" }));

  expect(await screen.findByText("Its item stays in your catalog, without a category.")).toBeOnTheScreen();
});
