import {useState, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {OptionGroup} from 'components/OptionGroup';
import {SegmentedControl} from 'components/SegmentedControl';
import {
  getServe,
  TEAMS,
  type MatchAction,
  type MatchState,
  type Serve,
} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';

const SERVER_NUMBERS = [1, 2] as const;
const COURT_SIDES = ['left', 'right'] as const;

type ServerCorrectionProps = {
  state: MatchState;
  onApply(action: MatchAction): void;
};

export function ServerCorrection({
  state,
  onApply,
}: ServerCorrectionProps): ReactElement {
  const {getSlotName} = usePlayerNames();
  const [serve, setServe] = useState(getServe(state));
  const {team, playerIndex, serverNumber} = serve;
  const isDoubles = state.teams.A.length === 2;
  const side =
    state.sport === 'pickleball' && isDoubles && serve.side !== 'receiverChoice'
      ? serve.side
      : undefined;
  const changeServe = (changes: Partial<Serve>): void =>
    setServe({...serve, ...changes});
  return (
    <>
      <OptionGroup
        label={translate('liveScore.correct.whoServes')}
        options={TEAMS.map(value => ({
          value,
          label: translate(`match.team.${value}`),
        }))}
        value={team}
        onChange={value => changeServe({team: value})}
      />
      {isDoubles && (
        <SegmentedControl
          label={translate('liveScore.correct.server')}
          options={state.teams[team].map((_id, value) => ({
            value,
            label: getSlotName(state.teams, {team, playerIndex: value}),
          }))}
          value={playerIndex}
          onChange={value => changeServe({playerIndex: value})}
        />
      )}
      {serverNumber !== null && (
        <OptionGroup
          label={translate('liveScore.correct.serverNumber')}
          options={SERVER_NUMBERS.map(value => ({value, label: String(value)}))}
          value={serverNumber}
          onChange={value => changeServe({serverNumber: value})}
        />
      )}
      {side && (
        <OptionGroup
          label={translate('liveScore.correct.side')}
          options={COURT_SIDES.map(value => ({
            value,
            label: translate(`liveScore.correct.${value}`),
          }))}
          value={side}
          onChange={value => changeServe({side: value})}
        />
      )}
      <Button
        label={translate('liveScore.correct.apply')}
        onPress={() =>
          onApply({
            type: 'correctServer',
            team,
            playerIndex,
            serverNumber: serverNumber ?? undefined,
            side,
          })
        }
      />
    </>
  );
}
