import type { ViewProps } from "react-native";

/** Extra props for a list whose rows are dragged. Only a browser needs any. */
export const useDragSupport = (_holding: boolean): ViewProps => ({});
