import { open } from '@op-engineering/op-sqlite';
import { mkdir } from 'react-native-fs';
import { createPhoneDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({ mkdir: jest.fn() }));

let connection;

beforeEach(() => {
  jest.clearAllMocks();
  connection = { execute: jest.fn().mockResolvedValue({ rows: [] }), close: jest.fn() };
  open.mockReturnValue(connection);
});

it('excludes the data directory from iCloud device backups', async () => {
  await createPhoneDatabase('/data').execute('SELECT 1');

  expect(mkdir).toHaveBeenCalledWith('/data', { NSURLIsExcludedFromBackupKey: true });
});

it('opens the database inside the data directory', async () => {
  await createPhoneDatabase('/data').execute('SELECT 1');

  expect(open).toHaveBeenCalledWith({ name: 'snipstow.db', location: '/data' });
});

it('configures the connection before the first statement', async () => {
  await createPhoneDatabase('/data').execute('SELECT 1');

  expect(connection.execute.mock.calls.map(([sql]) => sql)).toEqual([
    'PRAGMA journal_mode = WAL',
    'PRAGMA temp_store = MEMORY',
    'PRAGMA cache_size = -16384',
    'PRAGMA foreign_keys = ON',
    'SELECT 1',
  ]);
});

it('returns the rows of a parameterized statement', async () => {
  connection.execute.mockImplementation(async (_sql, [name] = []) => ({ rows: [{ name }] }));

  const rows = await createPhoneDatabase('/data').execute('SELECT ? AS name', ['Box']);

  expect(rows).toEqual([{ name: 'Box' }]);
});

it('closes a connection that cannot be configured', async () => {
  connection.execute.mockRejectedValue(new Error('file is not a database'));

  await expect(createPhoneDatabase('/data').execute('SELECT 1')).rejects.toThrow('not a database');

  expect(connection.close).toHaveBeenCalled();
});
