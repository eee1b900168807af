import {useState} from 'react';

/** The selection is null at first, and whenever sync has shortened the list below it. */
export function useSelectedIndex(
  itemCount: number,
): [selectedIndex: number | null, selectIndex: (index: number) => void] {
  const [index, selectIndex] = useState<number | null>(null);
  return [index !== null && index < itemCount ? index : null, selectIndex];
}
