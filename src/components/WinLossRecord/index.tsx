import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text, type TextTone, type TextVariant} from 'components/Text';
import type {WinLoss} from 'features/people';
import {formatNumber, translate} from 'i18n';

type WinLossRecordProps = {winLoss: WinLoss; variant?: TextVariant};

function getTone({wonCount, lostCount}: WinLoss): TextTone {
  if (wonCount === lostCount) {
    return 'primary';
  }
  return wonCount > lostCount ? 'teamA' : 'teamB';
}

/** "14–4", the user's wins first. */
export function WinLossRecord({
  winLoss,
  variant = 'heading',
}: WinLossRecordProps): ReactElement {
  const {wonCount, lostCount} = winLoss;
  return (
    <View
      accessible
      role="img"
      aria-label={translate('people.winLoss', {wonCount, lostCount})}>
      <Text variant={variant} tone={getTone(winLoss)} isCompact>
        {`${formatNumber(wonCount)}–${formatNumber(lostCount)}`}
      </Text>
    </View>
  );
}
