import {useState} from 'react';

import {pickCrewPhoto} from 'data/redux/crews/photoThunks';
import {sendDraft} from 'data/redux/crews/postThunks';
import {changeDraft, selectDraft} from 'data/redux/crews/slice';
import {
  countExcessCharacters,
  normalizePostText,
  type PreparedPhoto,
  type ResultSource,
} from 'features/crews';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useStackNavigation} from 'scenes/navigation/routes';

type ComposerViewModel = {
  text: string;
  photo: PreparedPhoto | null;
  /** The number of characters over the limit. */
  excessLength: number;
  canSend: boolean;
  isMenuOpen: boolean;
  setText(text: string): void;
  setIsMenuOpen(isOpen: boolean): void;
  pickPhoto(): void;
  removePhoto(): void;
  pickResult(kind: ResultSource['kind']): void;
  sendPost(): void;
};

export function useComposerViewModel(crewId: string): ComposerViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {text, photo} = useAppSelector(state => selectDraft(state, crewId));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const excessLength = countExcessCharacters(text);

  return {
    text,
    photo,
    excessLength,
    canSend:
      excessLength === 0 && (normalizePostText(text) !== '' || photo !== null),
    isMenuOpen,
    setText: value => dispatch(changeDraft({crewId, text: value})),
    setIsMenuOpen,
    pickPhoto: () =>
      runCommand(async () => {
        const picked = await dispatch(pickCrewPhoto('post'));
        // iOS presents the picker from the sheet, so closing the sheet earlier would dismiss it.
        setIsMenuOpen(false);
        if (picked) {
          dispatch(changeDraft({crewId, photo: picked}));
        }
      }, 'crews.photo.pickFailed'),
    removePhoto: () => dispatch(changeDraft({crewId, photo: null})),
    pickResult(kind) {
      setIsMenuOpen(false);
      navigation.navigate('CrewResultPicker', {crewId, kind});
    },
    sendPost: () => dispatch(sendDraft(crewId)),
  };
}
