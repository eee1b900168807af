import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {Tag} from 'components/Tag';
import {REPORT_REASONS, type Crew, type ReportedPost} from 'features/crews';
import {translate} from 'i18n';
import {ConnectionBanner} from 'scenes/crew/parts/ConnectionBanner';
import {CrewLoader} from 'scenes/crew/parts/CrewLoader';
import {PostView} from 'scenes/crew/parts/PostView';
import {useRouteParams} from 'scenes/navigation/routes';

import {useCrewReportsViewModel} from './useCrewReportsViewModel';

const SKELETON_HEIGHTS = [180, 180];

function ReasonTags({reports}: ReportedPost): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {REPORT_REASONS.map(key => {
        const total = reports.filter(report => report.reason === key).length;
        const reason = translate(`crews.report.reasons.${key}`);
        const label =
          total > 1
            ? translate('crews.moderation.reasonCount', {reason, total})
            : reason;
        return total > 0 && <Tag key={key} label={label} />;
      })}
    </View>
  );
}

function ReportList({crew}: {crew: Crew}): ReactElement {
  const viewModel = useCrewReportsViewModel(crew);
  return (
    <Screen title={translate('crews.moderation.title')}>
      <ConnectionBanner />
      <QueryContent
        query={viewModel.reportsQuery}
        skeletonHeights={SKELETON_HEIGHTS}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={translate('crews.moderation.emptyTitle')}
              message={translate('crews.moderation.emptyMessage')}
            />
          ) : (
            items.map(item => (
              <Card key={item.post.id} className="gap-1">
                <ReasonTags {...item} />
                <PostView crew={crew} post={item.post} />
                <View className="flex-row gap-2">
                  <Button
                    label={translate('crews.moderation.keep')}
                    variant="secondary"
                    size="small"
                    className="flex-1"
                    onPress={() => viewModel.keepPost(item)}
                  />
                  <Button
                    label={translate('crews.moderation.remove')}
                    variant="danger"
                    size="small"
                    className="flex-1"
                    onPress={() => viewModel.requestRemoval(item.post)}
                  />
                </View>
              </Card>
            ))
          )
        }
      </QueryContent>
      {viewModel.isConfirmingRemoval && (
        <ConfirmSheet
          title={translate('crews.menu.deleteTitle')}
          message={translate('crews.menu.deleteMessage')}
          confirmLabel={translate('common.delete')}
          onConfirm={viewModel.confirmRemoval}
          onClose={() => viewModel.requestRemoval(null)}
        />
      )}
    </Screen>
  );
}

export default function CrewReports(): ReactElement {
  return (
    <CrewLoader crewId={useRouteParams<'CrewReports'>().crewId}>
      {({crew}) => <ReportList crew={crew} />}
    </CrewLoader>
  );
}
