import type { FileService, PickedFile } from '../../src/services/fileService';

interface TextFile {
  name: string;
  text: string;
}

export interface FakeFileService extends FileService {
  /** The text of each cached file, by URI. */
  cachedFiles: Map<string, string>;
  sharedFiles: TextFile[];
  /** Sets the result of pickFile; null simulates a cancellation. */
  setPickedFile: (file: TextFile | null) => void;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeFileService(): FakeFileService {
  const cachedFiles = new Map<string, string>();
  const sharedFiles: TextFile[] = [];
  let pickedFile: TextFile | null = null;
  let fileCount = 0;

  function cacheText(text: string): string {
    fileCount += 1;
    const uri = `file:///cache/${fileCount}`;
    cachedFiles.set(uri, text);
    return uri;
  }

  function readText(uri: string): string {
    const text = cachedFiles.get(uri);
    if (text === undefined) {
      throw new Error(`no cached file has uri "${uri}"`);
    }
    return text;
  }

  function copyPickedFile({ name, text }: TextFile): PickedFile {
    const uri = cacheText(text);
    return {
      name,
      byteCount: countBytes(text),
      readText: async () => readText(uri),
      deleteCopy: async () => void cachedFiles.delete(uri),
    };
  }

  return {
    cachedFiles,
    sharedFiles,

    setPickedFile(file) {
      pickedFile = file;
    },

    async writeExport(baseName, format, chunks) {
      const text = chunks.join('');
      return {
        uri: cacheText(text),
        name: `${baseName}.${format}`,
        format,
        byteCount: countBytes(text),
      };
    },

    async shareFile({ uri, name }) {
      sharedFiles.push({ name, text: readText(uri) });
    },

    pickFile: async () => pickedFile && copyPickedFile(pickedFile),
    deleteCachedFiles: async () => cachedFiles.clear(),
  };
}
