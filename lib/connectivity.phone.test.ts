import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { watchConnection } from "./connectivity";

test("each change is reported once, and an unknown state counts as online", () => {
  const onChange = jest.fn();
  watchConnection(onChange);
  const [emit] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  for (const isConnected of [null, true, false, false, true]) {
    emit({ isConnected } as NetInfoState);
  }

  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});
