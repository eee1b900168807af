import {useEffect, useState} from 'react';

import {loadCrewPhoto} from 'data/redux/crews/photoThunks';
import {selectConnection} from 'data/redux/crews/slice';
import {formatPhotoUri, type CrewPhoto} from 'features/crews';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';

type PhotoState = {uri: string | null; hasFailed: boolean; retry(): void};

/** Loads a photo from this device or the server, and tries again when the connection returns. */
export function useCrewPhoto(photo: CrewPhoto | null): PhotoState {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(
    state => selectConnection(state) === 'connected',
  );
  // A list recycles its rows, so a result names the photo that it belongs to.
  const [result, setResult] = useState<{mediaId: string; uri: string | null}>();
  const [attemptCount, setAttemptCount] = useState(0);
  const {crewId, mediaId, authorRef, mimeType} = photo ?? {};
  const current = result?.mediaId === mediaId ? result : undefined;
  const uri = current?.uri ?? null;

  useEffect(() => {
    if (!crewId || !mediaId || !authorRef || !mimeType || uri) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(loadCrewPhoto({crewId, mediaId, authorRef}))
      .then(base64 => formatPhotoUri({mimeType, base64}))
      .catch(() => null)
      .then(loadedUri => isCurrent && setResult({mediaId, uri: loadedUri}));
    return () => {
      isCurrent = false;
    };
  }, [
    dispatch,
    crewId,
    mediaId,
    authorRef,
    mimeType,
    uri,
    isConnected,
    attemptCount,
  ]);

  return {
    uri,
    hasFailed: current?.uri === null,
    retry() {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    },
  };
}
