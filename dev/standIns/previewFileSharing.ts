import { getDocumentAsync } from 'expo-document-picker';

import type { FileSharing } from '../../src/services/fileSharing';

/** A download stands in for the share sheet. */
export function createPreviewFileSharing(): FileSharing {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
    },
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
    },
    removeCachedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
