import {useCallback, useRef, useState} from 'react';

import {showNotice} from 'data/redux/notice/slice';
import {translate, type TranslationKey} from 'i18n';

import {useAppDispatch} from './useStore';

type Command = {
  isRunning: boolean;
  /** Ignores a call while an earlier one runs. A rejection shows the notice `failureKey`. */
  runCommand(
    work: () => Promise<unknown>,
    failureKey?: TranslationKey,
  ): Promise<void>;
};

export function useCommand(): Command {
  const dispatch = useAppDispatch();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  const runCommand = useCallback<Command['runCommand']>(
    async (work, failureKey = 'common.saveFailed') => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await work();
      } catch {
        dispatch(showNotice({text: translate(failureKey), tone: 'error'}));
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [dispatch],
  );

  return {isRunning, runCommand};
}
