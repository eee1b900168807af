import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {translate} from 'i18n';

type RoundStartedQuestionProps = {onAnswer(hasRoundStarted: boolean): void};

/** The content of the sheet that asks before the current round is paired again. */
export function RoundStartedQuestion({
  onAnswer,
}: RoundStartedQuestionProps): ReactElement {
  return (
    <>
      <Text tone="secondary">{translate('events.started.message')}</Text>
      <Button
        label={translate('events.started.no')}
        onPress={() => onAnswer(false)}
      />
      <Button
        label={translate('events.started.yes')}
        variant="secondary"
        onPress={() => onAnswer(true)}
      />
    </>
  );
}
