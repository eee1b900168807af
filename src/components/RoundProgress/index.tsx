import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {EventRecord} from 'features/events';

type RoundProgressProps = {event: EventRecord; shownRoundIndex: number};

/** One segment per round: white for the shown round, lime for a played one. */
export function RoundProgress({
  event,
  shownRoundIndex,
}: RoundProgressProps): ReactElement {
  const playedCount = event.currentRoundIndex + Number(event.status === 'done');

  function getColorClass(roundIndex: number): string {
    if (roundIndex === shownRoundIndex) {
      return 'bg-white';
    }
    return roundIndex < playedCount ? 'bg-teamA' : 'bg-controlBorder';
  }

  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({length: event.roundCount}, (_item, roundIndex) => (
        <View
          key={roundIndex}
          className={`h-[5px] flex-1 rounded-full ${getColorClass(roundIndex)}`}
        />
      ))}
    </View>
  );
}
