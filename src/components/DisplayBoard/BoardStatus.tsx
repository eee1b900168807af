import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {Icon} from 'components/Icon';
import type {DisplayScore} from 'features/display';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {useBoardPalette} from './useBoardPalette';

type Message = {text: string; isUrgent: boolean; warningIcon?: LucideIcon};

type BoardStatusProps = {
  score: DisplayScore;
  warning?: string;
  textSize: number;
};

function findMessage({score, warning}: BoardStatusProps): Message | null {
  if (warning) {
    return {text: warning, isUrgent: true, warningIcon: TriangleAlert};
  }
  if (score.isWatchDisconnected) {
    const text = translate('display.watchDisconnected');
    return {text, isUrgent: true, warningIcon: Watch};
  }
  if (score.isEnded) {
    const text = translate(
      score.winner ? 'display.final' : 'display.unfinished',
    );
    return {text, isUrgent: false};
  }
  return (
    score.status && {text: score.status.label, isUrgent: score.status.isUrgent}
  );
}

/** The pickleball call, and the one message that matters most. */
export function BoardStatus(props: BoardStatusProps): ReactElement {
  const {score, textSize} = props;
  const palette = useBoardPalette();
  const message = findMessage(props);
  const isWarning = message?.warningIcon !== undefined;
  const messageSize = Math.max(13, textSize * (isWarning ? 0.58 : 0.75));
  return (
    <View
      className="flex-row items-center justify-center gap-3"
      style={{height: textSize * 2.2}}>
      {score.scoreCall !== null && !isWarning && (
        <FixedText size={textSize * 1.6} color={palette.text}>
          {score.scoreCall}
        </FixedText>
      )}
      {message && (
        <View
          role={isWarning ? 'alert' : undefined}
          className="shrink flex-row items-center gap-2 rounded-xl py-1"
          style={{
            paddingHorizontal: messageSize * 0.9,
            backgroundColor: message.isUrgent ? colors.highlight : colors.teamA,
          }}>
          {message.warningIcon && (
            <Icon
              icon={message.warningIcon}
              size={messageSize * 1.1}
              color={colors.black}
            />
          )}
          <FixedText
            size={messageSize}
            weight="extrabold"
            color={colors.black}
            numberOfLines={2}
            style={{flexShrink: 1, textAlign: 'center'}}>
            {message.text}
          </FixedText>
        </View>
      )}
    </View>
  );
}
