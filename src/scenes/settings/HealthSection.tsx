import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {OptionGroup} from 'components/OptionGroup';
import {SectionLabel} from 'components/SectionLabel';
import {SwitchRow} from 'components/SwitchRow';
import {changeWatchSettings} from 'data/redux/health/watchSettingsSlice';
import {useHealthAccess} from 'hooks/useHealthAccess';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

const WATCH_ARMS = ['left', 'right'] as const;

export function HealthSection(): ReactElement {
  const dispatch = useAppDispatch();
  const wrist = useAppSelector(state => state.watchSettings);
  const {access, storeName, changeAccess} = useHealthAccess();
  const isChangeable = access !== undefined && access !== 'unavailable';
  return (
    <>
      <SectionLabel label={translate('health.settings.title')} />
      <Card padding="rows">
        <ListRow
          icon={HeartPulse}
          title={storeName}
          subtitle={translate(
            access ? `health.settings.access.${access}` : 'common.loading',
          )}
          onPress={isChangeable ? changeAccess : undefined}
        />
      </Card>
      <Card className="gap-2">
        <OptionGroup
          label={translate('health.settings.watchArm')}
          options={WATCH_ARMS.map(value => ({
            value,
            label: translate(`health.settings.arm.${value}`),
          }))}
          value={wrist.watchArm}
          onChange={watchArm => dispatch(changeWatchSettings({watchArm}))}
        />
        <SwitchRow
          label={translate('health.settings.racketArm')}
          hint={translate('health.settings.racketArmHint')}
          isOn={wrist.isRacketArm}
          onChange={isRacketArm => dispatch(changeWatchSettings({isRacketArm}))}
        />
      </Card>
    </>
  );
}
