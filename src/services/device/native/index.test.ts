import { shareAsync } from 'expo-sharing';
import Storage from 'expo-sqlite/kv-store';
import { nativeDeviceServices } from '.';

const mockFileContents = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create({ overwrite } = {}) {
      if (mockFileContents.has(this.uri) && !overwrite)
        throw new Error(`${this.uri} already exists`);
    }
    write(bytes) {
      mockFileContents.set(this.uri, bytes);
    }
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({ getItem: jest.fn() }));
jest.mock('./MapboxMap', () => ({}));
jest.mock('./push', () => ({}));

const FILE_URI = 'file:///cache/customers.csv';

function shareCsv(bytes) {
  return nativeDeviceServices.fileSharing.shareFile({
    name: 'customers.csv',
    mimeType: 'text/csv',
    bytes,
  });
}

beforeEach(() => mockFileContents.clear());

test('shares a file from the cache directory', async () => {
  await shareCsv(Uint8Array.of(1));

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'text/csv' });
});

test('replaces an earlier file of the same name', async () => {
  await shareCsv(Uint8Array.of(1));

  await shareCsv(Uint8Array.of(2));

  expect(mockFileContents.get(FILE_URI)).toEqual(Uint8Array.of(2));
});

test("reads the offline cache from SQLite's key-value store", async () => {
  Storage.getItem.mockResolvedValue('{"queries":[]}');

  const json = await nativeDeviceServices.cacheStorage.getItem('queryCache');

  expect(json).toBe('{"queries":[]}');
});
