import Constants from "expo-constants";

/** Returns the slug of the one store that this build serves, or undefined in the general Awning app. */
export function getBrandedSlug() {
  return Constants.expoConfig?.extra?.storeSlug;
}

export function isStoreAccessible({ slug }) {
  return !getBrandedSlug() || slug === getBrandedSlug();
}
