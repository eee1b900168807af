import type {ReactElement} from 'react';

import {Tag} from 'components/Tag';
import {getMatchOutcome} from 'features/matches';
import type {Team} from 'features/scoring';
import {translate} from 'i18n';

export function OutcomeTag({winner}: {winner: Team | null}): ReactElement {
  return (
    <Tag
      label={translate(`match.outcome.${getMatchOutcome(winner)}`)}
      tone={winner === 'A' ? 'teamA' : 'neutral'}
    />
  );
}
