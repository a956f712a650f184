import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

import { TEXT } from "@/constants/texts";
import type { Credentials } from "@/contract/accounts";

import { Field, type FieldProps } from "../field";
import { FieldError } from "../field-error";

type CredentialFieldProps = Omit<FieldProps, "label"> & {
  form: UseFormReturn<Credentials>;
  name: keyof Credentials;
};

export const CredentialField = ({
  form,
  name,
  ...props
}: CredentialFieldProps): ReactElement => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      <Field
        label={TEXT.account[name]}
        autoCapitalize="none"
        autoCorrect={false}
        value={field.value}
        invalid={fieldState.invalid}
        onChangeText={(text) => {
          field.onChange(text);
          form.clearErrors([name, "root"]);
        }}
        {...props}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
};
