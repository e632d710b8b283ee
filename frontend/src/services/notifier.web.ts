import { hideToast, showToast } from '@/store/overlays';
import type { NotificationTarget, Notifier } from './notifier.types';

const openHandlers = new Set<(target: NotificationTarget) => void>();

/** In a browser a message is a notice to tap, and nothing can be scheduled. */
export const notifier: Notifier = {
  canSchedule: false,
  isAllowed: async () => true,
  allow: async () => true,
  show: async ({ title, body, target }) =>
    showToast(`${title}. ${body}`, () => openHandlers.forEach((handler) => handler(target))),
  schedule: async () => undefined,
  clear: async () => hideToast(),
  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};
