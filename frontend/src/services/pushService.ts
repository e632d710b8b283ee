import { newId } from '@/utils/newId';
import { notifier } from './notifier';
import type { Message } from './notifier.types';

type Unsubscribe = () => void;

/** A vendor's push can take the local version's place behind this. */
export interface PushService {
  /** Null where notifications are denied. */
  register(): Promise<string | null>;
  onReceive(handler: () => void): Unsubscribe;
  onOpen(handler: () => void): Unsubscribe;
}

interface LocalPushService extends PushService {
  /** Stands in for a vendor's delivery, so it works only while the app is running. */
  requestCreated(text: Omit<Message, 'target'>): Promise<void>;
}

const receivers = new Set<() => void>();
let token: string | undefined;

export const pushService: LocalPushService = {
  async register() {
    return (await notifier.allow()) ? (token ??= `local:${newId()}`) : null;
  },

  onReceive(handler) {
    receivers.add(handler);
    return () => receivers.delete(handler);
  },

  onOpen(handler) {
    return notifier.onOpen(({ kind }) => {
      if (kind === 'request_created') handler();
    });
  },

  async requestCreated(text) {
    receivers.forEach((handler) => handler());
    await notifier.show({ ...text, target: { kind: 'request_created' } });
  },
};
