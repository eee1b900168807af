import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';

type SwipeToDeleteProps = {
  /** A list recycles its rows; a row closes when it gets another item. */
  itemId: string;
  onDelete(): void;
  children: ReactNode;
};

/** Screen readers do not reach the button, so the item must offer deletion elsewhere too. */
export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  const renderDeleteButton = (): ReactElement => (
    <View aria-hidden className="w-23 pl-2">
      <Pressable
        tabIndex={-1}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
        className="flex-1 items-center justify-center gap-1 rounded-lg bg-accent active:opacity-70">
        <Icon icon={Trash} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
          {translate('common.delete')}
        </Text>
      </Pressable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}>
      {children}
    </Swipeable>
  );
}
