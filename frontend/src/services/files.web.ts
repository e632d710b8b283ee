import { MINUTE_MS } from '@lotkeeper/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile, Files } from './files.types';

const chosen = (file: File): ChosenFile => ({
  name: file.name,
  bytes: file.size,
  readBase64: () =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(file);
    }),
});

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? chosen(file) : null;
  },

  onDrop(take) {
    const listening = new AbortController();
    const { signal } = listening;
    function drop(event: DragEvent) {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      take(chosen(file));
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', drop, { signal });
    return () => listening.abort();
  },

  async save({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // Safari reads the address only once the user has allowed the download.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  },
};
