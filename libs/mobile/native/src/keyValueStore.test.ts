import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStore } from './keyValueStore';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
}));

it('keeps its files inside the data directory', () => {
  createKeyValueStore('/data');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'settings', path: '/data/mmkv' });
});

it('returns null for a missing key', () => {
  expect(createKeyValueStore('/data').getItem('entitlement')).toBeNull();
});
