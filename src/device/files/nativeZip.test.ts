import { beforeEach, expect, test, vi } from 'vitest';

import { openNativeZip } from './nativeZip';

// The zip library is played as its source reads: this shows our side of the calls, not the phone's.
const { Platform, library, disk } = vi.hoisted(() => ({
  Platform: { OS: 'ios' },
  library: { listContents: vi.fn(), unzip: vi.fn() },
  disk: new Map<string, Uint8Array>(),
}));
vi.mock('react-native', () => ({ Platform }));
vi.mock('react-native-zip-archive', () => library);
vi.mock('./scratch', () => ({
  createScratchFolder: () => 'scratch',
  fileIn: (_, path) => ({ size: disk.get(path)?.length ?? 0, bytes: async () => disk.get(path) }),
  pathOf: String,
  remove: () => disk.clear(),
}));

const listing = (...paths: string[]) =>
  paths.map((path) => ({ path, size: 1, isDirectory: false, isEncrypted: false }));

beforeEach(() => void vi.resetAllMocks());

test('Android lists and unpacks Windows names as code page 437', async () => {
  Platform.OS = 'android';
  library.listContents.mockImplementation(async (_, charset) =>
    charset === 'IBM437'
      ? listing('a\\här.wav', 'a\\hör.wav')
      : listing('a\\h\ufffdr.wav', 'a\\h\ufffdr.wav'),
  );
  library.unzip.mockImplementation(async () => disk.set('a/hör.wav', Uint8Array.of(2)));
  const zip = await openNativeZip('bank');
  expect(await zip.read([1])).toEqual([Uint8Array.of(2)]);
  expect(library.unzip).toHaveBeenCalledWith('bank', 'scratch', {
    charset: 'IBM437',
    entries: ['a\\hör.wav'],
  });
  expect(disk.size).toBe(0);
});

test.each([
  ['latin1', true],
  ['utf8', false],
])('iOS tells whether a name was stored as %s', async (encoding, oldName) => {
  Platform.OS = 'ios';
  library.listContents.mockResolvedValue(listing('a.wav', 'Dzi©kuj©.wav'));
  const stored = Buffer.from('PK a.wav PK Dzi©kuj©.wav PK', encoding as BufferEncoding);
  const file = { size: stored.length, open: () => ({ readBytes: () => stored, close() {} }) };
  expect((await openNativeZip(file)).entries).toMatchObject([{ oldName: false }, { oldName }]);
});

test('an entry that unpacks larger than it declared is not read', async () => {
  library.listContents.mockResolvedValue(listing('a.wav'));
  library.unzip.mockImplementation(async () => disk.set('a.wav', new Uint8Array(99)));
  await expect((await openNativeZip('bank')).read([0])).rejects.toThrow('not the size');
  expect(disk.size).toBe(0);
});
