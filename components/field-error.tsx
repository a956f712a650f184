import { type ReactElement, useEffect } from "react";

import { announce } from "@/lib/announce";

import { Text } from "./text";

type FieldErrorProps = { message: string | undefined };

export const FieldError = ({
  message,
}: FieldErrorProps): ReactElement | null => {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  return message ? (
    <Text
      variant="label"
      tone="danger"
      role="alert"
      aria-live="polite"
      maxScale={1.5}
    >
      {message}
    </Text>
  ) : null;
};
