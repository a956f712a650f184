import type { DateKey } from "@/lib/dates";

export type DateInputProps = {
  label: string;
  date: DateKey;
  latest: DateKey;
  onChange: (date: DateKey) => void;
};
