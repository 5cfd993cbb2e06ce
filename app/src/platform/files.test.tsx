import { concatBytes, createBulkFileWriter, encodeUtf8 } from '@cloud-kv/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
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

describe('a photo', () => {
  const saveAsync = jest.fn(async () => ({ uri: pickersCopy(Buffer.from('pixels')) }));
  const renderAsync = jest.fn(async () => ({ saveAsync, release() {} }));

  function choose(fileName, start) {
    const uri = pickersCopy(Buffer.from(`${start} GPS`, 'latin1'));
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName }] });
    jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue({ renderAsync, release() {} });
    return pickPhoto();
  }

  test.each([
    ['tent.HEIC', '\0\0\0\x18ftypheic', 'tent.jpg', 'jpeg'],
    ['tent.jpeg', '\xff\xd8\xff', 'tent.jpg', 'jpeg'],
    ['map.v2.png', '\x89PNG', 'map.v2.png', 'png'],
    [null, 'RIFF....WEBP', 'photo.png', 'png'],
  ])('named %s is drawn anew, and the original is deleted', async (picked, start, name, format) => {
    const photo = await choose(picked, start);

    expect(photo.name).toBe(name);
    expect(saveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ format }));
    expect((await readAll(photo)).toString()).toBe('pixels');
    expect(filesOnDisk().map((file) => file.textSync())).toEqual(['pixels']);
  });

  test('that is a GIF is asked for, and kept, as it is stored', async () => {
    expect((await readAll(await choose('a.gif', 'GIF89a'))).toString()).toBe('GIF89a GPS');
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
    );
  });

  test('that cannot be drawn is refused, and leaves no copy behind', async () => {
    renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
    await expect(choose('tent.dng', 'II*')).rejects.toThrow('Could not load');
    expect(filesOnDisk()).toEqual([]);
  });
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
