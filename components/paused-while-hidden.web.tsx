import { useIsFocused } from "@react-navigation/native";
import { Activity, type ReactElement, type ReactNode } from "react";

/** In a browser a hidden screen's rows measure zero, and a list left running would mount them all. */
export const PausedWhileHidden = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
);
