import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {CrewSummary} from 'data/redux/crews/queries';
import {isPublished, listActiveMembers} from 'features/crews';
import {translate} from 'i18n';
import {formatCrewName, formatPostSummary, formatPostTime} from 'i18n/crewText';
import {CrewEmblem} from 'scenes/crew/parts/CrewEmblem';

import {AvatarStack} from './AvatarStack';
import {UnreadBadge} from './UnreadBadge';

function formatActivity({crew, lastPost}: CrewSummary): string {
  if (crew.status !== 'active') {
    return translate(`crews.status.${crew.status}`);
  }
  return lastPost
    ? formatPostSummary(crew, lastPost)
    : translate('crews.list.noPosts');
}

export function CrewCard({
  summary,
  onPress,
}: {
  summary: CrewSummary;
  onPress(): void;
}): ReactElement {
  const {crew, lastPost, unreadCount, reportCount} = summary;
  const isActive = crew.status === 'active';
  const activeTone = unreadCount > 0 ? 'primary' : 'secondary';
  return (
    <Card className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <CrewEmblem crew={crew} size={56} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {formatCrewName(crew)}
          </Text>
          <Text
            variant="caption"
            tone={isActive ? activeTone : 'highlight'}
            numberOfLines={2}>
            {formatActivity(summary)}
          </Text>
        </View>
        <UnreadBadge count={unreadCount} size={24} />
      </View>
      {isActive && (
        <View className="flex-row flex-wrap items-center gap-x-2 border-t border-cardBorder pt-2.5">
          <AvatarStack crew={crew} />
          <Text
            variant="caption"
            tone={reportCount > 0 ? 'highlight' : 'secondary'}
            className="grow">
            {reportCount > 0
              ? translate('crews.moderation.count', {count: reportCount})
              : translate('crews.memberCount', {
                  count: listActiveMembers(crew).length,
                })}
          </Text>
          {lastPost && (
            <Text
              variant="caption"
              tone={isPublished(lastPost) ? 'secondary' : 'highlight'}>
              {isPublished(lastPost)
                ? formatPostTime(lastPost.createdAt)
                : translate('crews.feed.pending')}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
