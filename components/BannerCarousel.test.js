import { screen } from "@testing-library/react-native";

import BannerCarousel from "./BannerCarousel";
import { buildPage, buildStore } from "../test/builders";
import { renderScreen } from "../test/renderScreen";

const BANNER = {
  id: "banner-1",
  title: "New",
  imageUrl: "/uploads/a.webp",
  theme: "sky",
  linkItemId: "item-1",
  linkItemName: "Haircut",
};

function renderCarousel(banners, store) {
  renderScreen(BannerCarousel, { store, membership: null, responses: { listStorefrontBanners: buildPage(banners) } });
}

it("names a picture-only banner after its linked item", async () => {
  renderCarousel([{ ...BANNER, title: "" }]);

  expect(await screen.findByRole("button", { name: "Haircut" })).toBeOnTheScreen();
});

it("uses booking wording in a store that makes visits", async () => {
  renderCarousel([BANNER], buildStore({ fulfillmentType: "visit" }));

  expect(await screen.findByText("Book now")).toBeOnTheScreen();
});
