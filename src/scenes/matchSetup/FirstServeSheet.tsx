import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {OptionGroup} from 'components/OptionGroup';
import {Sheet} from 'components/Sheet';
import type {MatchDraft} from 'features/players';
import {TEAMS} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';

type FirstServeSheetProps = {
  draft: MatchDraft;
  onChange(changes: Partial<MatchDraft>): void;
  onClose(): void;
};

export function FirstServeSheet({
  draft,
  onChange,
  onClose,
}: FirstServeSheetProps): ReactElement {
  const {getSlotName} = usePlayerNames();
  const {lineup, firstServerIndexes} = draft;
  return (
    <Sheet
      title={translate('matchSetup.serveSheet.title')}
      onClose={onClose}
      footer={<Button label={translate('common.done')} onPress={onClose} />}>
      <OptionGroup
        label={translate('matchSetup.serveSheet.team')}
        options={TEAMS.map(value => ({
          value,
          label: translate(`match.team.${value}`),
        }))}
        value={draft.firstServingTeam}
        onChange={firstServingTeam => onChange({firstServingTeam})}
      />
      {draft.format === 'doubles' &&
        TEAMS.map(team => (
          <OptionGroup
            key={team}
            label={translate(`matchSetup.serveSheet.${team}`)}
            options={lineup[team].map((_id, playerIndex) => ({
              value: playerIndex,
              label: getSlotName(lineup, {team, playerIndex}),
            }))}
            value={firstServerIndexes[team]}
            onChange={playerIndex =>
              onChange({
                firstServerIndexes: {
                  ...firstServerIndexes,
                  [team]: playerIndex,
                },
              })
            }
          />
        ))}
    </Sheet>
  );
}
