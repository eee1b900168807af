import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

type GroupedRowProps = {index: number; rowCount: number; children: ReactNode};

/** One row of a virtualized list whose rows together look like a `Card`. */
export function GroupedRow({
  index,
  rowCount,
  children,
}: GroupedRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'border-x border-t border-cardBorder bg-card px-3.5 py-0.5',
        index === 0 && 'rounded-t-lg',
        index === rowCount - 1 && 'rounded-b-lg border-b',
      )}>
      {children}
    </View>
  );
}
