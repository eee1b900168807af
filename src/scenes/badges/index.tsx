import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Card} from 'components/Card';
import {ProgressTrack} from 'components/ProgressTrack';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {useListBadgesQuery} from 'data/redux/badges/queries';
import {isBadgeUnlocked, sortBadges, type Badge} from 'features/badges';
import {translate} from 'i18n';
import {breakpoints, colors, gradients} from 'theme/tokens';

import {BadgeTile} from './BadgeTile';
import {formatBadgeCount} from './useBadgeTexts';

function BadgeSection({
  label,
  badges,
}: {
  label: string;
  badges: Badge[];
}): ReactElement | null {
  const isTablet = useWindowDimensions().width >= breakpoints.tablet;
  if (badges.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      <View className="flex-row flex-wrap gap-y-4">
        {badges.map(badge => (
          <View
            key={badge.key}
            className="flex-row"
            style={{width: isTablet ? '16.66%' : '33.33%'}}>
            <BadgeTile badge={badge} />
          </View>
        ))}
      </View>
    </>
  );
}

function BadgeCollection({badges}: {badges: Badge[]}): ReactElement {
  const unlocked = badges.filter(isBadgeUnlocked);
  return (
    <>
      <Card gradient={gradients.highlight} className="gap-2">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display">{formatBadgeCount(badges)}</Text>
          <Text tone="secondary">{translate('badges.collected')}</Text>
        </View>
        <ProgressTrack
          ratio={unlocked.length / badges.length}
          color={colors.highlight}
        />
      </Card>
      <BadgeSection label={translate('badges.earned')} badges={unlocked} />
      <BadgeSection
        label={translate('badges.locked')}
        badges={badges.filter(badge => !isBadgeUnlocked(badge))}
      />
    </>
  );
}

export default function Badges(): ReactElement {
  const badgesQuery = useListBadgesQuery();
  return (
    <Screen title={translate('badges.title')} isWide>
      <QueryContent query={badgesQuery} skeletonHeights={[86, 280, 280]}>
        {badges => <BadgeCollection badges={sortBadges(badges)} />}
      </QueryContent>
    </Screen>
  );
}
