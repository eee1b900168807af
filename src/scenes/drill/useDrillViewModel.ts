import {getDrill, listDrills, type Drill} from 'features/coach';
import {joinDetails, translate} from 'i18n';
import {useRouteParams} from 'scenes/navigation/routes';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

type DrillViewModel = {
  drill: Drill;
  details: string;
  steps: string[];
  /** The other drills of the same sport and focus. */
  relatedDrills: Drill[];
};

export function useDrillViewModel(): DrillViewModel {
  const drill = getDrill(useRouteParams<'Drill'>().drillId);
  return {
    drill,
    details: joinDetails(
      translate(`match.sport.${drill.sport}`),
      translate('common.minutes', {minutes: drill.minutes}),
      translate('coach.drill.playerCount', {count: drill.players.length}),
    ),
    steps: STEP_KEYS.map(key => translate(`drills.${drill.id}.${key}`)),
    relatedDrills: listDrills(drill.sport).filter(
      ({id, focus}) => focus === drill.focus && id !== drill.id,
    ),
  };
}
