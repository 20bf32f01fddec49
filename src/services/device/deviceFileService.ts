import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { getItemAt } from '../../domain/collections/arrays';
import type { FileFormat, FileService } from '../fileService';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache subdirectory that expo-document-picker copies to on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const SHARING_OPTIONS: Record<FileFormat, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const deviceFileService: FileService = {
  async writeExport(baseName, format, chunks) {
    const name = `${baseName}.${format}`;
    // A directory per export, because a receiver may still be reading an earlier file of this name.
    const file = new File(
      Paths.cache,
      EXPORT_DIRECTORY_NAME,
      randomUUID(),
      name,
    );
    file.create({ intermediates: true });
    const encoder = new TextEncoder();
    try {
      for (const chunk of chunks) {
        file.write(encoder.encode(chunk), { append: true });
      }
    } catch (error) {
      // A partial file would keep a full disk full.
      file.delete();
      throw error;
    }
    return { uri: file.uri, name, format, byteCount: file.size };
  },

  shareFile: ({ uri, name, format }) =>
    shareAsync(uri, { ...SHARING_OPTIONS[format], dialogTitle: name }),

  async pickFile() {
    // Android often labels JSON as application/octet-stream.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (result.canceled) {
      return null;
    }
    const { name, uri } = getItemAt(result.assets, 0);
    const copy = new File(uri);
    return {
      name,
      // The picker's own size can be missing.
      byteCount: copy.size,
      readText: () => copy.text(),
      deleteCopy: async () => copy.delete(),
    };
  },

  async deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
