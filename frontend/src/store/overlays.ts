import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  text: string;
  /** A toast that leads somewhere stays until it is tapped or dismissed. */
  onPress?: () => void;
  /** A button beside the words, such as Undo. */
  action?: ToastAction;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

interface Overlays {
  toast: Toast | null;
  /** Of writes whose screens have been left. No toast replaces them, and each stays until it is dismissed. */
  failures: string[];
  question: Question | null;
  overTabBar: boolean;
}

export const useOverlays = create<Overlays>(() => ({ toast: null, failures: [], question: null, overTabBar: false }));

export const showToast = (text: string, onPress?: () => void) => useOverlays.setState({ toast: { text, onPress } });
export const showToastWith = (action: ToastAction, text: string) => useOverlays.setState({ toast: { text, action } });
export const hideToast = () => useOverlays.setState({ toast: null });

export const showFailure = (text: string) =>
  useOverlays.setState(({ failures }) => ({ failures: [...new Set([...failures, text])] }));
export const dismissFailure = (text: string) =>
  useOverlays.setState(({ failures }) => ({ failures: failures.filter((other) => other !== text) }));

export const ask = (question: Question) => useOverlays.setState({ question });
export const dismissQuestion = () => useOverlays.setState({ question: null });
