import { openURL } from "expo-linking";

import { openDirections } from "./directions";
import { buildContact } from "../test/deliveryBuilders";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

it("navigates to the pin of an exact address", () => {
  openDirections(buildContact({ lat: 51.55, lon: -0.1 }));

  expect(openURL).toHaveBeenCalledWith("https://maps.apple.com/?daddr=51.55%2C-0.1");
});

it("navigates to the text of an approximate address", () => {
  openDirections(buildContact({ address: "Flat #3, B&B Lane", approximate: true }));

  expect(openURL).toHaveBeenCalledWith("https://maps.apple.com/?daddr=Flat%20%233%2C%20B%26B%20Lane");
});
