import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BadgeBurst} from 'components/BadgeMedal/BadgeBurst';
import {GradientFill} from 'components/GradientFill';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useListBadgesQuery} from 'data/redux/badges/queries';
import {markBadgesAnnounced} from 'data/redux/badges/slice';
import {isBadgeUnlocked, type Badge} from 'features/badges';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {joinDetails, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';
import {breakpoints, gradients, shadows} from 'theme/tokens';

const DISPLAY_DURATION_MS = 10_000;
/** The tab bar's height and a margin. */
const BOTTOM_OFFSET = 68;

function UnlockCard({badges}: {badges: Badge[]}): ReactElement {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isSingle = badges.length === 1;
  const title = isSingle
    ? translate('badges.unlocked')
    : translate('badges.unlockedCount', {count: badges.length});
  const names = joinDetails(
    ...badges.map(({key}) => translate(`badges.names.${key}`)),
  );
  const label = `${title}: ${names}`;
  useAnnouncement(label);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(markBadgesAnnounced()),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, badges.length]);

  function openBadges(): void {
    dispatch(markBadgesAnnounced());
    if (isSingle) {
      navigation.navigate('Badge', {badgeKey: badges[0].key});
    } else {
      navigation.navigate('Badges');
    }
  }

  return (
    <View
      className="absolute inset-x-3 items-center"
      style={{
        bottom: insets.bottom + BOTTOM_OFFSET,
        pointerEvents: 'box-none',
      }}>
      <View
        className="w-full rounded-xl"
        style={{maxWidth: breakpoints.tablet, boxShadow: shadows.action}}>
        <View className="flex-row items-start overflow-hidden rounded-xl border border-highlight/60 bg-card">
          <GradientFill colors={gradients.stage} />
          <Pressable
            role="button"
            aria-label={label}
            onPress={openBadges}
            className="flex-1 flex-row items-center gap-1 active:opacity-70">
            <BadgeBurst badge={badges[0]} size={108} />
            <View className="flex-1 py-2">
              <Text variant="label" tone="highlight" isCompact>
                {title}
              </Text>
              <Text
                variant={isSingle ? 'figure' : 'bodyStrong'}
                numberOfLines={3}
                isCompact>
                {names}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon={X}
            variant="plain"
            label={translate('badges.dismiss')}
            onPress={() => dispatch(markBadgesAnnounced())}
          />
        </View>
      </View>
    </View>
  );
}

/**
 * Announces all new badges in one card above the tab bar. It waits for the tabs
 * to be in front with no match live, so an undo from the Summary comes first.
 */
export function BadgeUnlockHost(): ReactElement | null {
  const isFocused = useIsFocused();
  const isMatchLive = useAppSelector(state => state.liveMatch.match !== null);
  const keys = useAppSelector(state => state.badges.unannouncedKeys);
  const {data: badges = []} = useListBadgesQuery();
  const newBadges = badges.filter(
    badge => keys.includes(badge.key) && isBadgeUnlocked(badge),
  );
  return isFocused && !isMatchLive && newBadges.length > 0 ? (
    <UnlockCard badges={newBadges} />
  ) : null;
}
