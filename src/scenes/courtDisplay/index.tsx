import Cast from 'lucide-react-native/icons/cast';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Monitor from 'lucide-react-native/icons/monitor';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {DisplayBoard} from 'components/DisplayBoard';
import {BoardButton} from 'components/DisplayBoard/BoardButton';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useCourtDisplayViewModel} from './useCourtDisplayViewModel';
import {useDisplayedScore, type DisplayedScore} from './useDisplayedScore';

function MatchBoard({displayed}: {displayed: DisplayedScore}): ReactElement {
  const viewModel = useCourtDisplayViewModel(displayed);
  const {score} = viewModel;
  return (
    <DisplayBoard
      score={score}
      warning={viewModel.warning}
      onScoreRally={viewModel.scoreRally}
      leadingControl={
        viewModel.hasUndo && (
          <BoardButton
            icon={Undo2}
            label={translate('common.undo')}
            isDisabled={!viewModel.isUndoEnabled}
            onPress={viewModel.undoAction}
          />
        )
      }
      trailingControl={
        score.isEnded ? (
          <BoardButton
            icon={ChartNoAxesColumn}
            label={translate('display.summary')}
            isActive
            onPress={viewModel.openSummary}
          />
        ) : (
          <BoardButton
            icon={Cast}
            label={translate('display.pair.title')}
            isActive={viewModel.isDisplayConnected}
            onPress={viewModel.openPairing}
          />
        )
      }
    />
  );
}

function NoMatch(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Screen
      title={translate('display.title')}
      footer={
        <Button
          className="flex-1"
          label={translate('display.noMatch.start')}
          onPress={() => {
            navigation.popToTop();
            navigation.navigate('MatchSetup');
          }}
        />
      }>
      <EmptyState
        icon={Monitor}
        title={translate('display.noMatch.title')}
        message={translate('display.noMatch.message')}
      />
    </Screen>
  );
}

export default function CourtDisplay(): ReactElement {
  const displayed = useDisplayedScore();
  return displayed ? (
    <MatchBoard key={displayed.match.id} displayed={displayed} />
  ) : (
    <NoMatch />
  );
}
