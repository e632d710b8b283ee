import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files.types';

const NOT_IN_A_FILE_NAME = /[/\\:*?"<>|#%]/g;

export const files: Files = {
  async pick() {
    // Any type: Android's providers give a CSV file one of half a dozen, and would grey out the rest.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, bytes: file.size, readBase64: () => file.base64() };
  },

  async save({ name, mimeType, content }) {
    const file = new File(Paths.cache, name.replace(NOT_IN_A_FILE_NAME, '-'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
