import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BackButton} from 'components/BackButton';
import {Text} from 'components/Text';

type HeaderProps = {title: string; trailing?: ReactNode};

export function StackHeader({title, trailing}: HeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4">
      <BackButton />
      <Text
        role="heading"
        variant="heading"
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        isCompact
        numberOfLines={1}
        className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-13 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}

export function TabHeader({
  title,
  overline,
  trailing,
}: HeaderProps & {overline?: string}): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-1">
      <View className="shrink" style={{marginRight: 'auto'}}>
        {overline !== undefined && (
          <Text variant="caption" tone="secondary" isCompact numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
