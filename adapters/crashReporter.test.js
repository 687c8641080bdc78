import { createCrashReporter } from "./crashReporter";

const error = new Error("render failed");

it("passes an error to Crashlytics", async () => {
  const recordError = jest.fn();
  const reporter = createCrashReporter(async () => ({ getCrashlytics: () => "instance", recordError }));

  await reporter.recordError(error);

  expect(recordError).toHaveBeenCalledWith("instance", error);
});

it("drops the report when Crashlytics is absent", async () => {
  const reporter = createCrashReporter(() => Promise.reject(new Error("module is not linked")));

  await expect(reporter.recordError(error)).resolves.toBeUndefined();
});

it("drops the report when Crashlytics is unreachable", async () => {
  const recordError = () => Promise.reject(new Error("network is unreachable"));
  const reporter = createCrashReporter(async () => ({ getCrashlytics: () => "instance", recordError }));

  await expect(reporter.recordError(error)).resolves.toBeUndefined();
});
