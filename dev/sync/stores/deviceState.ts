import { DEFAULT_ACCOUNT_ID, type FakeSyncMode } from '../../fakeSyncStore';
import type { AdapterConnection, RequestInterceptor } from './testCloud';

/** The network and the signed-in account of one device. */
export interface DeviceState {
  mode: FakeSyncMode;
  accountId: string;
  /** Records the request, then applies the test's interceptor. */
  interceptRequest: RequestInterceptor;
  controls: Omit<AdapterConnection, 'syncStore'>;
}

export function createDeviceState(): DeviceState {
  let interceptor: RequestInterceptor = (sendRequest) => sendRequest();
  const state: DeviceState = {
    mode: 'succeed',
    accountId: DEFAULT_ACCOUNT_ID,
    interceptRequest(sendRequest, name) {
      state.controls.requestNames.push(name);
      return interceptor(sendRequest, name);
    },
    controls: {
      requestNames: [],
      setMode(mode) {
        state.mode = mode;
      },
      setAccountId(accountId) {
        state.accountId = accountId;
      },
      setInterceptor(nextInterceptor) {
        interceptor = nextInterceptor;
      },
    },
  };
  return state;
}
