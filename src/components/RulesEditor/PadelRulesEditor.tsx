import type {ReactElement} from 'react';
import {View} from 'react-native';

import {OptionGroup} from 'components/OptionGroup';
import {SwitchRow} from 'components/SwitchRow';
import type {PadelRules} from 'features/scoring';
import {translate} from 'i18n';

const DEUCE_MODES = ['advantage', 'golden', 'star'] as const;

type PadelRulesEditorProps = {
  rules: PadelRules;
  onChange(rules: PadelRules): void;
};

export function PadelRulesEditor({
  rules,
  onChange,
}: PadelRulesEditorProps): ReactElement {
  return (
    <>
      <OptionGroup
        label={translate('match.rules.deuce.label')}
        hint={translate(`match.rules.deuceHint.${rules.deuceMode}`)}
        options={DEUCE_MODES.map(value => ({
          value,
          label: translate(`match.rules.deuce.${value}`),
        }))}
        value={rules.deuceMode}
        onChange={deuceMode => onChange({...rules, deuceMode})}
      />
      <OptionGroup
        label={translate('match.rules.length')}
        hint={translate(`match.rules.setsHint.${rules.setsToWin}`)}
        options={[
          {value: 1, label: translate('match.rules.oneSet')},
          {value: 2, label: translate('match.rules.bestOfThree')},
        ]}
        value={rules.setsToWin}
        onChange={setsToWin => onChange({...rules, setsToWin})}
      />
      <View className="-my-2">
        {rules.setsToWin === 2 && (
          <SwitchRow
            label={translate('match.rules.superTiebreak')}
            hint={translate('match.rules.superTiebreakHint')}
            isOn={rules.superTiebreak}
            onChange={superTiebreak => onChange({...rules, superTiebreak})}
          />
        )}
        <SwitchRow
          label={translate('match.rules.shortSets')}
          hint={translate('match.rules.tiebreakHint', {
            games: rules.tiebreakAt,
          })}
          isOn={rules.tiebreakAt === 4}
          onChange={isOn => onChange({...rules, tiebreakAt: isOn ? 4 : 6})}
        />
      </View>
    </>
  );
}
