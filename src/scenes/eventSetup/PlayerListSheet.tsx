import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {
  usePlayerListViewModel,
  type ListRowModel,
} from './usePlayerListViewModel';

type PlayerListSheetProps = {
  initialText: string;
  takenNames: readonly string[];
  onConfirm(names: string[]): void;
  onClose(): void;
};

function NameRow({
  row,
  onPress,
}: {
  row: ListRowModel;
  onPress(): void;
}): ReactElement {
  const unselectedIcon = row.isDisabled ? CircleSlash : Circle;
  return (
    <Pressable
      role="checkbox"
      aria-checked={row.isSelected}
      disabled={row.isDisabled}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2 py-1 pr-2 active:opacity-60 ${
        row.note ? 'w-full' : 'min-w-[50%] max-w-full'
      }`}>
      <Icon
        icon={row.isSelected ? CircleCheck : unselectedIcon}
        color={row.isSelected ? colors.teamA : colors.textMuted}
      />
      <View className="shrink">
        <Text
          variant="bodyStrong"
          tone={row.isSelected ? 'primary' : 'secondary'}
          numberOfLines={2}>
          {row.name}
        </Text>
        {row.note !== null && (
          <Text variant="caption" tone="highlight">
            {row.note}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Takes a pasted list and shows the names in it for confirmation. */
export function PlayerListSheet({
  initialText,
  takenNames,
  onConfirm,
  onClose,
}: PlayerListSheetProps): ReactElement {
  const viewModel = usePlayerListViewModel(initialText, takenNames);
  const {rows, selectedNames} = viewModel;
  const count = selectedNames.length;
  return (
    <Sheet
      title={translate('events.setup.paste')}
      onClose={onClose}
      footer={
        <Button
          label={
            count > 0
              ? translate('events.list.confirm', {count})
              : translate('events.list.confirmNone')
          }
          isDisabled={count === 0}
          onPress={() => onConfirm(selectedNames)}
        />
      }>
      <TextField
        label={translate('events.list.label')}
        placeholder={translate('events.list.hint')}
        value={viewModel.text}
        error={viewModel.error}
        onChangeText={viewModel.setText}
        multiline
        autoFocus
        autoCorrect={false}
        className="h-28"
      />
      <View className="flex-row flex-wrap">
        {rows.map((row, index) => (
          <NameRow
            key={index}
            row={row}
            onPress={() => viewModel.toggleName(row.name)}
          />
        ))}
      </View>
    </Sheet>
  );
}
