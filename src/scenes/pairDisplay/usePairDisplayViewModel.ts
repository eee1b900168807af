import {useEffect, useEffectEvent, useState} from 'react';

import type {SenderStatus} from 'data/redux/display/scoreSender';
import {pairDisplay, unpairDisplay} from 'data/redux/display/slice';
import {parsePairingCode, type PairingCodeError} from 'features/display';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

export type PairDisplayViewModel = {
  /** Null while no display is paired. */
  status: SenderStatus | null;
  code: string;
  codeError: PairingCodeError | null;
  changeCode(code: string): void;
  submitCode(): void;
  disconnectDisplay(): void;
  becomeDisplay(): void;
  closeScene(): void;
};

export function usePairDisplayViewModel(): PairDisplayViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const linkParams = useRouteParams<'PairDisplay'>();
  const status = useAppSelector(state => state.display.pairing?.status ?? null);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<PairingCodeError | null>(null);

  function pairWithCode(text: string): void {
    const result = parsePairingCode(text);
    setCode(text);
    setCodeError('error' in result ? result.error : null);
    if ('address' in result) {
      dispatch(pairDisplay(result.address));
    }
  }

  const handleLink = useEffectEvent(pairWithCode);
  // Each opened link gives new params, so a second scan of the same code pairs again.
  useEffect(() => {
    if (linkParams) {
      handleLink(linkParams.code);
    }
  }, [linkParams]);

  return {
    // An invalid link shows its error and leaves an earlier pairing as it is.
    status: codeError ? null : status,
    code,
    codeError,
    changeCode(text) {
      setCode(text);
      setCodeError(null);
    },
    submitCode: () => pairWithCode(code),
    disconnectDisplay: () => dispatch(unpairDisplay()),
    becomeDisplay: () => navigation.replace('SecondDisplay'),
    closeScene: () => navigation.goBack(),
  };
}
