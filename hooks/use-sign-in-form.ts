import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { TEXT } from "@/constants/texts";
import { type Credentials, emailSchema } from "@/contract/accounts";
import { characterCount, PASSWORD_LENGTH } from "@/contract/limits";
import { failureMessage } from "@/lib/api/failure-message";

import {
  requestPasswordReset,
  signIn,
  useSessionStore,
} from "./use-session-store";

type Action = "logIn" | "signUp" | "reset";

type SignInForm = {
  form: UseFormReturn<Credentials>;
  busyWith: Action | undefined;
  notice: string | undefined;
  submit(action: Action): Promise<void>;
};

const passwordError = (
  password: string,
  action: Action,
): string | undefined => {
  const length = characterCount(password);
  if (action === "reset") return undefined;
  if (length > PASSWORD_LENGTH.max) return TEXT.account.longPassword;
  if (action === "signUp" && length < PASSWORD_LENGTH.min)
    return TEXT.account.weakPassword;
  return length === 0 ? TEXT.account.noPassword : undefined;
};

/** Two fields, which each of the three actions submits under its own rules. */
export const useSignInForm = (): SignInForm => {
  const ending = useSessionStore((state) => state.ending);
  const form = useForm<Credentials>({
    defaultValues: { email: ending?.email ?? "", password: "" },
  });
  const [busyWith, setBusyWith] = useState<Action>();
  const [notice, setNotice] = useState(
    ending && TEXT.account.ended[ending.reason],
  );

  const submit = async (action: Action): Promise<void> => {
    if (busyWith) return;
    form.clearErrors();
    setNotice(undefined);

    const { email: typedEmail, password } = form.getValues();
    const email = emailSchema.safeParse(typedEmail).data;
    const message = passwordError(password, action);
    if (!email) form.setError("email", { message: TEXT.account.invalidEmail });
    if (message) form.setError("password", { message });
    if (!email || message) return;

    setBusyWith(action);
    try {
      if (action !== "reset") return await signIn(action, { email, password });
      await requestPasswordReset(email);
      setNotice(TEXT.account.resetSent(email));
    } catch (error) {
      form.setError("root", { message: failureMessage(error) });
    } finally {
      setBusyWith(undefined);
    }
  };

  return { form, busyWith, notice, submit };
};
