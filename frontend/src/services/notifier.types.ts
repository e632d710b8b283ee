export type NotificationTarget = { kind: 'request_created' } | { kind: 'fee_reminder'; assignmentId: string };

export interface Message {
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The device's own notifications. */
export interface Notifier {
  /** Whether a message can arrive while the app is closed. */
  canSchedule: boolean;
  isAllowed(): Promise<boolean>;
  /** Asks the user, if the system still lets it. */
  allow(): Promise<boolean>;
  show(message: Message): Promise<void>;
  /** Replaces all that is scheduled. Instants are by the device's clock. */
  schedule(messages: (Message & { deviceMs: number })[]): Promise<void>;
  /** Also takes away what has been delivered, since it names spaces and amounts. */
  clear(): Promise<void>;
  onOpen(handler: (target: NotificationTarget) => void): () => void;
}
