import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {MyNameSheet} from 'components/MyNameSheet';
import {PlayerPickerSheet} from 'components/PlayerPickerSheet';
import {Text} from 'components/Text';
import {
  listLineupIds,
  MY_PLAYER_ID,
  type Lineup,
  type LineupSlot,
} from 'features/players';
import {TEAMS} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';

import {PlayerSlot} from './PlayerSlot';

type LineupEditorProps = {
  lineup: Lineup;
  servingSlot?: LineupSlot;
  onChange(slot: LineupSlot, playerId: string | null): void;
};

/** Both teams' slots. The user's own slot edits their name instead. */
export function LineupEditor({
  lineup,
  servingSlot,
  onChange,
}: LineupEditorProps): ReactElement {
  const {getSlotName} = usePlayerNames();
  const [editedSlot, setEditedSlot] = useState<LineupSlot | null>(null);
  const editedId =
    editedSlot && lineup[editedSlot.team][editedSlot.playerIndex];
  const closeSheet = (): void => setEditedSlot(null);

  function fillSlot(slot: LineupSlot, playerId: string | null): void {
    closeSheet();
    onChange(slot, playerId);
  }

  function renderSlot(slot: LineupSlot): ReactElement {
    const playerId = lineup[slot.team][slot.playerIndex];
    const name = getSlotName(lineup, slot);
    return (
      <PlayerSlot
        key={slot.playerIndex}
        name={playerId === null ? null : name}
        label={
          playerId === null ? `${translate('match.addPlayer')}: ${name}` : name
        }
        isMe={playerId === MY_PLAYER_ID}
        isServing={
          servingSlot?.team === slot.team &&
          servingSlot.playerIndex === slot.playerIndex
        }
        onPress={() => setEditedSlot(slot)}
      />
    );
  }

  return (
    <View className="gap-3">
      {TEAMS.map(team => (
        <View key={team} className="gap-2">
          <Text variant="label" tone={`team${team}`}>
            {translate(`match.team.${team}`)}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {lineup[team].map((_id, playerIndex) =>
              renderSlot({team, playerIndex}),
            )}
          </View>
        </View>
      ))}
      {editedId === MY_PLAYER_ID && <MyNameSheet onClose={closeSheet} />}
      {editedSlot && editedId !== MY_PLAYER_ID && (
        <PlayerPickerSheet
          takenIds={listLineupIds(lineup)}
          onPick={playerId => fillSlot(editedSlot, playerId)}
          onClear={editedId ? () => fillSlot(editedSlot, null) : undefined}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
