import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {BadgeMedal} from 'components/BadgeMedal';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ProgressTrack} from 'components/ProgressTrack';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useListBadgesQuery} from 'data/redux/badges/queries';
import {isBadgeUnlocked, type Badge} from 'features/badges';
import {useImageExport} from 'hooks/useImageExport';
import {translate} from 'i18n';
import {useBadgeTexts} from 'scenes/badges/useBadgeTexts';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

import {BadgePoster, POSTER_SIZE} from './BadgePoster';

const MAX_POSTER_WIDTH = 400;
/** The scene's padding and the poster's border, on both sides. */
const POSTER_MARGIN = 34;

/** A multiple of 4 gives the 4:5 poster a whole height, so its export has no partly drawn row. */
function getPosterWidth(windowWidth: number): number {
  const maxWidth = Math.min(MAX_POSTER_WIDTH, windowWidth - POSTER_MARGIN);
  return 4 * Math.floor(maxWidth / 4);
}

function LockedBadge({badge}: {badge: Badge}): ReactElement {
  const {name, goal, status} = useBadgeTexts(badge);
  return (
    <View className="w-full max-w-96 grow items-center justify-center gap-2 self-center pb-10">
      <BadgeMedal badge={badge} width={168} />
      <Text role="heading" variant="title" className="pt-3 text-center">
        {name}
      </Text>
      <Text tone="secondary" className="text-center">
        {goal}
      </Text>
      <Card className="mt-4 gap-2 self-stretch">
        <Text variant="label" tone="secondary">
          {translate('badges.yourProgress')}
        </Text>
        <Text variant="figure">{status}</Text>
        <ProgressTrack ratio={badge.progress / badge.target} />
      </Card>
    </View>
  );
}

function UnlockedBadgeScreen({badge}: {badge: Badge}): ReactElement {
  const navigation = useStackNavigation();
  const windowWidth = useWindowDimensions().width;
  const {viewRef, isExporting, saveImage, shareImage} =
    useImageExport(POSTER_SIZE);
  const {matchId} = badge;
  return (
    <Screen
      title={translate('badges.detailTitle')}
      footer={
        <>
          <Button
            label={translate('common.save')}
            variant="secondary"
            isDisabled={isExporting}
            onPress={saveImage}
            className="flex-1"
          />
          <Button
            label={translate('common.share')}
            icon={Share}
            isBusy={isExporting}
            onPress={shareImage}
            className="flex-1"
          />
        </>
      }>
      <View className="grow items-center justify-center gap-3">
        <View className="overflow-hidden rounded-xl border border-cardBorder">
          <BadgePoster
            ref={viewRef}
            badge={badge}
            width={getPosterWidth(windowWidth)}
          />
        </View>
        {matchId !== null && (
          <Button
            label={translate('badges.openMatch')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('MatchSummary', {matchId})}
          />
        )}
      </View>
    </Screen>
  );
}

export default function BadgeScene(): ReactElement {
  const {badgeKey} = useRouteParams<'Badge'>();
  const {data: badges, isError, refetch} = useListBadgesQuery();
  const badge = badges?.find(({key}) => key === badgeKey);
  if (badge && isBadgeUnlocked(badge)) {
    return <UnlockedBadgeScreen badge={badge} />;
  }
  return (
    <Screen title={translate('badges.detailTitle')}>
      <QueryContent
        query={{data: badge, isError, refetch}}
        skeletonHeights={[440]}>
        {lockedBadge => <LockedBadge badge={lockedBadge} />}
      </QueryContent>
    </Screen>
  );
}
