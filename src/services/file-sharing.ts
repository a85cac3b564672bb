import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile: (file: TextFile) => Promise<void>;
}

export const systemFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    // On Android the receiving app can read the file after the sheet has closed, so each file
    // stays until the next one is shared.
    const directory = new Directory(Paths.cache, 'shared-files');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
