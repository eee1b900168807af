import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

import {GradientFill} from 'components/GradientFill';

type CardProps = ViewProps & {
  /** Makes the whole card a button. */
  onPress?(): void;
  gradient?: readonly string[];
  /** `rows` leaves the vertical padding to `ListRow` and `SwitchRow` children. */
  padding?: 'regular' | 'rows' | 'none';
};

const PADDING_CLASSES = {regular: 'p-3.5', rows: 'px-3.5 py-1', none: ''};

export function Card({
  onPress,
  gradient,
  padding = 'regular',
  className,
  children,
  ...props
}: CardProps): ReactElement {
  const cardClass = clsx(
    'overflow-hidden rounded-lg border border-cardBorder bg-card',
    PADDING_CLASSES[padding],
    className,
  );
  const content = (
    <>
      {gradient && <GradientFill colors={gradient} />}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(cardClass, 'active:opacity-70')}
      {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={cardClass} {...props}>
      {content}
    </View>
  );
}
