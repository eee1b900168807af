import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {colors} from 'theme/tokens';

import {HeartIcon, UndoIcon} from '../components/icons';
import {Label} from '../components/Label';
import {useWear} from '../useWear';
import type {ScoreViewModel} from './useScoreViewModel';

type ScoreBandProps = {viewModel: ScoreViewModel};

/** A long name is shortened, never the side. */
function StatusLine({viewModel}: ScoreBandProps): ReactElement {
  const {statusText, serverName, sideText} = viewModel;
  const textProps = {allowFontScaling: false, size: 11, numberOfLines: 1};
  return statusText === null ? (
    <View style={styles.serve}>
      <Label {...textProps} style={styles.serverName}>
        {serverName}
      </Label>
      <Label
        {...textProps}
        color={colors.textSecondary}
        style={styles.serveSide}>
        {sideText}
      </Label>
    </View>
  ) : (
    <Label {...textProps} weight="black" color={colors.highlight}>
      {statusText}
    </Label>
  );
}

/** Undo, the games or the call, and the heart rate. It separates the halves, so none of it scores. */
export function ScoreBand({viewModel}: ScoreBandProps): ReactElement {
  const {translate} = useWear();
  const {bpm, canUndo} = viewModel;
  return (
    <View style={styles.band}>
      <Pressable
        role="button"
        aria-label={translate('wear.undo')}
        disabled={!canUndo}
        onPress={viewModel.undoAction}
        style={({pressed}) => [
          styles.side,
          (pressed || !canUndo) && styles.dimmed,
        ]}>
        <UndoIcon />
      </Pressable>
      <Pressable
        role="button"
        accessibilityHint={translate('liveScore.menu.end')}
        onPress={() => viewModel.setIsEnding(true)}
        style={({pressed}) => [styles.center, pressed && styles.dimmed]}>
        <Label
          allowFontScaling={false}
          size={21}
          weight="black"
          numberOfLines={1}
          style={styles.call}>
          {viewModel.callText}
        </Label>
        <StatusLine viewModel={viewModel} />
      </Pressable>
      <View style={styles.side}>
        {bpm !== null && (
          <View
            accessible
            role="img"
            aria-label={translate('wear.heartRate', {bpm})}
            style={styles.heartRate}>
            <HeartIcon />
            <Label allowFontScaling={false} size={12} weight="extrabold">
              {bpm}
            </Label>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {flexDirection: 'row', height: 44},
  side: {width: 48, alignItems: 'center', justifyContent: 'center'},
  center: {flex: 1, justifyContent: 'center'},
  call: {lineHeight: 24},
  dimmed: {opacity: 0.4},
  serve: {flexDirection: 'row', justifyContent: 'center', gap: 4},
  serverName: {flexShrink: 1},
  serveSide: {flexShrink: 0},
  heartRate: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
