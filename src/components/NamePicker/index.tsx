import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {
  filterByName,
  findByName,
  findNameError,
  normalizeName,
} from 'features/players';
import {translate} from 'i18n';

/** Typing narrows the list, so further rows would only slow the sheet. */
const MAX_ROW_COUNT = 30;

type NamedItem = {id: string; name: string};

type NamePickerProps<Item> = {
  items: readonly Item[];
  /** Items that exist but cannot be picked now. */
  takenIds?: readonly string[];
  renderLeading(item: Item): ReactNode;
  onPick(id: string): void;
  onCreate(name: string): void;
  clearAction?: {label: string; onPress(): void};
};

/** Searches `items` by name. A new name can be added; an existing one is offered instead. */
export function NamePicker<Item extends NamedItem>({
  items,
  takenIds = [],
  renderLeading,
  onPick,
  onCreate,
  clearAction,
}: NamePickerProps<Item>): ReactElement {
  const [text, setText] = useState('');
  const name = normalizeName(text);
  const nameError = findNameError(text);
  const existing = findByName(items, text);
  const isTaken = existing !== undefined && takenIds.includes(existing.id);
  const canCreate = !nameError && !existing;
  const candidates = filterByName(items, text).filter(
    item => !takenIds.includes(item.id),
  );

  function getError(): string | null {
    if (isTaken) {
      return translate('match.picker.taken', {name: existing.name});
    }
    return nameError === 'tooLong'
      ? translate('common.nameError.tooLong')
      : null;
  }

  function submitText(): void {
    if (canCreate) {
      onCreate(name);
    } else if (existing && !isTaken) {
      onPick(existing.id);
    }
  }

  return (
    <View className="min-h-48 gap-1">
      <TextField
        label={translate('match.picker.nameLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={getError()}
        autoFocus={items.length === 0}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {canCreate && (
        <ListRow
          icon={Plus}
          title={translate('match.picker.add', {name})}
          trailing={null}
          onPress={submitText}
        />
      )}
      {clearAction && name === '' && (
        <ListRow
          icon={X}
          title={clearAction.label}
          trailing={null}
          onPress={clearAction.onPress}
        />
      )}
      {candidates.slice(0, MAX_ROW_COUNT).map(item => (
        <ListRow
          key={item.id}
          leading={renderLeading(item)}
          title={item.name}
          trailing={null}
          onPress={() => onPick(item.id)}
        />
      ))}
      {candidates.length === 0 && name === '' && (
        <Text variant="caption" tone="secondary" className="pt-2">
          {translate('match.picker.hint')}
        </Text>
      )}
    </View>
  );
}
