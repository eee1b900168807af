import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {CourtField} from 'components/CourtField';
import {FormatControl} from 'components/FormatControl';
import {LineupEditor} from 'components/LineupEditor';
import {RulesEditor} from 'components/RulesEditor';
import {Screen} from 'components/Screen';
import {SportControl} from 'components/SportControl';
import {translate} from 'i18n';

import {DayField} from './DayField';
import {ScoreEntry} from './ScoreEntry';
import {useAddResultViewModel} from './useAddResultViewModel';

export default function AddResult(): ReactElement {
  const viewModel = useAddResultViewModel();
  const {draft, changeDraft} = viewModel;

  const result = (
    <>
      <SportControl
        sport={draft.sport}
        onChange={sport => changeDraft({sport})}
      />
      <ScoreEntry
        rules={viewModel.rules}
        entries={viewModel.entries}
        error={viewModel.error}
        onChange={viewModel.changeEntry}
      />
      <DayField dayMs={viewModel.dayMs} onChange={viewModel.changeDay} />
      <FormatControl
        format={draft.format}
        onChange={format => changeDraft({format})}
      />
      <Card>
        <LineupEditor
          lineup={viewModel.lineup}
          onChange={viewModel.changePlayer}
        />
      </Card>
    </>
  );

  const matchSettings = (
    <>
      <RulesEditor rules={viewModel.rules} onChange={viewModel.changeRules} />
      <CourtField
        courtId={draft.courtId}
        onChange={courtId => changeDraft({courtId})}
      />
    </>
  );

  return (
    <Screen
      title={translate('history.addResult')}
      isWide
      footer={
        <Button
          label={translate('insights.addResult.save')}
          isBusy={viewModel.isSaving}
          onPress={viewModel.saveResult}
          className="flex-1"
        />
      }>
      <Columns first={result} second={matchSettings} />
      {viewModel.isDiscardSheetOpen && (
        <ConfirmSheet
          title={translate('insights.addResult.discard.title')}
          message={translate('insights.addResult.discard.message')}
          confirmLabel={translate('insights.addResult.discard.confirm')}
          onConfirm={viewModel.confirmDiscard}
          onClose={viewModel.closeDiscardSheet}
        />
      )}
    </Screen>
  );
}
