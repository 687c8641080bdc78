import Constants from "expo-constants";

/**
 * `loadCrashlytics` resolves to the Crashlytics module. If it rejects, or if sending fails, reports are dropped.
 * Getting the Crashlytics instance also installs its handler for uncaught errors, so that happens at once.
 */
export function createCrashReporter(loadCrashlytics) {
  const dropReport = () => {};
  const recorderPromise = loadCrashlytics()
    .then(({ getCrashlytics, recordError }) => {
      const crashlytics = getCrashlytics();
      return (error) => recordError(crashlytics, error);
    })
    .catch(() => dropReport);

  return { recordError: (error) => recorderPromise.then((sendReport) => sendReport(error)).catch(dropReport) };
}

export const crashReporter = createCrashReporter(async () => {
  // The import throws in a build that does not link Firebase.
  if (!Constants.expoConfig.extra.hasCrashlytics) throw new Error("this build has hasCrashlytics=false");
  return import("@react-native-firebase/crashlytics");
});
