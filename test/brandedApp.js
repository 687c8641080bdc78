import Constants from "expo-constants";

/** Makes each test of the calling file or `describe` block run as the own app of the store `storeSlug`. */
export function configureBrandedApp(storeSlug) {
  const { expoConfig } = Constants;
  beforeEach(() => {
    Constants.expoConfig = { extra: { storeSlug } };
  });
  afterEach(() => {
    Constants.expoConfig = expoConfig;
  });
}
