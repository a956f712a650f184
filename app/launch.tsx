import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { DamageNotice } from "@/components/account/damage-notice";
import { FONTS } from "@/constants/theme";
import { useCrash } from "@/hooks/use-crash";
import { useLogbook } from "@/hooks/use-logbook";
import { restoreSession, useSessionStore } from "@/hooks/use-session-store";
import { watchToday } from "@/hooks/use-today";

import { Navigator } from "./navigator";
import { FirstPullScreen } from "./screens/first-pull";
import { SignInScreen } from "./screens/sign-in";

const FONT_FILES = {
  [FONTS.regular]: require("@/assets/fonts/rubik-regular.ttf"),
  [FONTS.bold]: require("@/assets/fonts/rubik-semibold.ttf"),
  [FONTS.heavy]: require("@/assets/fonts/rubik-extrabold.ttf"),
  ...Ionicons.font,
};

/** Holds the splash until fonts and records are read, then shows what the session calls for. */
export const Launch = (): ReactElement | null => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const session = useSessionStore((state) => state.session);
  const complete = useLogbook((logbook) => logbook.complete);
  const crash = useCrash();
  const ready = (fontsLoaded || fontError !== null) && session !== undefined;

  useEffect(() => watchToday(), []);
  useEffect(() => void restoreSession().catch(crash), [crash]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  if (!session) return <SignInScreen />;
  if (!complete) return <FirstPullScreen session={session} />;
  return (
    <>
      <Navigator />
      <DamageNotice />
    </>
  );
};
