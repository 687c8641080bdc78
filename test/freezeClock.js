/** Fixes `Date.now()` for the rest of the test file, so that a displayed duration cannot change during a slow run. */
export function freezeClock() {
  jest.spyOn(Date, "now").mockReturnValue(Date.now());
}
