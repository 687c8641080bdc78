import { staffStrings } from "./staff";
import customerStrings from "../server/awning/locales/en.json";
import { listSourceFiles, readSource } from "../test/navigators";

const SOURCE_DIRECTORIES = ["api", "components", "hooks", "navigation", "screens", "utils"];
const DOTTED_LITERAL_PATTERN = /(\bt\(\s*)?"((\w+)\.[\w.]+)"/g;
// Event types, toast ids and form field names are dotted too.
const OTHER_NAME_PATTERN = /(useLiveEvent\(\s*|name=|name: |id: )"[\w.]+"/g;

function listKeys(strings, prefix = "") {
  return Object.entries(strings).flatMap(([name, value]) => [
    prefix + name.replace(/_other$/, ""),
    ...(typeof value === "string" ? [] : listKeys(value, `${prefix}${name}.`)),
  ]);
}

/** Returns each literal that is passed to `t`, or starts with the name of a section. */
function listUsedKeys(source) {
  return [...source.replace(OTHER_NAME_PATTERN, "").matchAll(DOTTED_LITERAL_PATTERN)]
    .filter(([, call, , section]) => call || section in customerStrings || section in staffStrings)
    .map(([, , key]) => key);
}

const sources = SOURCE_DIRECTORIES.flatMap(listSourceFiles).map(readSource);

it("has a string for every key in the source", () => {
  const keys = new Set([...listKeys(customerStrings), ...listKeys(staffStrings)]);

  const usedKeys = sources.flatMap(listUsedKeys);

  expect(usedKeys).toContain("checkout.placeOrder");
  expect(usedKeys.filter((key) => !keys.has(key))).toEqual([]);
});

it("has a customer string for every key in a file that uses only the customer namespace", () => {
  const keys = new Set(listKeys(customerStrings));
  const customerSources = sources.filter(
    (source) => source.includes("useTranslation()") && !source.includes('"staff"'),
  );

  expect(customerSources.flatMap(listUsedKeys).filter((key) => !keys.has(key))).toEqual([]);
});
