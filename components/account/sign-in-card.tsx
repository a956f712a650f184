import { type ReactElement, useRef, useState } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, type TextInput } from "react-native";

import { TEXT } from "@/constants/texts";
import { useSignInForm } from "@/hooks/use-sign-in-form";

import { Button } from "../button";
import { Card } from "../card";
import { FieldError } from "../field-error";
import { Text } from "../text";
import { CredentialField } from "./credential-field";

export const SignInCard = (): ReactElement => {
  const { form, busyWith, notice, submit } = useSignInForm();
  const { errors } = useFormState({ control: form.control });
  const passwordInput = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);

  return (
    <Card style={styles.card}>
      <CredentialField
        form={form}
        name="email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <CredentialField
        ref={passwordInput}
        form={form}
        name="password"
        autoComplete="current-password"
        enterKeyHint="go"
        secureTextEntry={!revealed}
        trailing={
          <Button
            compact
            look="plain"
            label={revealed ? TEXT.account.conceal : TEXT.account.reveal}
            style={styles.reveal}
            onPress={() => setRevealed(!revealed)}
          />
        }
        onSubmitEditing={() => void submit("logIn")}
      />
      <FieldError message={errors.root?.message} />
      {notice !== undefined && (
        <Text variant="label" tone="accent" role="alert" aria-live="polite">
          {notice}
        </Text>
      )}
      <Button
        label={TEXT.account.signIn}
        busy={busyWith === "logIn"}
        onPress={() => void submit("logIn")}
      />
      <Button
        look="outline"
        label={TEXT.account.createAccount}
        busy={busyWith === "signUp"}
        onPress={() => void submit("signUp")}
      />
      <Button
        compact
        look="plain"
        label={TEXT.account.forgotPassword}
        busy={busyWith === "reset"}
        onPress={() => void submit("reset")}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  reveal: { marginRight: -10 },
});
