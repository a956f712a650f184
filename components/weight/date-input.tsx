import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { formatDate, fromDateKey, toDateKey } from "@/lib/dates";

import { Button } from "../button";
import type { DateInputProps } from "./date-input-props";

export const DateInput = ({
  label,
  date,
  latest,
  onChange,
}: DateInputProps): ReactElement => {
  const { colors } = useTheme();
  const picker = {
    mode: "date" as const,
    value: fromDateKey(date),
    maximumDate: fromDateKey(latest),
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange(toDateKey(picked)),
  };

  if (Platform.OS === "ios")
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );

  const shown = formatDate(date, "weekday");
  return (
    <Button
      compact
      look="soft"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
};
