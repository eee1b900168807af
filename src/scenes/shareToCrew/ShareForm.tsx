import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';

import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import type {Crew, ResultSource} from 'features/crews';
import {MY_PLAYER_ID} from 'features/players';
import {translate} from 'i18n';
import {formatCrewName, formatMemberName} from 'i18n/crewText';
import {CrewEmblem} from 'scenes/crew/parts/CrewEmblem';
import {ResultCard} from 'scenes/crew/parts/ResultCard';

import {ChoiceRow} from './ChoiceRow';
import {MemberPickerSheet} from './MemberPickerSheet';
import {useShareViewModel} from './useShareViewModel';

export function ShareForm({
  source,
  crews,
}: {
  source: ResultSource;
  crews: Crew[];
}): ReactElement {
  const viewModel = useShareViewModel(source, crews);
  const {crew, selectedPlayer} = viewModel;
  return (
    <Screen
      title={translate('crews.share.title')}
      footer={
        <Button
          label={translate('crews.share.post')}
          icon={Send}
          className="flex-1"
          isBusy={viewModel.isBusy}
          isDisabled={viewModel.captionError !== null}
          onPress={viewModel.submitPost}
        />
      }>
      <ResultCard result={viewModel.result} />
      <TextField
        label={translate('crews.share.caption')}
        placeholder={translate('crews.share.captionPlaceholder')}
        value={viewModel.caption}
        onChangeText={viewModel.setCaption}
        error={viewModel.captionError}
        returnKeyType="done"
      />
      <SectionLabel label={translate('crews.share.crew')} />
      <Card
        padding="rows"
        role="radiogroup"
        aria-label={translate('crews.share.crew')}>
        {crews.map(item => (
          <ChoiceRow
            key={item.id}
            title={formatCrewName(item)}
            leading={<CrewEmblem crew={item} size={36} />}
            isSelected={item.id === crew.id}
            onPress={() => viewModel.selectCrew(item.id)}
          />
        ))}
      </Card>
      <SectionLabel label={translate('crews.share.players')} />
      <Text variant="caption" tone="secondary">
        {translate('crews.share.playersHint')}
      </Text>
      <Card padding="rows">
        {viewModel.players.map(({playerId, name, authorRef}) => (
          <ListRow
            key={playerId}
            leading={<Avatar name={name} isMe={playerId === MY_PLAYER_ID} />}
            title={name}
            subtitle={
              authorRef
                ? translate('crews.share.linkedTo', {
                    name: formatMemberName(crew, authorRef),
                  })
                : translate('crews.share.notLinked')
            }
            onPress={
              playerId === MY_PLAYER_ID
                ? undefined
                : () => viewModel.selectPlayer(playerId)
            }
          />
        ))}
      </Card>
      {selectedPlayer && (
        <MemberPickerSheet
          crew={crew}
          player={selectedPlayer}
          onSelect={viewModel.linkSelectedPlayer}
          onClose={() => viewModel.selectPlayer(null)}
        />
      )}
    </Screen>
  );
}
