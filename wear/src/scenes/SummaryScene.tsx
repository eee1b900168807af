import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import type {Match} from 'features/matches';
import {colors, radii} from 'theme/tokens';

import {Chip} from '../components/Chip';
import {UndoIcon} from '../components/icons';
import {Label} from '../components/Label';
import {Page} from '../components/Page';
import {useWear} from '../useWear';
import {useSummaryViewModel} from './useSummaryViewModel';

const OUTCOME_COLORS = {
  won: colors.teamA,
  lost: colors.teamB,
  unfinished: colors.highlight,
};

/** A longer score, which has three sets or tie-breaks, gets the smaller size. */
const MAX_LARGE_SCORE_LENGTH = 8;

export function SummaryScene({match}: {match: Match}): ReactElement {
  const {translate} = useWear();
  const viewModel = useSummaryViewModel(match);
  const {outcome, scoreText, figures, isOnPhone, canUndo} = viewModel;
  return (
    <Page>
      <View style={styles.result}>
        <View style={[styles.tag, {backgroundColor: OUTCOME_COLORS[outcome]}]}>
          <Label role="heading" weight="black" color={colors.black}>
            {translate(`match.outcome.${outcome}`).toUpperCase()}
          </Label>
        </View>
        <Label
          size={scoreText.length > MAX_LARGE_SCORE_LENGTH ? 17 : 27}
          weight="black">
          {scoreText}
        </Label>
        <View style={styles.figures}>
          {figures.map(({value, unit}) => (
            <View key={unit} accessible>
              <Label size={15} weight="black" style={styles.figureValue}>
                {value}
              </Label>
              <Label size={10} color={colors.textSecondary}>
                {unit}
              </Label>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.actions}>
        {canUndo && (
          <Pressable
            role="button"
            aria-label={translate('wear.undo')}
            onPress={viewModel.undoAction}
            style={({pressed}) => [styles.undo, pressed && styles.pressed]}>
            <UndoIcon />
          </Pressable>
        )}
        <View style={styles.done}>
          <Chip
            label={translate('wear.done')}
            variant="primary"
            onPress={viewModel.leaveSummary}
          />
        </View>
      </View>
      <Label size={11} color={colors.textSecondary}>
        {translate(isOnPhone ? 'wear.onPhone' : 'wear.onWatch')}
      </Label>
    </Page>
  );
}

const styles = StyleSheet.create({
  result: {alignItems: 'center'},
  tag: {paddingHorizontal: 9, borderRadius: 5},
  figures: {flexDirection: 'row', gap: 14},
  figureValue: {lineHeight: 17},
  actions: {flexDirection: 'row', gap: 5, width: '86%'},
  undo: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  pressed: {opacity: 0.7},
  done: {flex: 1},
});
