import type { ReactElement } from "react";
import { Text } from "react-native";

export const Root = (): ReactElement => <Text>Setchalk</Text>;
