import type { FileService } from '../../src/services/fileService';

function openFileDialog(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Replaces the share sheet with a download, and the document picker with an upload. */
export function createBrowserFileService(): FileService {
  const objectUrls: string[] = [];

  return {
    async writeExport(baseName, format, chunks) {
      const blob = new Blob([...chunks]);
      const uri = URL.createObjectURL(blob);
      objectUrls.push(uri);
      return {
        uri,
        name: `${baseName}.${format}`,
        format,
        byteCount: blob.size,
      };
    },

    async shareFile({ uri, name }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = name;
      link.click();
    },

    async pickFile() {
      const file = await openFileDialog();
      return (
        file && {
          name: file.name,
          byteCount: file.size,
          readText: () => file.text(),
          // A browser reads the original and makes no copy.
          deleteCopy: () => Promise.resolve(),
        }
      );
    },

    async deleteCachedFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
