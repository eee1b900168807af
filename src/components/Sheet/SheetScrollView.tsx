import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';

/**
 * The sheet's pan gesture cancels any scroll that is not simultaneous with it.
 * The library's own `ScrollView` declares that through `simultaneousHandlers`,
 * which in gesture-handler 3 only `LegacyScrollView` accepts.
 */
export function SheetScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {simultaneousHandlers} = useScrollHandlers();
  return (
    <LegacyScrollView
      simultaneousHandlers={simultaneousHandlers}
      keyboardShouldPersistTaps="handled"
      style={{flexGrow: 0, flexShrink: 1}}>
      <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
    </LegacyScrollView>
  );
}
