import type {PushMessage, PushPermission} from 'services/pushGateway';

import {createListeners} from './listeners';

export function createFakePushGateway() {
  const listeners = createListeners<PushMessage>();
  const gateway = {
    permission: 'undetermined' as PushPermission,
    /** The user's reply to the system prompt. */
    promptResult: 'granted' as PushPermission,
    shownMessages: [] as PushMessage[],
    /** Emits a scripted message, as if the user had opened its notification. */
    openMessage: listeners.emit,
    async register(): Promise<PushPermission> {
      if (gateway.permission === 'undetermined') {
        gateway.permission = gateway.promptResult;
      }
      return gateway.permission;
    },
    getPermission: async (): Promise<PushPermission> => gateway.permission,
    async showMessage(message: PushMessage) {
      if (gateway.permission === 'granted') {
        gateway.shownMessages.push(message);
      }
    },
    async clearMessages(crewId: string) {
      gateway.shownMessages = gateway.shownMessages.filter(
        message => message.crewId !== crewId,
      );
    },
    onMessage: listeners.subscribe,
  };
  return gateway;
}
