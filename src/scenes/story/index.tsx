import Crown from 'lucide-react-native/icons/crown';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {MissingRecord} from 'components/MissingRecord';
import {QueryContent} from 'components/QueryContent';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {StoryEditor} from './StoryEditor';
import {useStoryViewModel} from './useStoryViewModel';

function MissingMatch(): ReactElement {
  return (
    <Screen title={translate('story.title')}>
      <MissingRecord
        icon={ImageOff}
        title={translate('story.notFound.title')}
        message={translate('story.notFound.message')}
      />
    </Screen>
  );
}

export default function Story(): ReactElement {
  const viewModel = useStoryViewModel();
  if (viewModel.contentQuery.data === null) {
    return <MissingMatch />;
  }
  const isDisabled = !viewModel.contentQuery.data || viewModel.isExporting;
  return (
    <Screen
      title={translate('story.title')}
      isScrollable={false}
      trailing={
        viewModel.hasWatermark && (
          <IconButton
            icon={Crown}
            color={colors.highlight}
            label={translate('story.removeWatermark')}
            onPress={viewModel.removeWatermark}
          />
        )
      }
      footer={
        <>
          <Button
            label={translate('common.save')}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={viewModel.saveImage}
            className="flex-1"
          />
          <Button
            label={translate('common.share')}
            icon={Share}
            isDisabled={isDisabled}
            onPress={viewModel.shareImage}
            className="flex-1"
          />
        </>
      }>
      <View className="flex-1 gap-3 px-4 py-1">
        <QueryContent query={viewModel.contentQuery} skeletonHeights={[360]}>
          {content =>
            content && <StoryEditor content={content} viewModel={viewModel} />
          }
        </QueryContent>
      </View>
    </Screen>
  );
}
