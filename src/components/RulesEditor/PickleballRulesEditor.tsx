import type {ReactElement} from 'react';

import {OptionGroup} from 'components/OptionGroup';
import type {PickleballRules} from 'features/scoring';
import {translate} from 'i18n';

const SCORING_MODES = ['sideout', 'rally'] as const;
const GAME_TARGETS = [11, 15, 21] as const;

type PickleballRulesEditorProps = {
  rules: PickleballRules;
  onChange(rules: PickleballRules): void;
};

export function PickleballRulesEditor({
  rules,
  onChange,
}: PickleballRulesEditorProps): ReactElement {
  return (
    <>
      <OptionGroup
        label={translate('match.rules.scoring.label')}
        hint={translate(`match.rules.scoringHint.${rules.scoring}`)}
        options={SCORING_MODES.map(value => ({
          value,
          label: translate(`match.rules.scoring.${value}`),
        }))}
        value={rules.scoring}
        onChange={scoring => onChange({...rules, scoring})}
      />
      <OptionGroup
        label={translate('match.rules.gameTo')}
        hint={translate('match.rules.gameToHint', {points: rules.gameTo})}
        options={GAME_TARGETS.map(value => ({value, label: String(value)}))}
        value={rules.gameTo}
        onChange={gameTo => onChange({...rules, gameTo})}
      />
      <OptionGroup
        label={translate('match.rules.length')}
        hint={translate(`match.rules.gamesHint.${rules.gamesToWin}`)}
        options={[
          {value: 1, label: translate('match.rules.oneGame')},
          {value: 2, label: translate('match.rules.bestOfThree')},
        ]}
        value={rules.gamesToWin}
        onChange={gamesToWin => onChange({...rules, gamesToWin})}
      />
    </>
  );
}
