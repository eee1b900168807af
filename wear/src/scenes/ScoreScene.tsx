import type {ReactElement} from 'react';

import type {OpenMatch} from 'features/watch';

import {EndMatchScene} from './EndMatchScene';
import {ScoreBand} from './ScoreBand';
import {ScoreHalf} from './ScoreHalf';
import {useScoreViewModel} from './useScoreViewModel';

export function ScoreScene({openMatch}: {openMatch: OpenMatch}): ReactElement {
  const viewModel = useScoreViewModel(openMatch);
  if (viewModel.isEnding) {
    return <EndMatchScene onClose={() => viewModel.setIsEnding(false)} />;
  }
  return (
    <>
      <ScoreHalf team="B" viewModel={viewModel} />
      <ScoreBand viewModel={viewModel} />
      <ScoreHalf team="A" viewModel={viewModel} />
    </>
  );
}
