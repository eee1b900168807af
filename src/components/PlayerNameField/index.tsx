import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {NameChip} from 'components/NameChip';
import {TextField} from 'components/TextField';
import {selectPlayers} from 'data/redux/players/selectors';
import {includesName, MAX_PLAYER_COUNT, parsePlayerList} from 'features/events';
import {
  filterByName,
  findByName,
  findNameError,
  normalizeName,
} from 'features/players';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

/** Typing narrows the suggestions. */
const MAX_SUGGESTION_COUNT = 10;

type PlayerNameFieldProps = {
  text: string;
  /** The players who already take part. */
  takenNames: readonly string[];
  onChangeText(text: string): void;
  onAdd(name: string): void;
  /** Receives a text that holds several names. Without it, such a text is refused. */
  onAddList?(text: string): void;
};

/** Adds one player after another, typed or picked from People. */
export function PlayerNameField({
  text,
  takenNames,
  onChangeText,
  onAdd,
  onAddList,
}: PlayerNameFieldProps): ReactElement {
  const [error, setError] = useState<string | null>(null);
  const players = useAppSelector(selectPlayers).filter(
    player => player.name !== '' && !player.isRemoved,
  );
  const suggestions = filterByName(players, text)
    .filter(player => !includesName(takenNames, player.name))
    .slice(0, MAX_SUGGESTION_COUNT);

  function findError(name: string): string | null {
    const nameError = findNameError(name);
    if (nameError) {
      return translate(`common.nameError.${nameError}`);
    }
    if (includesName(takenNames, name)) {
      return translate('events.name.taken', {name});
    }
    return takenNames.length >= MAX_PLAYER_COUNT
      ? translate('events.name.full')
      : null;
  }

  function addName(nameText: string): void {
    const name = findByName(players, nameText)?.name ?? normalizeName(nameText);
    const nextError = findError(name);
    setError(nextError);
    if (!nextError) {
      onChangeText('');
      onAdd(name);
    }
  }

  function submitText(): void {
    const isList =
      !findByName(players, text) && (parsePlayerList(text)?.length ?? 0) > 1;
    if (!isList) {
      addName(text);
    } else if (onAddList) {
      onAddList(text);
    } else {
      setError(translate('events.name.several'));
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <TextField
            label={translate('events.name.label')}
            isLabelHidden
            placeholder={translate('events.name.label')}
            value={text}
            error={error}
            onChangeText={nextText => {
              setError(null);
              onChangeText(nextText);
            }}
            onSubmitEditing={submitText}
            submitBehavior="submit"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
          />
        </View>
        <View className="pt-0.5">
          <IconButton
            icon={Plus}
            variant="accent"
            label={translate('events.name.add')}
            onPress={submitText}
          />
        </View>
      </View>
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map(({id, name}) => (
            <NameChip
              key={id}
              name={name}
              action="add"
              onPress={() => addName(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
