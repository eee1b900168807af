import {useMemo, type ReactElement} from 'react';

import {MomentumGraph} from 'components/MomentumGraph';
import {listRallyRecords} from 'features/insights';
import type {Match} from 'features/matches';

/** Renders nothing for a match without rallies. */
export function MomentumSparkline({
  match,
}: {
  match: Match;
}): ReactElement | null {
  const rallies = useMemo(() => listRallyRecords(match), [match]);
  return rallies.length > 0 ? (
    <MomentumGraph rallies={rallies} height={60} />
  ) : null;
}
