import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {showNotice} from 'data/redux/notice/slice';
import {mergePlayers} from 'data/redux/people/thunks';
import {selectPlayers} from 'data/redux/players/selectors';
import type {MergeConflict} from 'features/people';
import {filterByName, MY_PLAYER_ID} from 'features/players';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatDate, translate} from 'i18n';
import {colors} from 'theme/tokens';

/** Typing narrows the list, so further rows would only slow the sheet. */
const MAX_CANDIDATE_COUNT = 30;

type NamedPlayer = {id: string; name: string};
type MergeNames = {fromName: string; toName: string};

type MergeSheetProps = {
  /** The duplicate, which the merge removes. */
  player: NamedPlayer;
  onMerged(): void;
  onClose(): void;
};

function formatConflict(conflict: MergeConflict, names: MergeNames): string {
  return conflict.type === 'match'
    ? translate('people.merge.conflict.match', {
        ...names,
        date: formatDate(conflict.startedAt, {dateStyle: 'long'}),
      })
    : translate('people.merge.conflict.event', {...names, name: conflict.name});
}

function CandidateList({
  player,
  onPick,
}: {
  player: NamedPlayer;
  onPick(target: NamedPlayer): void;
}): ReactElement {
  const {getPlayerName} = usePlayerNames();
  const [searchText, setSearchText] = useState('');
  const otherPlayers = useAppSelector(selectPlayers)
    .filter(({id, isRemoved}) => id !== player.id && !isRemoved)
    .map(({id}) => ({id, name: getPlayerName(id)}));
  const candidates = filterByName(otherPlayers, searchText);
  return (
    <View className="min-h-48 gap-1">
      <Text tone="secondary" className="pb-2">
        {translate('people.merge.question', {name: player.name})}
      </Text>
      <TextField
        label={translate('people.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
      />
      {candidates.slice(0, MAX_CANDIDATE_COUNT).map(({id, name}) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} isMe={id === MY_PLAYER_ID} />}
          title={name}
          subtitle={id === MY_PLAYER_ID ? translate('people.you') : undefined}
          onPress={() => onPick({id, name})}
        />
      ))}
      {candidates.length === 0 && (
        <Text tone="secondary" className="pt-2">
          {translate('people.noSearchResult')}
        </Text>
      )}
    </View>
  );
}

/** Picks the player who stays, then asks for confirmation in the same sheet. */
export function MergeSheet({
  player,
  onMerged,
  onClose,
}: MergeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  const [target, setTarget] = useState<NamedPlayer | null>(null);
  const [conflict, setConflict] = useState<MergeConflict | null>(null);
  const title = translate('people.merge.title');

  if (!target) {
    return (
      <Sheet title={title} onClose={onClose}>
        <CandidateList player={player} onPick={setTarget} />
      </Sheet>
    );
  }

  const names = {fromName: player.name, toName: target.name};
  const confirmMerge = (): Promise<void> =>
    runCommand(async () => {
      const foundConflict = await dispatch(mergePlayers(player.id, target.id));
      setConflict(foundConflict);
      if (!foundConflict) {
        const text = translate('people.merge.done', names);
        dispatch(showNotice({text, tone: 'success'}));
        onMerged();
      }
    });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {!conflict && (
            <Button
              label={translate('people.merge.confirm')}
              isBusy={isRunning}
              onPress={confirmMerge}
            />
          )}
          <Button
            label={translate('people.merge.chooseAgain')}
            variant="secondary"
            isDisabled={isRunning}
            onPress={() => {
              setTarget(null);
              setConflict(null);
            }}
          />
        </>
      }>
      <View className="flex-row items-center justify-center gap-4 py-2">
        <Avatar name={player.name} size={56} />
        <Icon icon={ArrowRight} color={colors.textSecondary} size={24} />
        <Avatar
          name={target.name}
          isMe={target.id === MY_PLAYER_ID}
          size={56}
        />
      </View>
      {conflict ? (
        <Banner text={formatConflict(conflict, names)} />
      ) : (
        <Text tone="secondary">{translate('people.merge.message', names)}</Text>
      )}
    </Sheet>
  );
}
