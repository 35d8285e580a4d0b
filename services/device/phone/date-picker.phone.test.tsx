import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PhoneDatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that reach the native picker. */
async function openPicker(onChange = jest.fn()) {
  await render(<PhoneDatePicker label="Date" value="2027-03-04" accentColor="black" onChange={onChange} />);
  if (Platform.OS === "ios") {
    return DateTimePicker.mock.calls[0][0];
  }
  await fireEvent.press(screen.getByRole("button", { name: "Date: 4 March 2027" }));
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

test("opens on local midnight of the given date", async () => {
  expect((await openPicker()).value).toEqual(new Date(2027, 2, 4));
});

test.each([0, 23])("reports the local calendar date of an instant at hour %d", async (hour) => {
  const onChange = jest.fn();
  (await openPicker(onChange)).onValueChange({}, new Date(2027, 10, 1, hour, 30));
  expect(onChange).toHaveBeenCalledWith("2027-11-01");
});
