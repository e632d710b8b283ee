import { create } from 'zustand';

interface OpenWrite {
  /** Its reply is lost or late. */
  unconfirmed: boolean;
  /** What the server said when it was asked again. */
  cause?: string;
}

/** The writes that have no outcome yet, by key. */
export const useOpenWrites = create<Record<string, OpenWrite>>(() => ({}));

export const noteWrite = (key: string, write: OpenWrite) => useOpenWrites.setState({ [key]: write });
export const forgetWrite = (key: string) => useOpenWrites.setState(({ [key]: _known, ...open }) => open, true);
