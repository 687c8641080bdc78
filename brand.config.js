// What distinguishes a store's own app from the general Awning app. docs/website.md describes each variable.
const REQUIRED_BRAND_VARIABLES = ["AWNING_APP_NAME", "AWNING_APP_ICON", "AWNING_BUNDLE_ID", "AWNING_APP_SCHEME"];
const SCHEME_PATTERN = /^[a-z][a-z0-9]*$/;

function listLinkPaths(storeSlug) {
  if (!storeSlug) return [{ pathPrefix: "/s/" }, { pathPrefix: "/invite/" }];
  // The prefix `/s/{slug}` alone would also match every longer slug.
  return [{ path: `/s/${storeSlug}` }, { pathPrefix: `/s/${storeSlug}/` }];
}

function readBrand(env) {
  const storeSlug = env.AWNING_STORE_SLUG?.toLowerCase() || undefined;
  const scheme = env.AWNING_APP_SCHEME || "awning";
  const missingVariables = REQUIRED_BRAND_VARIABLES.filter((name) => !env[name]);
  if (storeSlug && missingVariables.length > 0) {
    throw new Error(`AWNING_STORE_SLUG=${storeSlug} also requires ${missingVariables.join(", ")}`);
  }
  if (!SCHEME_PATTERN.test(scheme)) throw new Error(`AWNING_APP_SCHEME=${scheme} does not match ${SCHEME_PATTERN}`);

  const serverHost = env.AWNING_SERVER_URL?.startsWith("https:") ? new URL(env.AWNING_SERVER_URL).hostname : undefined;
  return {
    storeSlug,
    scheme,
    name: env.AWNING_APP_NAME || "Awning",
    bundleId: env.AWNING_BUNDLE_ID || "app.awning",
    color: env.AWNING_APP_COLOR || "#7B00CC",
    iconPath: env.AWNING_APP_ICON || "./assets/icon.png",
    markPath: env.AWNING_APP_MARK || env.AWNING_APP_ICON || "./assets/mark.png",
    linkDomain: env.AWNING_LINK_DOMAIN || serverHost,
    linkPaths: listLinkPaths(storeSlug),
  };
}

module.exports = { readBrand };
