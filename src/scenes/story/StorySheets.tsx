import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Stepper} from 'components/Stepper';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import type {StoryStat} from 'features/stories';
import {useUnits} from 'hooks/useUnits';
import {formatPercent, translate} from 'i18n';

import {formatStat} from './formatStat';
import {MAX_ZOOM} from './geometry';
import type {StoryViewModel} from './useStoryViewModel';

const ZOOM_STEP = 0.25;

export function PhotoSheet({
  viewModel,
}: {
  viewModel: StoryViewModel;
}): ReactElement {
  return (
    <Sheet
      title={translate('story.photo.title')}
      onClose={viewModel.closeSheet}>
      <Text variant="caption" tone="secondary">
        {translate('story.photo.hint')}
      </Text>
      <Stepper
        label={translate('story.photo.zoom')}
        value={Math.round(viewModel.zoom / ZOOM_STEP)}
        valueText={formatPercent(viewModel.zoom)}
        min={1 / ZOOM_STEP}
        max={MAX_ZOOM / ZOOM_STEP}
        onChange={stepCount => viewModel.setZoom(stepCount * ZOOM_STEP)}
      />
      <View>
        <ListRow
          icon={ImagePlus}
          title={translate('story.photo.replace')}
          onPress={viewModel.pickPhoto}
        />
        <ListRow
          icon={Trash}
          title={translate('story.photo.remove')}
          isDestructive
          trailing={null}
          onPress={viewModel.removePhoto}
        />
      </View>
    </Sheet>
  );
}

export function StickerSheet({
  stats,
  viewModel,
}: {
  stats: StoryStat[];
  viewModel: StoryViewModel;
}): ReactElement {
  const units = useUnits();
  return (
    <Sheet
      title={translate('story.stickers.title')}
      onClose={viewModel.closeSheet}
      footer={
        <Button
          label={translate('common.done')}
          onPress={viewModel.closeSheet}
        />
      }>
      <Text variant="caption" tone="secondary">
        {translate(
          stats.length > 0 ? 'story.stickers.hint' : 'story.stickers.empty',
        )}
      </Text>
      <View>
        {stats.map(stat => (
          <SwitchRow
            key={stat.id}
            label={translate(`story.stat.${stat.id}`)}
            hint={formatStat(stat, units)}
            isOn={viewModel.stickerIds.includes(stat.id)}
            onChange={isOn => viewModel.setStickerShown(stat.id, isOn)}
          />
        ))}
      </View>
    </Sheet>
  );
}
