import type {ReactElement} from 'react';

import {SegmentedControl} from 'components/SegmentedControl';
import type {MatchDraft} from 'features/players';
import {translate} from 'i18n';

const FORMATS = ['doubles', 'singles'] as const;

type FormatControlProps = {
  format: MatchDraft['format'];
  onChange(format: MatchDraft['format']): void;
};

export function FormatControl({
  format,
  onChange,
}: FormatControlProps): ReactElement {
  return (
    <SegmentedControl
      label={translate('match.rules.format.label')}
      options={FORMATS.map(value => ({
        value,
        label: translate(`match.rules.format.${value}`),
      }))}
      value={format}
      onChange={onChange}
    />
  );
}
