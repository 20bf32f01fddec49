export type FileFormat = 'json' | 'csv';

export interface ExportedFile {
  uri: string;
  name: string;
  format: FileFormat;
  byteCount: number;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
  /** Deletes the picker's cached copy, never the original. */
  deleteCopy: () => Promise<void>;
}

export interface FileService {
  /** Writes chunks as UTF-8 to a new cached file named `baseName.format`. */
  writeExport: (
    baseName: string,
    format: FileFormat,
    chunks: readonly string[],
  ) => Promise<ExportedFile>;
  /** Opens the share sheet. Resolves alike on success and on cancellation, and rejects while another call is pending. */
  shareFile: (file: ExportedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every export and every copy of a picked file. */
  deleteCachedFiles: () => Promise<void>;
}
