import type { FileSharing } from '@/services/file-sharing';

/** A browser has no file system for expo-file-system, so the file is downloaded instead. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
