import Crown from 'lucide-react-native/icons/crown';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {MATCH_CARD_HEIGHT} from 'components/MatchCard';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {ResultCard} from 'scenes/crew/parts/ResultCard';

import {useResultPickerViewModel} from './useResultPickerViewModel';

const SKELETON_HEIGHTS = Array<number>(4).fill(MATCH_CARD_HEIGHT);

export default function CrewResultPicker(): ReactElement {
  const {kind, resultsQuery, selectResult} = useResultPickerViewModel();
  return (
    <Screen title={translate(`crews.composer.${kind}`)}>
      <QueryContent query={resultsQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {results =>
          results.length === 0 ? (
            <EmptyState
              icon={kind === 'match' ? Swords : Crown}
              title={translate(`crews.share.empty.${kind}.title`)}
              message={translate(`crews.share.empty.${kind}.message`)}
            />
          ) : (
            results.map(result => (
              <ResultCard
                key={result.id}
                result={result}
                onPress={() => selectResult(result.id)}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
