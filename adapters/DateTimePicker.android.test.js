import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import DateTimePicker from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildPicker = (props) => (
  <DateTimePicker visible mode="date" value={new Date()} onSelect={jest.fn()} onClose={jest.fn()} {...props} />
);

it("keeps the open dialog when its parent renders again", () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it("passes the chosen date to the latest onSelect", () => {
  const onSelect = jest.fn();
  const chosenDate = new Date(2027, 0, 8);
  render(buildPicker());
  screen.rerender(buildPicker({ onSelect }));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosenDate);

  expect(onSelect).toHaveBeenCalledWith(chosenDate);
});
