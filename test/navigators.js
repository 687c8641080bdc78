// Reads from the source which screens each navigator registers, and which routes those screens open.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const SOURCE_FILES_BY_NAVIGATOR = {
  agent: ["navigation/AgentNavigator.js"],
  merchant: ["navigation/MerchantNavigator.js"],
  root: ["navigation/RootNavigator.js"],
  storefront: ["navigation/StorefrontNavigator.js", "navigation/StorefrontTabs.js"],
};
const REGISTRATION_PATTERN = /\b([A-Z]\w+): \w+(?:Screen|Tabs)\b|\bname: "(\w+)"/g;
const NAVIGATION_PATTERN =
  /(?:(?:navigate|openScreen|popTo|push|replace)\(\s*|name: |screen: |routeName=)"([A-Z]\w+)"/g;

export const NAVIGATOR_NAMES = Object.keys(SOURCE_FILES_BY_NAVIGATOR);

export const readSource = (file) => readFileSync(path.join(ROOT_DIRECTORY, file), "utf8");
const listCaptures = (source, pattern) => [...source.matchAll(pattern)].map(([, ...groups]) => groups.find(Boolean));

export function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .map((file) => path.join(directory, file));
}

const VIEW_FILES = ["components", "navigation", "screens"].flatMap(listSourceFiles);

/** Returns the navigator's source, with each `...areaScreens` replaced by its definition in a routes.js file. */
function readRegistrations(navigatorName) {
  const routesSource = VIEW_FILES.filter((file) => file.endsWith("routes.js"))
    .map(readSource)
    .join("");
  return SOURCE_FILES_BY_NAVIGATOR[navigatorName]
    .map(readSource)
    .join("")
    .replace(/\.\.\.(\w+Screens)\b/g, (_, groupName) => routesSource.match(`const ${groupName} = [^;]+`)[0]);
}

export function listRegisteredRouteNames(navigatorName) {
  return [...new Set(listCaptures(readRegistrations(navigatorName), REGISTRATION_PATTERN))];
}

export function listScreenFiles(navigatorName) {
  const screenNames = listCaptures(readRegistrations(navigatorName), /\b(\w+Screen)\b/g);
  return VIEW_FILES.filter((file) => screenNames.includes(path.basename(file, ".js")));
}

/** Returns `files` and the components that they import, directly or not. */
export function addImportedComponents(files) {
  const foundFiles = new Set(files);
  for (const file of foundFiles) {
    listCaptures(readSource(file), /from "(\.[^"]+)"/g)
      .map((importPath) => `${path.join(path.dirname(file), importPath)}.js`)
      .filter((importedFile) => VIEW_FILES.includes(importedFile))
      .forEach((importedFile) => foundFiles.add(importedFile));
  }
  return [...foundFiles];
}

export function listOpenedRouteNames(files) {
  return [...new Set(files.flatMap((file) => listCaptures(readSource(file), NAVIGATION_PATTERN)))];
}
