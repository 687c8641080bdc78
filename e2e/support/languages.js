import { readFileSync } from "node:fs";

export function loadStrings(language) {
  return JSON.parse(readFileSync(`server/awning/locales/${language}.json`, "utf8"));
}
