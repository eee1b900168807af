import Handshake from 'lucide-react-native/icons/handshake';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {QueryContent} from 'components/QueryContent';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {WinLossRecord} from 'components/WinLossRecord';
import {useListPlayerRecordsQuery} from 'data/redux/people/queries';
import {
  countResults,
  findBestPartner,
  findNemesis,
  getWinLoss,
  MIN_RESULT_COUNT,
  type Relation,
  type Standout,
} from 'features/people';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {joinDetails, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';
import {colors} from 'theme/tokens';

const AVATAR_SIZE = 40;

function StandoutRow({
  relation,
  standout: {record, hasSample},
}: {
  relation: Relation;
  standout: Standout;
}): ReactElement {
  const navigation = useStackNavigation();
  const {isUnlocked} = useFeatureAccess('partnerStats');
  const {getPlayerName} = usePlayerNames();
  const role = translate(`people.standouts.${relation}`);

  if (!record) {
    const reason = hasSample ? 'nobody' : 'noSample';
    return (
      <ListRow
        leading={
          <View className="h-10 w-10 items-center justify-center rounded-full border border-dashed border-controlBorder">
            <Icon
              icon={relation === 'together' ? Handshake : Swords}
              color={colors.textSecondary}
            />
          </View>
        }
        title={role}
        subtitle={translate(`people.standouts.${reason}.${relation}`, {
          count: MIN_RESULT_COUNT,
        })}
      />
    );
  }

  const {playerId} = record;
  const name = getPlayerName(playerId);
  const hasNightGames = countResults(record[relation].nightGames) > 0;
  return (
    <ListRow
      leading={<Avatar name={name} size={AVATAR_SIZE} />}
      title={name}
      subtitle={joinDetails(
        role,
        hasNightGames && translate('people.standouts.withNightGames'),
      )}
      trailing={<WinLossRecord winLoss={getWinLoss(record, relation)} />}
      onPress={
        isUnlocked ? () => navigation.navigate('Player', {playerId}) : undefined
      }
    />
  );
}

/** The best partner and the nemesis. The caller applies the Pro gate; without Pro it has no controls. */
export function PartnersAndRivals(): ReactElement {
  const recordsQuery = useListPlayerRecordsQuery();
  return (
    <>
      <SectionLabel label={translate('people.standouts.title')} />
      <QueryContent query={recordsQuery} skeletonHeights={[148]}>
        {records => (
          <Card padding="rows">
            <StandoutRow
              relation="together"
              standout={findBestPartner(records)}
            />
            <StandoutRow relation="against" standout={findNemesis(records)} />
            <Text variant="footnote" tone="muted" className="pb-2.5 pt-1">
              {translate('people.standouts.basis', {count: MIN_RESULT_COUNT})}
            </Text>
          </Card>
        )}
      </QueryContent>
    </>
  );
}
