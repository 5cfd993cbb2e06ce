import { concatBytes, createBulkFileWriter, encodeUtf8 } from '@cloud-kv/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createOutputFile } from './output-file';
import { pickFile, pickPhoto } from './pick-file';
import { clearTemporaryFiles } from './temporary-files';

// The file system is the in-memory one that ships with expo-file-system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const record = (name) => ({ name, value: '1', base64: false, expiration: null, metadata: null });

function filesOnDisk(folder = new Directory(Paths.cache)) {
  return folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesOnDisk(entry)));
}

function pickersCopy(bytes) {
  const copy = new File(Paths.cache, 'copy');
  copy.writeSync(bytes);
  return copy.uri;
}

async function readAll(file) {
  const pieces = [];
  for await (const piece of file.read()) pieces.push(piece);
  return Buffer.from(concatBytes(pieces));
}

/** Shares the file to an app that reads it at once. */
async function shared(output, name = 'export.json') {
  let received;
  Share.open.mockImplementationOnce(async ({ url }) => {
    received = { name: new File(url).name, text: new File(url).textSync() };
    return { success: true };
  });
  expect(await output.share(name, 'application/json')).toBe(true);
  return received;
}

beforeEach(() => {
  jest.useFakeTimers();
  clearTemporaryFiles();
});

test('a picked file is read in pieces, twice, and leaves no copy behind', async () => {
  const bytes = Buffer.alloc(2_500_000, Buffer.from([0, 255, 13, 10, 7]));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickersCopy(bytes), name: 'keys.json' }] });

  const file = await pickFile();

  expect(file).toMatchObject({ name: 'keys.json', size: bytes.length });
  expect((await readAll(file)).equals(bytes)).toBe(true);
  expect((await readAll(file)).equals(bytes)).toBe(true);
  file.discard();
  expect(filesOnDisk()).toEqual([]);
});

test('a photo is asked for as it is stored', async () => {
  const uri = pickersCopy(new Uint8Array([0xff, 0xd8, 0xff]));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: 'tent.jpg' }] });

  expect([...(await readAll(await pickPhoto()))]).toEqual([0xff, 0xd8, 0xff]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

test('cancelling a picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('an export can be shared, resumed and shared again under another name', async () => {
  const output = createOutputFile();
  const writer = createBulkFileWriter(output);
  const keysIn = ({ text }) => JSON.parse(text).map(({ key }) => key);

  await writer.append([record('a')]);
  await writer.close();
  const partial = await shared(output, '../CONFIG incomplete.json');
  await writer.append([record('b')]);
  await writer.close();
  const whole = await shared(output, 'CONFIG.json');

  expect([partial.name, keysIn(partial)]).toEqual(['CONFIG-incomplete.json', ['a']]);
  expect([whole.name, keysIn(whole)]).toEqual(['CONFIG.json', ['a', 'b']]);
  expect(filesOnDisk()).toHaveLength(1);
});

test('what is truncated never reaches the shared file', async () => {
  const output = createOutputFile();
  await output.write(encodeUtf8('[1]half a record'), 0);
  await output.truncate(3);
  expect(JSON.parse((await shared(output)).text)).toEqual([1]);

  await output.truncate(0);
  expect((await shared(output)).text).toBe('');
});

// Android says "cancelled" of most shares that went through.
test.each([true, false])(
  'a share that reports %s leaves time to read the file',
  async (success) => {
    Share.open.mockResolvedValueOnce({ success });
    const output = createOutputFile();
    expect(await output.share('export.json')).toBe(success);

    output.discard();
    expect(filesOnDisk()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    jest.runAllTimers();
    expect(filesOnDisk()).toEqual([]);
  },
);

test('the next start removes what a killed app left', async () => {
  await createOutputFile().write(encodeUtf8('secret'), 0);
  expect(filesOnDisk()).toHaveLength(1);

  clearTemporaryFiles();
  expect(filesOnDisk()).toEqual([]);
});
