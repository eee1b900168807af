import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GradientFill} from 'components/GradientFill';
import {breakpoints} from 'theme/tokens';

import {StackHeader, TabHeader} from './Header';

type ScreenProps = {
  title: string;
  /** A tab has a large title and sits above the tab bar; a stack scene has a back button. */
  kind?: 'stack' | 'tab';
  /** A line above a tab's title. */
  overline?: string;
  /** Controls at the end of the header. */
  trailing?: ReactNode;
  /** Replaces the header. */
  header?: ReactNode;
  /** The main actions, fixed in a row at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` hold a list or fill the screen; they then add their own padding. */
  isScrollable?: boolean;
  /** True when `children` use `Columns` to fill a tablet. */
  isWide?: boolean;
  backgroundGradient?: readonly string[];
  children: ReactNode;
};

export function Screen({
  title,
  kind = 'stack',
  overline,
  trailing,
  header,
  footer,
  isScrollable = true,
  isWide = false,
  backgroundGradient,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const Header = kind === 'tab' ? TabHeader : StackHeader;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: kind === 'tab' ? 0 : insets.bottom,
      }}>
      {backgroundGradient && (
        <GradientFill colors={backgroundGradient} direction="vertical" />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          width: '100%',
          maxWidth: isWide ? breakpoints.wide : breakpoints.tablet,
          alignSelf: 'center',
        }}>
        {header ?? (
          <Header title={title} overline={overline} trailing={trailing} />
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={clsx(
              'grow gap-3 px-4 pt-2',
              footer ? 'pb-3' : 'pb-6',
            )}>
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="flex-row gap-2 px-4 pb-3 pt-2">{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
