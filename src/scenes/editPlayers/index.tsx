import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {CourtField} from 'components/CourtField';
import {LineupEditor} from 'components/LineupEditor';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {getLineup} from 'features/players';
import {translate} from 'i18n';

import {useEditPlayersViewModel} from './useEditPlayersViewModel';

export default function EditPlayers(): ReactElement {
  const viewModel = useEditPlayersViewModel();
  return (
    <Screen
      title={translate('matchSetup.editPlayers.title')}
      footer={
        <Button
          label={translate('common.done')}
          onPress={viewModel.goBack}
          className="flex-1"
        />
      }>
      <QueryContent query={viewModel.matchQuery} skeletonHeights={[184, 62]}>
        {match =>
          match && (
            <>
              <Card>
                <LineupEditor
                  lineup={getLineup(match.setup)}
                  onChange={(slot, playerId) =>
                    viewModel.changePlayer(match, slot, playerId)
                  }
                />
              </Card>
              <CourtField
                courtId={match.courtId}
                onChange={courtId => viewModel.changeCourt(match, courtId)}
              />
              <Text variant="caption" tone="secondary">
                {translate('matchSetup.editPlayers.hint')}
              </Text>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
