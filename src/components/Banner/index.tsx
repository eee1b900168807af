import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {colors} from 'theme/tokens';

type BannerProps = {
  text: string;
  icon?: LucideIcon;
  action?: {label: string; onPress(): void};
};

/** A lasting condition and the way out of it. */
export function Banner({
  text,
  icon = TriangleAlert,
  action,
}: BannerProps): ReactElement {
  useAnnouncement(text);
  return (
    <View
      role="alert"
      className="min-h-11 flex-row items-center gap-2 rounded-md bg-highlightSurface px-3">
      <Icon icon={icon} color={colors.highlight} size={17} />
      <Text variant="captionStrong" tone="highlight" className="flex-1 py-2">
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] justify-center active:opacity-60">
          <Text variant="captionStrong" className="text-right">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
