import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {DeleteButton} from './DeleteButton';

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

  function deleteItem(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={(_progress, translation) => (
        <DeleteButton translation={translation} onPress={deleteItem} />
      )}>
      {children}
    </Swipeable>
  );
}
