import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {OptionGroup} from 'components/OptionGroup';
import {SectionLabel} from 'components/SectionLabel';
import {SwitchRow} from 'components/SwitchRow';
import {LANGUAGES, translate} from 'i18n';

import type {SettingsViewModel} from './useSettingsViewModel';

const UNITS = ['metric', 'imperial'] as const;
const LANGUAGE_PREFERENCES = ['device', ...LANGUAGES] as const;

export function PreferenceSections({
  viewModel,
}: {
  viewModel: SettingsViewModel;
}): ReactElement {
  const {settings, changeSettings} = viewModel;
  return (
    <>
      <SectionLabel label={translate('settings.scoring')} />
      <Card padding="rows">
        <SwitchRow
          label={translate('settings.spokenScore')}
          hint={translate('settings.spokenScoreHint')}
          isOn={settings.isScoreSpoken}
          onChange={isScoreSpoken => changeSettings({isScoreSpoken})}
        />
        <SwitchRow
          label={translate('settings.haptics')}
          hint={translate('settings.hapticsHint')}
          isOn={settings.isHapticsEnabled}
          onChange={isHapticsEnabled => changeSettings({isHapticsEnabled})}
        />
        <SwitchRow
          label={translate('settings.sunlight')}
          hint={translate('settings.sunlightHint')}
          isOn={settings.isSunlightMode}
          onChange={isSunlightMode => changeSettings({isSunlightMode})}
        />
      </Card>
      <Card className="gap-4">
        <OptionGroup
          label={translate('settings.units.label')}
          options={UNITS.map(value => ({
            value,
            label: translate(`settings.units.${value}`),
          }))}
          value={viewModel.units}
          onChange={units => changeSettings({units})}
        />
        <OptionGroup
          label={translate('settings.language.label')}
          options={LANGUAGE_PREFERENCES.map(value => ({
            value,
            label: translate(`settings.language.${value}`),
          }))}
          value={settings.language}
          onChange={language => changeSettings({language})}
        />
      </Card>
    </>
  );
}
