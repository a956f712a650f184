import type { ReactElement } from "react";

import type { Unit } from "@/contract/records";
import { selectOnFocus } from "@/lib/select-on-focus";
import type { WeightInput } from "@/lib/typed-input";

import { Field, type FieldProps } from "./field";
import { Text } from "./text";

type WeightFieldProps = Omit<FieldProps, "value" | "onChange"> & {
  unit: Unit;
  value: WeightInput;
  onChange: (value: WeightInput) => void;
};

export const WeightField = ({
  unit,
  value,
  onChange,
  ...props
}: WeightFieldProps): ReactElement => (
  <Field
    inputMode="decimal"
    {...selectOnFocus(value.text)}
    value={value.text}
    onChangeText={(text) => onChange({ text })}
    trailing={
      <Text variant="label" tone="muted" maxScale={1.15}>
        {unit}
      </Text>
    }
    {...props}
  />
);
