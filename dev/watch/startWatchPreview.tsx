export async function startWatchPreview(
  _rootElement: HTMLElement,
): Promise<void> {}
