import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {Crew, CrewPost, SharedNight} from 'features/crews';
import {translate} from 'i18n';
import {formatMemberName, formatPostTime} from 'i18n/crewText';
import {colors} from 'theme/tokens';

import {PostPhoto} from './PostPhoto';
import {PostText} from './PostText';
import {ResultCard} from './ResultCard';

type PostViewProps = {
  crew: Crew;
  post: CrewPost;
  onOpenMenu?(post: CrewPost): void;
  onOpenNight?(night: SharedNight): void;
};

function PostBody({crew, post, onOpenNight}: PostViewProps): ReactElement {
  const {content, crewId, mediaId, authorRef} = post;
  if (!content) {
    return <Text tone="secondary">{translate('crews.feed.unreadable')}</Text>;
  }
  const result = content.kind === 'result' ? content.result : null;
  return (
    <>
      {content.kind === 'photo' && mediaId && (
        <PostPhoto
          photo={{crewId, mediaId, authorRef, mimeType: content.photo.mimeType}}
          aspectRatio={content.photo.width / content.photo.height}
          label={translate('crews.photo.by', {
            name: formatMemberName(crew, authorRef),
          })}
        />
      )}
      {result && (
        <ResultCard
          result={result}
          onPress={
            result.kind === 'event' && onOpenNight
              ? () => onOpenNight(result)
              : undefined
          }
        />
      )}
      {content.text !== '' && <PostText text={content.text} />}
    </>
  );
}

function formatPendingStatus({failureCode}: CrewPost): string {
  // The connection banner already explains an unreachable server.
  return failureCode && failureCode !== 'unavailable'
    ? translate('crews.feed.pendingReason', {
        reason: translate(`crews.errors.${failureCode}`),
      })
    : translate('crews.feed.pending');
}

function PostStatus({post}: {post: CrewPost}): ReactElement | null {
  const isPending = post.id === null;
  if (!isPending && !post.isReported) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        icon={isPending ? Clock : Flag}
        color={colors.highlight}
        size={14}
      />
      <Text variant="caption" tone="highlight" className="flex-1">
        {isPending
          ? formatPendingStatus(post)
          : translate('crews.feed.reported')}
      </Text>
    </View>
  );
}

export function PostView(props: PostViewProps): ReactElement {
  const {crew, post, onOpenMenu} = props;
  const name = formatMemberName(crew, post.authorRef);
  return (
    <View className="flex-row gap-2.5 py-2.5">
      <Avatar name={name} isMe={post.authorRef === crew.myRef} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-1.5 pr-9">
          <Text variant="bodyStrong" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="caption" tone="secondary" isCompact>
            {formatPostTime(post.createdAt)}
          </Text>
        </View>
        <PostBody {...props} />
        <PostStatus post={post} />
      </View>
      {onOpenMenu && (
        <View className="absolute right-0 top-0">
          <IconButton
            icon={Ellipsis}
            variant="plain"
            color={colors.textSecondary}
            label={translate('crews.menu.open', {name})}
            onPress={() => onOpenMenu(post)}
          />
        </View>
      )}
    </View>
  );
}
