import { fireEvent, screen } from "@testing-library/react-native";

import BannerEditorScreen from "./BannerEditorScreen";
import { buildPage } from "../../test/builders";
import { buildBanner } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

function renderEditor() {
  renderScreen(BannerEditorScreen, {
    params: { bannerId: "banner-1" },
    responses: { listBanners: buildPage([buildBanner()]) },
  });
}

it("previews the headline as it is typed", async () => {
  renderEditor();

  fireEvent.changeText(await screen.findByLabelText("Headline"), "Plum week");

  expect(await screen.findByText("Plum week")).toBeOnTheScreen();
});

it("requires a headline when there is no picture", async () => {
  renderEditor();

  fireEvent.changeText(await screen.findByLabelText("Headline"), "");
  fireEvent.press(screen.getByRole("button", { name: "Save banner" }));

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});
