// Fails if a production bundle, exported with source maps to the given directory, contains a module from dev/.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

for (const platform of ["ios", "android"]) {
  const bundleDirectory = path.join(process.argv[2], "_expo/static/js", platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources);
  const appSources = sources.filter((source) => !source.includes("node_modules/"));
  const devSources = appSources.filter((source) => /(^|\/)dev\//.test(source));

  if (!appSources.some((source) => source.endsWith("App.js"))) throw new Error(`${platform} source map lacks App.js`);
  if (devSources.length > 0) throw new Error(`${platform} bundle contains ${devSources.join(", ")}`);
  console.log(`${platform}: ${appSources.length} app modules, none from dev/`);
}
