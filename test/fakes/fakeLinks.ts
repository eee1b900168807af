import {createListeners} from './listeners';

export function createFakeLinks() {
  const listeners = createListeners<string>();
  const links = {
    initialUrl: null as string | null,
    openedUrls: [] as string[],
    receiveLink: listeners.emit,
    subscribe(listener: (url: string) => void) {
      if (links.initialUrl) {
        listener(links.initialUrl);
      }
      return listeners.subscribe(listener);
    },
    async openUrl(url: string) {
      links.openedUrls.push(url);
    },
    openAppSettings: (): Promise<void> => links.openUrl('app-settings:'),
  };
  return links;
}
