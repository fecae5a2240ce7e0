import { requireNativeModule } from 'expo';
import { fetch } from 'expo/fetch';
import { Linking, Platform } from 'react-native';
import { createPhoneSyncStore } from './createPhoneSyncStore';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => ({}));
jest.mock('react-native-fs', () => ({}));

function createStore(platform, nativeModule = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  requireNativeModule.mockReset().mockReturnValue(nativeModule);
  return createPhoneSyncStore({});
}

it.each([
  ['ios', 'iCloud', 'SnipstowCloudKit'],
  ['android', 'googleDrive', 'SnipstowDriveAuth'],
])('on %s uses %s and loads only %s', (platform, expectedProvider, expectedModuleName) => {
  expect(createStore(platform).provider).toBe(expectedProvider);
  expect(requireNativeModule.mock.calls).toEqual([[expectedModuleName]]);
});

it('opens Settings to sign in to iCloud', async () => {
  await createStore('ios').signIn();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('sends the access token to the Google API, without cookies', async () => {
  const store = createStore('android', { authorizeSilently: async () => ({ accessToken: 'abc' }) });
  fetch.mockResolvedValue(Response.json({ user: { permissionId: '42' } }));

  await store.getAccountId({ signal: new AbortController().signal, onActivity: jest.fn() });

  expect(fetch).toHaveBeenCalledWith(
    'https://www.googleapis.com/drive/v3/about?fields=user%28permissionId%29',
    expect.objectContaining({ credentials: 'omit', headers: { authorization: 'Bearer abc' } }),
  );
});
