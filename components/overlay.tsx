import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

export type OverlayProps = {
  title: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Covers the whole screen, holds the focus, and closes on Android's back button. */
export const Overlay = ({
  title,
  onClose,
  children,
}: OverlayProps): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
