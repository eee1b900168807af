import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import type {MatchRules} from 'features/scoring';

import {PadelRulesEditor} from './PadelRulesEditor';
import {PickleballRulesEditor} from './PickleballRulesEditor';

type RulesEditorProps = {rules: MatchRules; onChange(rules: MatchRules): void};

export function RulesEditor({rules, onChange}: RulesEditorProps): ReactElement {
  return (
    <Card className="gap-4">
      {rules.sport === 'padel' ? (
        <PadelRulesEditor rules={rules} onChange={onChange} />
      ) : (
        <PickleballRulesEditor rules={rules} onChange={onChange} />
      )}
    </Card>
  );
}
