import {
  addImportedComponents,
  listOpenedRouteNames,
  listRegisteredRouteNames,
  listScreenFiles,
  listSourceFiles,
  NAVIGATOR_NAMES,
} from "../test/navigators";

it.each(NAVIGATOR_NAMES)("the %s navigator registers every route that its screens open", (navigatorName) => {
  const registeredNames = listRegisteredRouteNames(navigatorName);

  const openedNames = listOpenedRouteNames(addImportedComponents(listScreenFiles(navigatorName)));

  expect(openedNames).not.toEqual([]);
  expect(openedNames.filter((name) => !registeredNames.includes(name))).toEqual([]);
});

it("the storefront navigator registers every route that links and hooks open", () => {
  const registeredNames = listRegisteredRouteNames("storefront");

  const openedNames = listOpenedRouteNames(["api", "hooks", "utils"].flatMap(listSourceFiles));

  expect(openedNames).not.toEqual([]);
  expect(openedNames.filter((name) => !registeredNames.includes(name))).toEqual([]);
});
