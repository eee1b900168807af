import {useState} from 'react';

import type {Query} from 'components/QueryContent';
import {
  useGetStoryContentQuery,
  type StoryContent,
} from 'data/redux/stories/queries';
import type {StoryStatId} from 'features/stories';
import {useCommand} from 'hooks/useCommand';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {useImageExport} from 'hooks/useImageExport';
import {useServices} from 'hooks/useServices';
import {useRouteParams} from 'scenes/navigation/routes';
import type {Photo} from 'services/photoPicker';

import {EXPORT_SIZE} from './geometry';

const STORY_LAYOUTS = ['poster', 'broadcast', 'numerals'] as const;

/** A landscape photo of this size still covers the export's height. */
const MAX_PHOTO_SIZE = 2560;

export type StoryLayout = (typeof STORY_LAYOUTS)[number];
export type StorySheet = 'photo' | 'stickers';

export type StoryViewModel = ReturnType<typeof useImageExport> & {
  contentQuery: Query<StoryContent | null>;
  layout: StoryLayout;
  photo: Photo | null;
  zoom: number;
  stickerIds: StoryStatId[];
  areStickersUnlocked: boolean;
  hasWatermark: boolean;
  openSheet: StorySheet | null;
  closeSheet(): void;
  selectNextLayout(): void;
  editPhoto(): void;
  pickPhoto(): void;
  removePhoto(): void;
  setZoom(zoom: number): void;
  editStickers(): void;
  setStickerShown(id: StoryStatId, isShown: boolean): void;
  removeWatermark(): void;
};

export function useStoryViewModel(): StoryViewModel {
  const {matchId} = useRouteParams<'Story'>();
  const {photoPicker} = useServices();
  const {runCommand} = useCommand();
  const stickerAccess = useFeatureAccess('statStickers');
  const unbrandedAccess = useFeatureAccess('unbrandedStories');
  const [layoutIndex, setLayoutIndex] = useState(0);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [zoom, setZoom] = useState(1);
  const [stickerIds, setStickerIds] = useState<StoryStatId[]>([]);
  const [openSheet, setOpenSheet] = useState<StorySheet | null>(null);

  function pickPhoto(): void {
    runCommand(async () => {
      const pickedPhoto = await photoPicker.pickPhoto({
        maxSize: MAX_PHOTO_SIZE,
      });
      if (pickedPhoto) {
        setPhoto(pickedPhoto);
        setZoom(1);
        setOpenSheet(null);
      }
    }, 'story.photo.failed');
  }

  return {
    ...useImageExport(EXPORT_SIZE),
    contentQuery: useGetStoryContentQuery(matchId),
    layout: STORY_LAYOUTS[layoutIndex],
    photo,
    zoom,
    stickerIds: stickerAccess.isUnlocked ? stickerIds : [],
    areStickersUnlocked: stickerAccess.isUnlocked,
    hasWatermark: !unbrandedAccess.isUnlocked,
    openSheet,
    closeSheet: () => setOpenSheet(null),
    selectNextLayout: () =>
      setLayoutIndex((layoutIndex + 1) % STORY_LAYOUTS.length),
    editPhoto: () => (photo ? setOpenSheet('photo') : pickPhoto()),
    pickPhoto,
    removePhoto() {
      setPhoto(null);
      setOpenSheet(null);
    },
    setZoom,
    editStickers: () =>
      stickerAccess.isUnlocked
        ? setOpenSheet('stickers')
        : stickerAccess.openPaywall(),
    setStickerShown: (id, isShown) =>
      setStickerIds(
        isShown
          ? [...stickerIds, id]
          : stickerIds.filter(shownId => shownId !== id),
      ),
    removeWatermark: unbrandedAccess.openPaywall,
  };
}
