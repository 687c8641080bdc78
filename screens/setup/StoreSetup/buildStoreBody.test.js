import { buildStoreBody, DEFAULT_SETUP_VALUES } from "./buildStoreBody";

const PLACE = { label: "Islington, Greater London", lat: 51.5, lon: -0.1, approximate: true };

it.each([
  { mode: "multi", vendorName: "Noodle Bar", expectedName: "Noodle Bar" },
  { mode: "multi", vendorName: "", expectedName: "Night Market" },
  { mode: "single", vendorName: "Noodle Bar", expectedName: undefined },
])("names the outlet $expectedName for mode=$mode and vendorName=$vendorName", ({ expectedName, ...values }) => {
  const body = buildStoreBody({ ...DEFAULT_SETUP_VALUES, name: "Night Market", place: PLACE, ...values });

  expect(body.outlet.name).toBe(expectedName);
});
