import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {CourtField} from 'components/CourtField';
import {FormatControl} from 'components/FormatControl';
import {LineupEditor} from 'components/LineupEditor';
import {RulesEditor} from 'components/RulesEditor';
import {Screen} from 'components/Screen';
import {SportControl} from 'components/SportControl';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {FirstServeSheet} from './FirstServeSheet';
import {StartOnWatchButton} from './StartOnWatchButton';
import {useMatchSetupViewModel} from './useMatchSetupViewModel';

export default function MatchSetup(): ReactElement {
  const viewModel = useMatchSetupViewModel();
  const {draft, changeDraft} = viewModel;

  const playerSettings = (
    <>
      <SportControl
        sport={draft.sport}
        onChange={sport => changeDraft({sport})}
      />
      <FormatControl
        format={draft.format}
        onChange={format => changeDraft({format})}
      />
      <Card>
        <LineupEditor
          lineup={viewModel.lineup}
          servingSlot={viewModel.servingSlot}
          onChange={viewModel.changePlayer}
        />
        <Pressable
          role="button"
          accessibilityHint={translate('matchSetup.changeServer')}
          onPress={() => viewModel.setIsServeSheetOpen(true)}
          className="-mb-3 min-h-11 flex-row items-center gap-2 active:opacity-60">
          <Text variant="caption" tone="secondary" className="flex-1">
            {translate('matchSetup.servesFirst', {name: viewModel.serverName})}
          </Text>
          <Text variant="captionStrong">{translate('matchSetup.change')}</Text>
        </Pressable>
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
      title={translate('matchSetup.title')}
      isWide
      footer={
        <>
          <StartOnWatchButton />
          <Button
            label={translate('matchSetup.start')}
            isBusy={viewModel.isStarting}
            onPress={viewModel.startMatch}
            className="grow"
          />
        </>
      }>
      <Columns first={playerSettings} second={matchSettings} />
      {viewModel.isServeSheetOpen && (
        <FirstServeSheet
          draft={draft}
          onChange={changeDraft}
          onClose={() => viewModel.setIsServeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
