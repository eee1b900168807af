import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {formatNumber, translate} from 'i18n';

const MAX_SHOWN_COUNT = 99;

export function UnreadBadge({
  count,
  size,
}: {
  count: number;
  size: number;
}): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={translate('crews.list.unread', {count})}
      className="items-center justify-center rounded-full bg-accent px-1"
      style={{height: size, minWidth: size}}>
      <FixedText size={size * 0.6} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : formatNumber(count)}
      </FixedText>
    </View>
  );
}
