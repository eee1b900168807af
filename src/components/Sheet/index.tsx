import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import ActionSheet, {type ActionSheetRef} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';

import {IconButton} from 'components/IconButton';
import {NoticeHost} from 'components/NoticeHost';
import {Text} from 'components/Text';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {translate} from 'i18n';
import {breakpoints, colors, radii} from 'theme/tokens';

import {SheetScrollView} from './SheetScrollView';

const TOP_PADDING_RATIO = 0.012;

type SheetProps = {
  title: string;
  /** Called when the user dismisses the sheet. The caller then stops rendering it. */
  onClose(): void;
  /** The main actions, which stay visible while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet that is open while it is mounted. iOS presents one at a time, so never render two. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library positions the sheet only when the sheet's own size changes. Padding
  // that follows the backdrop's height makes it do so after a rotation too.
  const backdrop = useLayoutSize();
  useEffect(() => {
    // The library avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={onClose}
      animated={!useReducedMotion()}
      defaultOverlayOpacity={0.7}
      backdropProps={{
        role: 'button',
        'aria-label': translate('common.close'),
        onLayout: backdrop.onLayout,
      }}
      ExtraOverlayComponent={<NoticeHost />}
      containerStyle={{
        maxWidth: breakpoints.tablet,
        alignSelf: 'center',
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.xl,
        borderTopRightRadius: radii.xl,
      }}>
      <View
        className="flex-row items-center gap-2 pl-4 pr-2"
        style={{paddingTop: backdrop.height * TOP_PADDING_RATIO}}>
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={X}
          variant="plain"
          label={translate('common.close')}
          color={colors.textSecondary}
          onPress={() => sheetRef.current?.hide()}
        />
      </View>
      <SheetScrollView>{children}</SheetScrollView>
      {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
    </ActionSheet>
  );
}
