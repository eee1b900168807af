import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {NameSheet} from 'components/NameSheet';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import type {CrewSummary} from 'data/redux/crews/queries';
import {isCrewOwner, type Crew, type CrewMember} from 'features/crews';
import {formatDate, translate} from 'i18n';
import {formatCrewName, formatMemberName} from 'i18n/crewText';

import {CrewEmblem} from '../parts/CrewEmblem';
import {ExitButton} from '../parts/ExitButton';
import {MemberMenu} from './MemberMenu';
import {
  useMembersViewModel,
  type MembersViewModel,
} from './useMembersViewModel';

function MemberRow({
  crew,
  member: {authorRef, joinedAt},
  viewModel,
}: {
  crew: Crew;
  member: CrewMember;
  viewModel: MembersViewModel;
}): ReactElement {
  const name = formatMemberName(crew, authorRef);
  const isMe = authorRef === crew.myRef;
  return (
    <ListRow
      leading={<Avatar name={name} isMe={isMe} />}
      title={isMe ? translate('crews.members.you', {name}) : name}
      subtitle={
        viewModel.isBlocked(authorRef)
          ? translate('crews.members.blocked')
          : translate('crews.members.joined', {
              day: formatDate(joinedAt, {
                day: 'numeric',
                month: 'short',
                year: 'numeric',
              }),
            })
      }
      trailing={
        authorRef === crew.ownerRef ? (
          <Tag label={translate('crews.members.owner')} />
        ) : undefined
      }
      onPress={() => viewModel.selectMember(authorRef)}
    />
  );
}

export function Members({summary}: {summary: CrewSummary}): ReactElement {
  const {crew, reportCount} = summary;
  const viewModel = useMembersViewModel(crew);
  const {members, selectedRef} = viewModel;
  const isOwner = isCrewOwner(crew);
  const closeSheet = (): void => viewModel.selectMember(null);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-6 pt-2">
      <Card className="flex-row items-center gap-3">
        <CrewEmblem crew={crew} size={60} />
        <View className="flex-1">
          <Text variant="heading">{formatCrewName(crew)}</Text>
          <Text variant="caption" tone="secondary">
            {translate('crews.memberCount', {count: members.length})}
          </Text>
        </View>
        {isOwner && (
          <IconButton
            icon={Pencil}
            label={translate('crews.form.editTitle')}
            onPress={viewModel.openEditor}
          />
        )}
      </Card>
      {members.length > 0 && (
        <Card padding="rows">
          {members.map(member => (
            <MemberRow
              key={member.authorRef}
              crew={crew}
              member={member}
              viewModel={viewModel}
            />
          ))}
        </Card>
      )}
      {isOwner && (
        <Card padding="rows">
          <ListRow
            icon={Flag}
            title={translate('crews.moderation.title')}
            subtitle={
              reportCount > 0
                ? translate('crews.moderation.count', {count: reportCount})
                : translate('crews.moderation.emptyTitle')
            }
            onPress={viewModel.openReports}
          />
        </Card>
      )}
      <ExitButton crew={crew} />
      {isOwner && members.length > 1 && (
        <Text variant="caption" tone="secondary" className="text-center">
          {translate('crews.members.deleteHint')}
        </Text>
      )}
      {selectedRef === crew.myRef && (
        <NameSheet
          title={translate('crews.form.myName')}
          initialName={formatMemberName(crew, crew.myRef)}
          onSubmit={viewModel.renameMe}
          onClose={closeSheet}
        />
      )}
      {selectedRef !== null && selectedRef !== crew.myRef && (
        <MemberMenu crew={crew} authorRef={selectedRef} viewModel={viewModel} />
      )}
    </ScrollView>
  );
}
