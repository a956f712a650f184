import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google host. Configuring it drops every listener,
// so this runs on import, before anything can subscribe.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the current state, then each change. Returns the unsubscribe. */
export const watchConnection = (
  onChange: (online: boolean) => void,
): (() => void) => {
  let reported: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    // An unknown state (null) is worth a try.
    const online = isConnected !== false;
    if (online === reported) return;
    reported = online;
    onChange(online);
  });
};
