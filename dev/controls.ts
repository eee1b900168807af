export type Control =
  | {
      type: 'choice';
      id: string;
      label: string;
      options: readonly string[];
      value: string;
    }
  | {type: 'action'; id: string; label: string};

/** The dev panel's controls. Browser tests use them through `window.previewControls`. */
export type Controls = {
  /**
   * Adds a list of options. `apply` runs at once with the value from the query
   * parameter `id`, else the stored value, else the first option; then on each change.
   */
  addChoice<Option extends string>(
    id: string,
    label: string,
    options: readonly Option[],
    apply: (option: Option) => void,
  ): void;
  addAction(id: string, label: string, run: () => unknown): void;
  listControls(): Control[];
  setChoice(id: string, option: string): void;
  runAction(id: string): Promise<void>;
};

declare global {
  interface Window {
    previewControls?: Controls;
  }
}

function getStorageKey(id: string): string {
  return `preview.${id}`;
}

export function createControls(): Controls {
  const query = new URLSearchParams(location.search);
  const controls = new Map<string, Control>();
  const handlers = new Map<string, (option: string) => unknown>();

  function callHandler(id: string, option = ''): unknown {
    const handler = handlers.get(id);
    if (!handler) {
      throw new Error(`No preview control with id ${id}`);
    }
    return handler(option);
  }

  return {
    addChoice(id, label, options, apply) {
      handlers.set(id, text => {
        const value = options.find(option => option === text) ?? options[0];
        localStorage.setItem(getStorageKey(id), value);
        controls.set(id, {type: 'choice', id, label, options, value});
        apply(value);
      });
      callHandler(
        id,
        query.get(id) ?? localStorage.getItem(getStorageKey(id)) ?? '',
      );
    },
    addAction(id, label, run) {
      controls.set(id, {type: 'action', id, label});
      handlers.set(id, run);
    },
    listControls: () => [...controls.values()],
    setChoice: callHandler,
    async runAction(id) {
      await callHandler(id);
    },
  };
}
