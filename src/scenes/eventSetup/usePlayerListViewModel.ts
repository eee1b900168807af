import {useMemo, useState} from 'react';

import {includesName, parsePlayerList, type ListEntry} from 'features/events';
import {findNameError} from 'features/players';
import {translate} from 'i18n';

export type ListRowModel = {
  name: string;
  /** Why the name is not selected at first. */
  note: string | null;
  isSelected: boolean;
  isDisabled: boolean;
};

type PlayerListViewModel = {
  text: string;
  error: string | null;
  rows: ListRowModel[];
  selectedNames: string[];
  setText(text: string): void;
  toggleName(name: string): void;
};

export function usePlayerListViewModel(
  initialText: string,
  takenNames: readonly string[],
): PlayerListViewModel {
  const [text, setText] = useState(initialText);
  // By name, so that a choice survives an edit of another line.
  const [toggledNames, setToggledNames] = useState<string[]>([]);
  const entries = useMemo(() => parsePlayerList(text), [text]);

  function createRow({name, exclusion}: ListEntry): ListRowModel {
    const reason = includesName(takenNames, name) ? 'added' : exclusion;
    const isDisabled =
      reason === 'added' ||
      reason === 'duplicate' ||
      findNameError(name) !== null;
    return {
      name,
      note: reason && translate(`events.list.exclusion.${reason}`),
      isSelected:
        !isDisabled && (reason === null) !== toggledNames.includes(name),
      isDisabled,
    };
  }

  function getError(): string | null {
    if (!entries) {
      return translate('events.list.tooLong');
    }
    return entries.length === 0 && text.trim() !== ''
      ? translate('events.list.noNames')
      : null;
  }

  const rows = entries?.map(createRow) ?? [];
  return {
    text,
    error: getError(),
    rows,
    selectedNames: rows.filter(row => row.isSelected).map(row => row.name),
    setText,
    toggleName: name =>
      setToggledNames(names =>
        names.includes(name)
          ? names.filter(other => other !== name)
          : [...names, name],
      ),
  };
}
