import { create } from 'zustand';

export interface Toast {
  text: string;
  /** A toast that leads somewhere stays until it is tapped or dismissed. */
  onPress?: () => void;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export const useOverlays = create<{ toast: Toast | null; question: Question | null; overTabBar: boolean }>(() => ({
  toast: null,
  question: null,
  overTabBar: false,
}));

export const showToast = (text: string, onPress?: () => void) => useOverlays.setState({ toast: { text, onPress } });
export const hideToast = () => useOverlays.setState({ toast: null });
export const ask = (question: Question) => useOverlays.setState({ question });
export const dismissQuestion = () => useOverlays.setState({ question: null });
