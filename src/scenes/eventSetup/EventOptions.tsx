import Scale from 'lucide-react-native/icons/scale';
import type {ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {OptionGroup} from 'components/OptionGroup';
import {SegmentedControl} from 'components/SegmentedControl';
import {SportControl} from 'components/SportControl';
import {StepperRow} from 'components/StepperRow';
import {TextField} from 'components/TextField';
import {
  estimateDuration,
  getGamesPerPlayer,
  MAX_POINTS_PER_GAME,
  MAX_ROUND_COUNT,
  MIN_POINTS_PER_GAME,
} from 'features/events';
import {findNameError} from 'features/players';
import {formatDuration, translate} from 'i18n';
import {formatCourtHint} from 'i18n/eventText';

import type {EventSetupViewModel} from './useEventSetupViewModel';

const EVENT_TYPES = ['americano', 'mexicano'] as const;
const COMMON_POINTS = [11, 16, 21, 24, 32];

type EventOptionsProps = {viewModel: EventSetupViewModel};

function RoundCountRow({viewModel}: EventOptionsProps): ReactElement {
  const {draft, plan, changeDraft} = viewModel;
  const gameCount = getGamesPerPlayer(plan, plan.roundCount);
  const isEqual = Number.isInteger(gameCount);
  const duration = translate('events.setup.duration', {
    duration: formatDuration(
      estimateDuration(draft.sport, draft.pointsPerGame, plan.roundCount),
    ),
  });
  const equalGames = translate('events.setup.equalGames', {count: gameCount});
  return (
    <>
      <StepperRow
        label={translate('events.rounds')}
        hint={isEqual ? `${equalGames} ${duration}` : duration}
        value={plan.roundCount}
        min={1}
        max={MAX_ROUND_COUNT}
        onChange={roundCount => changeDraft({roundCount})}
      />
      {!isEqual && (
        <Banner
          icon={Scale}
          text={translate('events.setup.unequalGames', {
            fewer: Math.floor(gameCount),
            more: Math.ceil(gameCount),
          })}
          action={{
            label: translate('events.setup.useProposal', {
              count: plan.proposedRoundCount,
            }),
            onPress: () => changeDraft({roundCount: null}),
          }}
        />
      )}
    </>
  );
}

export function EventOptions({viewModel}: EventOptionsProps): ReactElement {
  const {draft, plan, changeDraft} = viewModel;
  return (
    <>
      <Card className="gap-3">
        <OptionGroup
          label={translate('events.setup.format')}
          options={EVENT_TYPES.map(value => ({
            value,
            label: translate(`events.type.${value}`),
          }))}
          value={draft.type}
          hint={translate(`events.setup.typeHint.${draft.type}`)}
          onChange={type => changeDraft({type})}
        />
        <SportControl
          sport={draft.sport}
          onChange={sport => changeDraft({sport})}
        />
        <TextField
          label={translate('events.setup.name')}
          placeholder={viewModel.defaultName}
          value={draft.name}
          error={
            findNameError(draft.name) === 'tooLong'
              ? translate('common.nameError.tooLong')
              : null
          }
          onChangeText={name => changeDraft({name})}
          returnKeyType="done"
        />
      </Card>
      <Card className="gap-4">
        <StepperRow
          label={translate('events.courts')}
          hint={formatCourtHint(plan.playerCount, plan.courtCount)}
          value={plan.courtCount}
          min={1}
          max={plan.maxCourtCount}
          onChange={courtCount => changeDraft({courtCount})}
        />
        <RoundCountRow viewModel={viewModel} />
        <StepperRow
          label={translate('events.setup.points')}
          hint={translate('events.setup.pointsHint')}
          value={draft.pointsPerGame}
          min={MIN_POINTS_PER_GAME}
          max={MAX_POINTS_PER_GAME}
          onChange={pointsPerGame => changeDraft({pointsPerGame})}
        />
        <SegmentedControl
          label={translate('events.setup.commonPoints')}
          options={COMMON_POINTS.map(value => ({value, label: String(value)}))}
          value={draft.pointsPerGame}
          onChange={pointsPerGame => changeDraft({pointsPerGame})}
        />
      </Card>
    </>
  );
}
