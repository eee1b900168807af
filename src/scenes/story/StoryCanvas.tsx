import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import {FixedText} from 'components/FixedText';
import {GradientFill} from 'components/GradientFill';
import {ServeBall} from 'components/ServeBall';
import type {StoryContent} from 'data/redux/stories/queries';
import type {Sport} from 'features/scoring';
import {translate} from 'i18n';
import {colors, gradients} from 'theme/tokens';

import {GRID, GRID_MARGIN} from './geometry';
import {StatSticker} from './StatSticker';
import {LAYOUT_COMPONENTS} from './StoryLayouts';
import {StoryPhoto} from './StoryPhoto';
import type {StoryViewModel} from './useStoryViewModel';

/** Story viewers draw their own controls over this much of the top and bottom. */
const GRID_INSET = 56;

type StoryCanvasProps = {
  content: StoryContent;
  unit: number;
  viewModel: StoryViewModel;
};

function CourtBackground({
  sport,
  unit,
}: {
  sport: Sport;
  unit: number;
}): ReactElement {
  return (
    <>
      <GradientFill colors={gradients.story} direction="vertical" />
      <View className="absolute inset-0">
        <Svg
          width={GRID.width * unit}
          height={GRID.height * unit}
          viewBox={`0 0 ${GRID.width} ${GRID.height}`}>
          <CourtLines
            sport={sport}
            stroke={colors.white}
            strokeOpacity={0.16}
            strokeWidth={1.2}
            transform="translate(170 -130) rotate(32) scale(2.7)"
          />
        </Svg>
      </View>
    </>
  );
}

function Watermark({unit}: {unit: number}): ReactElement {
  return (
    <View
      className="absolute inset-x-0 flex-row items-center justify-center"
      style={{bottom: 20 * unit, gap: 7 * unit, pointerEvents: 'none'}}>
      <ServeBall size={12 * unit} />
      <FixedText size={15 * unit}>{translate('common.appName')}</FixedText>
    </View>
  );
}

/** Exactly what is exported. The watermark is last, so that no sticker covers it. */
export function StoryCanvas({
  content,
  unit,
  viewModel,
}: StoryCanvasProps): ReactElement {
  const {photo} = viewModel;
  const Layout = LAYOUT_COMPONENTS[viewModel.layout];
  return (
    <View
      ref={viewModel.viewRef}
      collapsable={false}
      className="overflow-hidden bg-background"
      style={{width: GRID.width * unit, height: GRID.height * unit}}>
      {photo ? (
        <StoryPhoto
          key={photo.uri}
          photo={photo}
          unit={unit}
          zoom={viewModel.zoom}
          onZoom={viewModel.setZoom}
        />
      ) : (
        <CourtBackground sport={content.match.setup.rules.sport} unit={unit} />
      )}
      <View className="flex-1" style={{pointerEvents: 'none'}}>
        {photo && (
          <GradientFill colors={gradients.photoScrim} direction="vertical" />
        )}
        <View
          className="flex-1"
          style={{
            paddingHorizontal: GRID_MARGIN * unit,
            paddingVertical: GRID_INSET * unit,
          }}>
          <Layout content={content} unit={unit} />
        </View>
      </View>
      {viewModel.stickerIds.map((stickerId, index) => {
        const stat = content.stats.find(({id}) => id === stickerId);
        return (
          stat && (
            <StatSticker
              key={stickerId}
              stat={stat}
              index={index}
              unit={unit}
            />
          )
        );
      })}
      {viewModel.hasWatermark && <Watermark unit={unit} />}
    </View>
  );
}
