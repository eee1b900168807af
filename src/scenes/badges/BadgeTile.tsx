import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {BadgeMedal} from 'components/BadgeMedal';
import {Text} from 'components/Text';
import {isBadgeUnlocked, type Badge} from 'features/badges';
import {joinDetails} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useBadgeTexts} from './useBadgeTexts';

type BadgeTileProps = {
  badge: Badge;
  /** The small form of the Home strip, without the date or progress. */
  isCompact?: boolean;
};

export function BadgeTile({
  badge,
  isCompact = false,
}: BadgeTileProps): ReactElement {
  const navigation = useStackNavigation();
  const {name, status} = useBadgeTexts(badge);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(name, status)}
      onPress={() => navigation.navigate('Badge', {badgeKey: badge.key})}
      className="flex-1 items-center px-0.5 active:opacity-60">
      <BadgeMedal badge={badge} width={isCompact ? 58 : 76} />
      <Text
        variant={isCompact ? 'footnoteStrong' : 'captionStrong'}
        tone={isBadgeUnlocked(badge) ? 'primary' : 'secondary'}
        isCompact
        className="self-stretch pt-1.5 text-center">
        {name}
      </Text>
      {!isCompact && (
        <Text
          variant="footnote"
          tone="secondary"
          isCompact
          className="text-center">
          {status}
        </Text>
      )}
    </Pressable>
  );
}
