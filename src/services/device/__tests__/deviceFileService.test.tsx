import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileService } from '../deviceFileService';

// expo-file-system runs unmocked, on the in-memory native module that it supplies.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

/** Makes the picker return a cached copy that holds text, without the optional size. */
function mockPickedCopy(text: string) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.txt');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.txt', uri: copy.uri }],
  });
  return copy;
}

describe('writeExport', () => {
  it('writes the chunks in order as UTF-8, with the byte-order mark', async () => {
    const { uri } = await deviceFileService.writeExport('entries', 'csv', [
      '\uFEFFa',
      'é',
    ]);

    expect([...(await new File(uri).bytes())]).toEqual([
      0xef, 0xbb, 0xbf, 0x61, 0xc3, 0xa9,
    ]);
  });

  it('reports the size in bytes', async () => {
    const file = await deviceFileService.writeExport('backup', 'json', ['🍋']);

    expect(file.byteCount).toBe(4);
  });

  it('leaves an earlier export of the same name intact', async () => {
    const { uri } = await deviceFileService.writeExport('backup', 'json', [
      'first',
    ]);

    await deviceFileService.writeExport('backup', 'json', ['second']);

    expect(await new File(uri).text()).toBe('first');
  });

  it('deletes the partial file when a write fails', async () => {
    const writeSpy = jest
      .spyOn(File.prototype, 'write')
      .mockImplementationOnce(() => {
        throw new Error('ENOSPC');
      });

    await expect(
      deviceFileService.writeExport('backup', 'json', ['{}']),
    ).rejects.toThrow('ENOSPC');

    expect(writeSpy.mock.contexts.at(-1).exists).toBe(false);
  });
});

describe('shareFile', () => {
  it.each([
    ['json', 'application/json'],
    ['csv', 'text/csv'],
  ])('shares a named %s file as %s', async (format, mimeType) => {
    await deviceFileService.shareFile(
      await deviceFileService.writeExport('data', format, ['a']),
    );

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(new RegExp(`^file:.*/data\\.${format}$`)),
      expect.objectContaining({ mimeType }),
    );
  });
});

describe('pickFile', () => {
  it('returns null on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await deviceFileService.pickFile()).toBeNull();
  });

  it('requests a cached copy of a file of any type', async () => {
    mockPickedCopy('{}');

    await deviceFileService.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        type: '*/*',
        copyToCacheDirectory: true,
      }),
    );
  });

  it('reads the size and the text from the copy', async () => {
    mockPickedCopy('café');

    const file = await deviceFileService.pickFile();

    expect([file.byteCount, await file.readText()]).toEqual([5, 'café']);
  });

  it('deletes the copy on request', async () => {
    const copy = mockPickedCopy('{}');

    await (await deviceFileService.pickFile()).deleteCopy();

    expect(copy.exists).toBe(false);
  });
});

describe('deleteCachedFiles', () => {
  it('deletes exports and picked copies', async () => {
    const { uri } = await deviceFileService.writeExport('backup', 'json', [
      '{}',
    ]);
    const copy = mockPickedCopy('{}');

    await deviceFileService.deleteCachedFiles();

    expect([new File(uri).exists, copy.exists]).toEqual([false, false]);
  });

  it('resolves when nothing is cached', async () => {
    await deviceFileService.deleteCachedFiles();

    await expect(
      deviceFileService.deleteCachedFiles(),
    ).resolves.toBeUndefined();
  });
});
