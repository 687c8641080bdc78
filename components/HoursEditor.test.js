import { fireEvent, screen } from "@testing-library/react-native";

import { listOpenRanges } from "./hours/DayTimeline";
import HoursEditor from "./HoursEditor";
import { renderScreen } from "../test/renderScreen";

const MONDAY_PERIOD = { weekday: 0, opensAt: "10:00", closesAt: "16:00" };

function renderEditor() {
  const onChange = jest.fn();
  renderScreen(() => <HoursEditor hours={[MONDAY_PERIOD]} onChange={onChange} />);
  return onChange;
}

it("opens a closed day with the default hours", async () => {
  const onChange = renderEditor();

  fireEvent.press(await screen.findByRole("button", { name: /^Tuesday/ }));
  fireEvent.press(screen.getByRole("switch", { name: "Open on Tuesday" }));

  expect(onChange).toHaveBeenCalledWith([MONDAY_PERIOD, { weekday: 1, opensAt: "09:00", closesAt: "18:00" }]);
});

it("copies a day's hours to every weekday", async () => {
  const onChange = renderEditor();

  fireEvent.press(await screen.findByRole("button", { name: /^Monday/ }));
  fireEvent.press(screen.getByRole("button", { name: "Copy to all days" }));

  expect(onChange).toHaveBeenCalledWith([0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...MONDAY_PERIOD, weekday })));
});

it.each([
  ["Sunday", 6, [[75, 100]]],
  ["Monday", 0, [[0, 25]]],
  ["Tuesday", 1, []],
])("draws the part of a Sunday night period that falls on %s", (dayName, weekday, expectedRanges) => {
  const hours = [{ weekday: 6, opensAt: "18:00", closesAt: "06:00" }];

  expect(listOpenRanges(hours, weekday)).toEqual(expectedRanges);
});
