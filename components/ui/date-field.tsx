import type { ReactElement } from "react";
import { View } from "react-native";
import { useDevices } from "@/hooks/use-app-services";
import { useColorToken } from "@/hooks/use-color-token";
import type { DatePickerProps } from "@/services/device/date-picker";
import { AppText } from "./app-text";
import { Card } from "./card";
import { FieldError } from "./text-field";

interface DateFieldProps extends Omit<DatePickerProps, "accentColor"> {
  error?: string;
}

export function DateField({ error, ...props }: DateFieldProps): ReactElement {
  const { DatePicker } = useDevices();
  return (
    <View className="gap-1.5">
      <Card className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-1.5">
        <AppText aria-hidden variant="headline">
          {props.label}
        </AppText>
        <DatePicker accentColor={useColorToken("accent")} {...props} />
      </Card>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
