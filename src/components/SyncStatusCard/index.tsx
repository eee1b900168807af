import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ProgressTrack} from 'components/ProgressTrack';
import {Text} from 'components/Text';
import {formatPercent, translate} from 'i18n';
import {colors, gradients} from 'theme/tokens';

import {
  useSyncStatusViewModel,
  type SyncAppearance,
} from './useSyncStatusViewModel';

const ACTIVE = {color: colors.teamA, gradient: gradients.win};
const WARNING = {color: colors.highlight, gradient: gradients.highlight};

const APPEARANCES: Record<
  SyncAppearance,
  {icon: LucideIcon; color: string; gradient?: readonly string[]}
> = {
  synced: {...ACTIVE, icon: CloudCheck},
  syncing: {...ACTIVE, icon: CloudSync},
  restoring: {...ACTIVE, icon: CloudDownload},
  off: {...WARNING, icon: CloudOff},
  update: {...WARNING, icon: CloudAlert},
  paused: {color: colors.textSecondary, icon: CloudOff},
};

/** The state of cloud sync, with its reason and the way out. */
export function SyncStatusCard(): ReactElement {
  const viewModel = useSyncStatusViewModel();
  const {appearance, action, openQuestion, restorePercent} = viewModel;
  const {icon, color, gradient} = APPEARANCES[appearance];
  return (
    <>
      <Card gradient={gradient} className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
            <Icon icon={icon} color={color} size={24} />
          </View>
          <View accessible aria-live="polite" className="flex-1">
            <Text variant="heading">
              {translate(`sync.heading.${appearance}`)}
            </Text>
            <Text variant="caption" tone="secondary">
              {viewModel.message}
            </Text>
          </View>
          {appearance === 'synced' && (
            <IconButton
              icon={RefreshCw}
              variant="plain"
              label={translate('sync.action.syncNow')}
              onPress={viewModel.syncNow}
            />
          )}
          {restorePercent !== null && (
            <Text variant="figure" tone="teamA">
              {formatPercent(restorePercent / 100)}
            </Text>
          )}
        </View>
        {restorePercent !== null && (
          <ProgressTrack ratio={restorePercent / 100} />
        )}
        {action && (
          <Button
            {...action}
            variant="secondary"
            size="small"
            isBusy={viewModel.isBusy}
          />
        )}
      </Card>
      {openQuestion && (
        <ConfirmSheet
          title={translate(`sync.question.${openQuestion}.title`)}
          message={translate(`sync.question.${openQuestion}.message`, {
            provider: viewModel.providerName,
          })}
          confirmLabel={translate(`sync.question.${openQuestion}.confirm`)}
          isBusy={viewModel.isBusy}
          onConfirm={viewModel.acceptAccount}
          onClose={viewModel.closeQuestion}
        />
      )}
    </>
  );
}
