export interface ChosenFile {
  name: string;
  bytes: number;
  /** Apart from the choosing, so that a file that is too large is never read. */
  readBase64(): Promise<string>;
}

export interface FileToSave {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** Null where the user chose none. */
  pick(): Promise<ChosenFile | null>;
  /** Hears of files that are dropped on the app, until the function that it returns is called. */
  onDrop?(take: (file: ChosenFile) => void): () => void;
  /** A download in a browser, the share sheet on a phone. */
  save(file: FileToSave): Promise<void>;
}
