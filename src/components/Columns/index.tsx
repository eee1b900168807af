import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {breakpoints} from 'theme/tokens';

type ColumnsProps = {first: ReactNode; second: ReactNode};

/** Stacked on a phone, side by side on a tablet. */
export function Columns({first, second}: ColumnsProps): ReactElement {
  const isSideBySide = useWindowDimensions().width >= breakpoints.tablet;
  const columnClass = isSideBySide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isSideBySide ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={columnClass}>{first}</View>
      <View className={columnClass}>{second}</View>
    </View>
  );
}
