import Cast from 'lucide-react-native/icons/cast';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {DisplayBoard} from 'components/DisplayBoard';
import {BoardButton} from 'components/DisplayBoard/BoardButton';
import {DisplayMessage} from 'components/DisplayMessage';
import {Screen} from 'components/Screen';
import {useScreenWakeLock} from 'hooks/useScreenWakeLock';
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

  function openMatchSetup(): void {
    navigation.popToTop();
    navigation.navigate('MatchSetup');
  }

  return (
    <Screen title={translate('display.title')} isWide>
      <DisplayMessage
        icon={Play}
        tone="idle"
        title={translate('display.noMatch.title')}
        message={translate('display.noMatch.message')}>
        <Button
          label={translate('display.noMatch.start')}
          onPress={openMatchSetup}
        />
      </DisplayMessage>
    </Screen>
  );
}

export default function CourtDisplay(): ReactElement {
  const displayed = useDisplayedScore();
  useScreenWakeLock();
  return displayed ? (
    <MatchBoard key={displayed.match.id} displayed={displayed} />
  ) : (
    <NoMatch />
  );
}
