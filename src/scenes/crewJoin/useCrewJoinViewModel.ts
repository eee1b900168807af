import {useEffect, useMemo, useState} from 'react';

import {
  joinCrew,
  previewInvite,
  type CrewPreview,
} from 'data/redux/crews/membershipThunks';
import {CrewError, type CrewInvite} from 'features/crewProtocol';
import {readInvite} from 'features/crews';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate, type TranslationKey} from 'i18n';
import {useCrewEntry, type CrewEntry} from 'scenes/crew/parts/useCrewEntry';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

type InviteCheck = {
  invite: CrewInvite;
  preview?: CrewPreview;
  errorKey?: TranslationKey;
};

type CrewJoinViewModel = {
  entry: CrewEntry;
  text: string;
  preview: CrewPreview | undefined;
  isChecking: boolean;
  error: string | null;
  actionLabel: string;
  setText(text: string): void;
  submitForm(): void;
};

/** Asks the server about `invite`. `check` is null until the answer for that invite has arrived. */
function useInviteCheck(invite: CrewInvite | null): {
  check: InviteCheck | null;
  retryCheck(): void;
} {
  const dispatch = useAppDispatch();
  const [lastCheck, setLastCheck] = useState<InviteCheck | null>(null);
  const check = lastCheck?.invite === invite ? lastCheck : null;

  useEffect(() => {
    if (!invite || check) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(previewInvite(invite))
      .then<Omit<InviteCheck, 'invite'>, Omit<InviteCheck, 'invite'>>(
        preview =>
          preview ? {preview} : {errorKey: 'crews.join.errors.damaged'},
        error => ({
          errorKey:
            error instanceof CrewError
              ? `crews.errors.${error.code}`
              : 'crews.join.errors.keychain',
        }),
      )
      .then(outcome => isCurrent && setLastCheck({...outcome, invite}));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, invite, check]);

  return {check, retryCheck: () => setLastCheck(null)};
}

function getActionKey(check: InviteCheck | null): TranslationKey {
  if (check?.errorKey) {
    return 'common.retry';
  }
  return check?.preview?.isMember ? 'crews.join.open' : 'crews.join.confirm';
}

export function useCrewJoinViewModel(): CrewJoinViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const serverUrl = useServices().crewServer.url;
  const params = useRouteParams<'CrewJoin'>();
  const entry = useCrewEntry(params?.shouldReturn);
  const [text, setText] = useState(params?.link ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const link = useMemo(() => readInvite(text, serverUrl), [text, serverUrl]);
  const invite = 'invite' in link ? link.invite : null;
  const {check, retryCheck} = useInviteCheck(invite);
  const errorKey: TranslationKey | undefined =
    'error' in link && (hasSubmitted || text.trim() !== '')
      ? `crews.join.errors.${link.error}`
      : check?.errorKey;

  return {
    entry,
    text,
    preview: check?.preview,
    isChecking: invite !== null && check === null,
    error: errorKey ? translate(errorKey) : null,
    actionLabel: translate(getActionKey(check)),
    setText,
    submitForm() {
      setHasSubmitted(true);
      if (!invite || !check?.preview) {
        retryCheck();
      } else if (check.preview.isMember) {
        navigation.replace('Crew', {crewId: invite.crewId});
      } else {
        entry.submitEntry(invite.crewId, true, memberName =>
          dispatch(joinCrew(invite, memberName)),
        );
      }
    },
  };
}
