import { readBrand } from "./brand.config";

const BRANDED_ENV = {
  AWNING_STORE_SLUG: "fern",
  AWNING_APP_NAME: "Fern",
  AWNING_APP_ICON: "./fern.png",
  AWNING_BUNDLE_ID: "com.example.fern",
  AWNING_APP_SCHEME: "fern",
};

it("claims only its own store's links in a branded app", () => {
  expect(readBrand(BRANDED_ENV).linkPaths).toEqual([{ path: "/s/fern" }, { pathPrefix: "/s/fern/" }]);
});

it("takes the link domain from an HTTPS server address", () => {
  expect(readBrand({ AWNING_SERVER_URL: "https://shop.example.com/" }).linkDomain).toBe("shop.example.com");
});

it("names the variable that a branded build lacks", () => {
  expect(() => readBrand({ ...BRANDED_ENV, AWNING_BUNDLE_ID: "" })).toThrow("also requires AWNING_BUNDLE_ID");
});

it("refuses a scheme that the server would refuse", () => {
  expect(() => readBrand({ ...BRANDED_ENV, AWNING_APP_SCHEME: "Fern Fig" })).toThrow("AWNING_APP_SCHEME=Fern Fig");
});
