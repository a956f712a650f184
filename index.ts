import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { enableScreens } from "react-native-screens";

import { Root } from "@/app/root";
import { startCrashReports } from "@/lib/crash-reports";

startCrashReports();
// Phones do this by default. In a browser it takes hidden tabs out of the page.
enableScreens();
void preventAutoHideAsync();
registerRootComponent(Root);
