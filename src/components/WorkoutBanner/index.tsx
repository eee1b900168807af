import HeartOff from 'lucide-react-native/icons/heart-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useGetWorkoutRecordQuery} from 'data/redux/health/queries';
import {requestWorkoutSave} from 'data/redux/health/thunks';
import {findWorkoutProblem, type WorkoutProblem} from 'features/health';
import {useHealthAccess} from 'hooks/useHealthAccess';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate, type TranslationKey} from 'i18n';
import {colors} from 'theme/tokens';

import {RestoreBanner} from './RestoreBanner';

const ACTION_LABELS: Partial<Record<WorkoutProblem, TranslationKey>> = {
  notRequested: 'health.action.allow',
  denied: 'health.action.open',
  watchDenied: 'health.action.open',
  updateRequired: 'health.action.update',
  failed: 'common.retry',
};

type WorkoutBannerProps = {
  matchId: string;
  /** One line without a button, for use inside a pressable card. */
  isCompact?: boolean;
};

function ProblemBanner({problem}: {problem: WorkoutProblem}): ReactElement {
  const dispatch = useAppDispatch();
  const {store} = useServices().health;
  const {storeName, changeAccess} = useHealthAccess();
  const advice = translate(`health.advice.${problem}`, {
    store: storeName,
    path: translate(`health.permissionPath.${store}`),
  });
  const labelKey = ACTION_LABELS[problem];
  const retrySave = (): unknown => dispatch(requestWorkoutSave());
  return (
    <Banner
      icon={HeartOff}
      text={`${translate(`health.problem.${problem}`)}. ${advice}`}
      action={
        labelKey && {
          label: translate(labelKey),
          onPress: problem === 'failed' ? retrySave : changeAccess,
        }
      }
    />
  );
}

function ProblemLine({problem}: {problem: WorkoutProblem}): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={HeartOff} color={colors.highlight} size={15} />
      <Text variant="caption" tone="highlight" className="flex-1">
        {translate(`health.problem.${problem}`)}
      </Text>
    </View>
  );
}

/** Says why a match has no workout. The full form also restores the match's missing health values. */
export function WorkoutBanner({
  matchId,
  isCompact = false,
}: WorkoutBannerProps): ReactElement | null {
  const {access} = useHealthAccess();
  const {currentData: record} = useGetWorkoutRecordQuery(matchId);
  const problem = record && access && findWorkoutProblem(record, access);
  if (problem) {
    const Problem = isCompact ? ProblemLine : ProblemBanner;
    return <Problem problem={problem} />;
  }
  return isCompact || record === undefined ? null : (
    <RestoreBanner matchId={matchId} />
  );
}
