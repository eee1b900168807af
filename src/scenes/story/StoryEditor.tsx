import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import Sticker from 'lucide-react-native/icons/sticker';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import type {StoryContent} from 'data/redux/stories/queries';
import {formatSetScores} from 'features/scoring';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {joinDetails, translate} from 'i18n';
import {colors} from 'theme/tokens';

import {GRID} from './geometry';
import {StoryCanvas} from './StoryCanvas';
import {PhotoSheet, StickerSheet} from './StorySheets';
import type {StoryViewModel} from './useStoryViewModel';

/** The scale until the stage is measured. */
const MIN_UNIT = 0.25;

type StoryEditorProps = {content: StoryContent; viewModel: StoryViewModel};

export function StoryEditor({
  content,
  viewModel,
}: StoryEditorProps): ReactElement {
  const stage = useLayoutSize();
  const unit = Math.max(
    MIN_UNIT,
    Math.min(stage.width / GRID.width, stage.height / GRID.height),
  );
  const toolProps = {variant: 'secondary', size: 'small'} as const;
  const summary = joinDetails(
    translate(`story.layout.${viewModel.layout}`),
    formatSetScores(content.match.sets),
  );
  return (
    <>
      <View
        onLayout={stage.onLayout}
        className="flex-1 items-center justify-center">
        <View
          accessible
          role="img"
          aria-label={translate('story.preview', {summary})}
          className="absolute overflow-hidden rounded-xl"
          style={{opacity: stage.width > 0 ? 1 : 0}}>
          <StoryCanvas content={content} unit={unit} viewModel={viewModel} />
        </View>
      </View>
      <View className="-mx-3 flex-row flex-wrap justify-center gap-1.5">
        <Button
          {...toolProps}
          icon={ImageIcon}
          label={translate('story.photo.title')}
          onPress={viewModel.editPhoto}
        />
        <Button
          {...toolProps}
          icon={LayoutTemplate}
          label={translate('story.layout.title')}
          onPress={viewModel.selectNextLayout}
        />
        <Button
          {...toolProps}
          icon={viewModel.areStickersUnlocked ? Sticker : Lock}
          iconColor={
            viewModel.areStickersUnlocked ? undefined : colors.highlight
          }
          label={translate('story.stickers.title')}
          onPress={viewModel.editStickers}
        />
      </View>
      {viewModel.openSheet === 'photo' && <PhotoSheet viewModel={viewModel} />}
      {viewModel.openSheet === 'stickers' && (
        <StickerSheet stats={content.stats} viewModel={viewModel} />
      )}
    </>
  );
}
