import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { openCacheDirectory, removeCacheDirectory } from './cacheDirectory';

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Opens the system share sheet, and resolves when it closes. */
  shareFile(file: ExportFile): Promise<void>;
  /** Opens the system file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the cache. */
  removeCachedFiles(): void;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies the picked file here. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function createFileSharing(): FileSharing {
  return {
    async shareFile({ name, mimeType, text }) {
      // The file outlives this call, because the receiving app may read it after the sheet closes.
      const file = new File(openCacheDirectory(EXPORT_DIRECTORY_NAME), name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async pickFile() {
      // No type filter: messaging and cloud apps often store JSON under a generic MIME type.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
    removeCachedFiles() {
      removeCacheDirectory(EXPORT_DIRECTORY_NAME);
      removeCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
