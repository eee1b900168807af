import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {UndoButton} from 'components/UndoButton';
import {listScoreStatuses, translate} from 'i18n';

import type {LiveScoreViewModel} from './useLiveScoreViewModel';

/** Two tags fit the band's height. */
const MAX_STATUS_COUNT = 2;

/** Undo, what is at stake, and the pickleball call. */
export function StatusBand({
  viewModel,
}: {
  viewModel: LiveScoreViewModel;
}): ReactElement {
  const {scoreboard, state, match, isEditable} = viewModel;
  const isSunlight = viewModel.settings.isSunlightMode;
  const statuses = listScoreStatuses(scoreboard, state.rules).slice(
    0,
    MAX_STATUS_COUNT,
  );
  const hasActions = match.actions.length > 0;
  const isHintShown =
    isEditable && statuses.length === 0 && !scoreboard.scoreCall;
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 px-1',
        isEditable ? 'min-h-18' : 'min-h-11',
      )}>
      {isEditable && (
        <UndoButton
          isDisabled={!hasActions}
          isSunlight={isSunlight}
          onPress={viewModel.undoAction}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="shrink items-end gap-1">
          {statuses.map(({label, isUrgent}) => (
            <Tag
              key={label}
              label={label}
              tone={isUrgent ? 'highlight' : 'teamA'}
            />
          ))}
          {isHintShown && (
            <Text
              tone={isSunlight ? 'inverseSecondary' : 'secondary'}
              isCompact
              className="text-right">
              {translate(
                hasActions ? 'liveScore.holdToEnd' : 'liveScore.firstTapHint',
              )}
            </Text>
          )}
        </View>
        {scoreboard.scoreCall !== null && (
          <Text variant="display" tone={isSunlight ? 'inverse' : 'primary'}>
            {scoreboard.scoreCall}
          </Text>
        )}
      </View>
    </View>
  );
}
