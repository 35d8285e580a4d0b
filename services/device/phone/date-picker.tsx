import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { Platform, Pressable, Text } from "react-native";
import type { DatePickerProps } from "../date-picker";

export function PhoneDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  // parseISO and format both use the local time zone, so the calendar date does not shift.
  const options = {
    mode: "date" as const,
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, "yyyy-MM-dd")),
  };
  if (Platform.OS === "ios") {
    return <DateTimePicker {...options} display="compact" accentColor={accentColor} accessibilityLabel={label} />;
  }
  const formattedDate = format(options.value, "d MMMM yyyy");
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formattedDate}`}
      className="min-h-11 justify-center active:opacity-60"
      onPress={() => DateTimePickerAndroid.open(options)}
    >
      <Text className="text-lg font-semibold" style={{ color: accentColor }}>
        {formattedDate}
      </Text>
    </Pressable>
  );
}
