import type { ViewProps, ViewStyle } from "react-native";

// Dragging needs these only in a browser.
export const DRAG_HANDLE_STYLE: ViewStyle = {};
export const DRAG_LIST_PROPS: ViewProps = {};
