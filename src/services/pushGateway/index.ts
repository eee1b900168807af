/** The notice of a new post. */
export type PushMessage = {crewId: string; title: string; body: string};

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushGateway = {
  /** Asks for the permission to notify. The system prompts only once. */
  register(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  /** Shows a notification, which replaces the earlier one of the same crew. */
  showMessage(message: PushMessage): Promise<void>;
  clearMessages(crewId: string): Promise<void>;
  /** Calls `handler` with each message that the user opens. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
};
