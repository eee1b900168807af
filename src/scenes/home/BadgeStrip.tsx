import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from 'components/Icon';
import {QueryContent} from 'components/QueryContent';
import {Text} from 'components/Text';
import {useListBadgesQuery} from 'data/redux/badges/queries';
import {selectFeaturedBadges} from 'features/badges';
import {translate} from 'i18n';
import {BadgeTile} from 'scenes/badges/BadgeTile';
import {formatBadgeCount} from 'scenes/badges/useBadgeTexts';
import {useStackNavigation} from 'scenes/navigation/routes';
import {colors} from 'theme/tokens';

const STRIP_BADGE_COUNT = 4;

export function BadgeStrip(): ReactElement {
  const navigation = useStackNavigation();
  const badgesQuery = useListBadgesQuery();
  return (
    <QueryContent query={badgesQuery} skeletonHeights={[124]}>
      {badges => (
        <View className="-mt-1.5">
          <Pressable
            role="button"
            aria-label={translate('badges.seeAll', {
              countText: formatBadgeCount(badges),
            })}
            onPress={() => navigation.navigate('Badges')}
            className="min-h-11 flex-row items-center gap-1 active:opacity-60">
            <Text variant="label" tone="secondary" className="flex-1">
              {translate('badges.title')}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatBadgeCount(badges)}
            </Text>
            <Icon icon={ChevronRight} color={colors.textSecondary} size={16} />
          </Pressable>
          <View className="flex-row">
            {selectFeaturedBadges(badges, STRIP_BADGE_COUNT).map(badge => (
              <BadgeTile key={badge.key} badge={badge} isCompact />
            ))}
          </View>
        </View>
      )}
    </QueryContent>
  );
}
