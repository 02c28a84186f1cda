import NetInfo from '@react-native-community/netinfo';
import { renderHook } from '@testing-library/react-native';

import { useStorageSaver } from './useStorageSaver';

const WIFI = { isConnected: true, details: { isConnectionExpensive: false } };
const MOBILE = { isConnected: true, details: { isConnectionExpensive: true } };
const OFFLINE = { isConnected: false, details: null };

test('the saver starts on Wi-Fi, is left to outlast an outage, and ends on mobile data', () => {
  const listen = jest
    .spyOn(NetInfo, 'addEventListener')
    .mockReturnValue(jest.fn());
  const calls = [];
  const saver = {
    run: () => calls.push('run'),
    interrupt: () => calls.push('interrupt'),
  };
  const db = { subscribe: () => jest.fn() };
  const service = { saver };
  renderHook(() => useStorageSaver(db, service));
  const callsAt = (state) => {
    listen.mock.calls[0][0](state);
    return calls.splice(0);
  };

  expect(
    [WIFI, OFFLINE, WIFI, OFFLINE, MOBILE, OFFLINE, MOBILE].map(callsAt)
  ).toEqual([['run'], [], ['run'], [], ['interrupt'], [], []]);
});
