import Image from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {MissingRecord} from 'components/MissingRecord';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {WorkoutBanner} from 'components/WorkoutBanner';
import {translate} from 'i18n';

import {Analysis} from './Analysis';
import {ResultCard} from './ResultCard';
import {ShareSheet} from './ShareSheet';
import {formatScoreLine} from './summaryText';
import {
  useMatchSummaryViewModel,
  type MatchSummaryViewModel,
  type Summary,
} from './useMatchSummaryViewModel';

/** In a narrower window, large text leaves no room for an icon in the footer. */
const MIN_ICON_WINDOW_WIDTH = 360;

type SummaryContentProps = {
  summary: Summary;
  viewModel: MatchSummaryViewModel;
};

function SummaryContent({
  summary,
  viewModel,
}: SummaryContentProps): ReactElement {
  const isFinished = summary.match.status === 'finished';
  const closeSheet = (): void => viewModel.setOpenSheet(null);
  return (
    <>
      <Analysis
        summary={summary}
        isLocked={viewModel.isAnalysisLocked}
        onUnlock={viewModel.openPaywall}>
        <ResultCard summary={summary} />
        {viewModel.canReopen && (
          <Button
            label={translate(
              isFinished ? 'insights.undoLastPoint' : 'insights.resume',
            )}
            variant="secondary"
            size="small"
            icon={isFinished ? Undo : Play}
            onPress={() => viewModel.reopen(summary)}
          />
        )}
        <WorkoutBanner matchId={summary.match.id} />
      </Analysis>
      <Text variant="caption" tone="secondary" className="mt-1 text-center">
        {translate('common.estimates')}
      </Text>
      <Button
        label={translate('history.delete.confirm')}
        variant="danger"
        size="small"
        icon={Trash}
        onPress={() => viewModel.setOpenSheet('delete')}
        className="mt-2 self-center"
      />
      {viewModel.openSheet === 'share' && (
        <ShareSheet
          onShareText={() => viewModel.shareAsText(summary)}
          onShareToCrew={viewModel.shareToCrew}
          onClose={closeSheet}
        />
      )}
      {viewModel.openSheet === 'delete' && (
        <ConfirmSheet
          title={translate('history.delete.title')}
          message={translate('history.delete.message', {
            match: formatScoreLine(summary),
          })}
          confirmLabel={translate('common.delete')}
          onConfirm={viewModel.confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export default function MatchSummary(): ReactElement {
  const viewModel = useMatchSummaryViewModel();
  const isNarrow = useWindowDimensions().width < MIN_ICON_WINDOW_WIDTH;
  const hasMatch = Boolean(viewModel.summaryQuery.data);
  return (
    <Screen
      title={translate('insights.title')}
      isWide
      trailing={
        hasMatch && (
          <IconButton
            icon={Share}
            label={translate('common.share')}
            onPress={() => viewModel.setOpenSheet('share')}
          />
        )
      }
      footer={
        hasMatch && (
          <>
            <Button
              label={translate('insights.editPlayers')}
              variant="secondary"
              onPress={viewModel.openEditPlayers}
              className="max-w-[55%]"
            />
            <Button
              label={translate('insights.story')}
              icon={isNarrow ? undefined : Image}
              onPress={viewModel.openStory}
              className="flex-1"
            />
          </>
        )
      }>
      <QueryContent
        query={viewModel.summaryQuery}
        skeletonHeights={[160, 140, 230]}>
        {summary =>
          summary ? (
            <SummaryContent summary={summary} viewModel={viewModel} />
          ) : (
            <MissingRecord
              icon={SearchX}
              title={translate('insights.notFound.title')}
              message={translate('insights.notFound.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
