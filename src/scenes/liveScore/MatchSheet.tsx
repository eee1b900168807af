import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {ScoreCorrection} from './ScoreCorrection';
import {ServerCorrection} from './ServerCorrection';
import type {LiveScoreViewModel, LiveSheet} from './useLiveScoreViewModel';

const CORRECTION_SUBJECTS = ['score', 'server'] as const;

type PageProps = {viewModel: LiveScoreViewModel};

function MenuPage({viewModel}: PageProps): ReactElement {
  return (
    <View>
      <SwitchRow
        label={translate('settings.sunlight')}
        hint={translate('settings.sunlightHint')}
        isOn={viewModel.settings.isSunlightMode}
        onChange={isSunlightMode => viewModel.changeSettings({isSunlightMode})}
      />
      <ListRow
        icon={House}
        title={translate('liveScore.menu.leave')}
        subtitle={translate('liveScore.menu.leaveHint')}
        onPress={viewModel.goHome}
      />
      {viewModel.isEditable && (
        <>
          <ListRow
            icon={Pencil}
            title={translate('liveScore.menu.correct')}
            onPress={() => viewModel.setOpenSheet('correct')}
          />
          <ListRow
            icon={Flag}
            title={translate('liveScore.menu.end')}
            isDestructive
            onPress={() => viewModel.setOpenSheet('end')}
          />
        </>
      )}
    </View>
  );
}

function CorrectionPage({viewModel}: PageProps): ReactElement {
  const [subject, setSubject] = useState<'score' | 'server'>('score');
  const {state, teamNames, applyCorrection} = viewModel;
  return (
    <>
      <SegmentedControl
        label={translate('liveScore.correct.subject')}
        options={CORRECTION_SUBJECTS.map(value => ({
          value,
          label: translate(`liveScore.correct.${value}`),
        }))}
        value={subject}
        onChange={value => setSubject(value)}
      />
      {subject === 'score' ? (
        <ScoreCorrection
          state={state}
          teamNames={teamNames}
          onApply={applyCorrection}
        />
      ) : (
        <ServerCorrection state={state} onApply={applyCorrection} />
      )}
    </>
  );
}

function EndPage({viewModel}: PageProps): ReactElement {
  return (
    <>
      {viewModel.match.actions.length > 0 && (
        <>
          <Text tone="secondary">{translate('liveScore.end.message')}</Text>
          <Button
            label={translate('liveScore.end.save')}
            onPress={viewModel.saveUnfinished}
          />
        </>
      )}
      <Button
        label={translate('liveScore.end.discard')}
        variant="danger"
        onPress={viewModel.discardMatch}
      />
      <Button
        label={translate('liveScore.end.keepPlaying')}
        variant="secondary"
        onPress={() => viewModel.setOpenSheet(null)}
      />
    </>
  );
}

const PAGES = {menu: MenuPage, correct: CorrectionPage, end: EndPage};

/** One sheet whose content changes, because iOS cannot present a sheet while another closes. */
export function MatchSheet({
  page,
  viewModel,
}: PageProps & {page: LiveSheet}): ReactElement {
  const Page = PAGES[page];
  return (
    <Sheet
      title={translate(`liveScore.${page}.title`)}
      onClose={() => viewModel.setOpenSheet(null)}>
      <Page viewModel={viewModel} />
    </Sheet>
  );
}
