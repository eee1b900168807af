import type {ReactElement} from 'react';

import type {OpenMatch} from 'features/watch';

import {InputDelay} from '../components/InputDelay';
import {EndMatchScene} from './EndMatchScene';
import {ScoreBand} from './ScoreBand';
import {ScoreHalf} from './ScoreHalf';
import {useScoreViewModel} from './useScoreViewModel';

export function ScoreScene({openMatch}: {openMatch: OpenMatch}): ReactElement {
  const viewModel = useScoreViewModel(openMatch);
  if (viewModel.isEnding) {
    return (
      <EndMatchScene
        canSave={openMatch.match.actions.length > 0}
        onClose={() => viewModel.setIsEnding(false)}
      />
    );
  }
  return (
    <InputDelay>
      <ScoreHalf team="B" viewModel={viewModel} />
      <ScoreBand viewModel={viewModel} />
      <ScoreHalf team="A" viewModel={viewModel} />
    </InputDelay>
  );
}
