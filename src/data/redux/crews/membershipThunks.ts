import {showNotice} from 'data/redux/notice/slice';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppContext, AppThunk} from 'data/redux/types';
import {
  CrewError,
  type CrewCredentials,
  type CrewInvite,
  type ServerCrew,
} from 'features/crewProtocol';
import {
  decryptEnvelope,
  findEndedStatus,
  isCrewOwner,
  type Crew,
  type CrewKey,
  type PhotoData,
} from 'features/crews';
import {translate} from 'i18n';
import {addIdentities, listIdentities} from 'repositories/crewIdentities';
import {deleteCrewRows, getCrew, insertCrew} from 'repositories/crews';
import {markRecordChanged, markRecordDeleted} from 'repositories/revisions';

import {
  createCrewClient,
  createProtocolId,
  createSecret,
  getCrewClient,
  type CrewClient,
} from './crewClient';
import {updateCrewProfile} from './managementThunks';
import {flushOutbox} from './slice';

export type CrewPreview = {
  name: string;
  memberCount: number;
  isMember: boolean;
};

/** The identity already used in this crew, else the first. One is created only if the keychain has none. */
async function getOrCreateIdentity(
  {database, services}: AppContext,
  crewId: string,
): Promise<CrewCredentials> {
  const identities = await listIdentities(services.secureStorage);
  if (identities.length === 0) {
    const created = {authorRef: createProtocolId(), token: createSecret()};
    return (await addIdentities(services.secureStorage, [created]))[0];
  }
  const crew = await getCrew(database, crewId);
  return (
    identities.find(({authorRef}) => authorRef === crew?.myRef) ?? identities[0]
  );
}

async function createEntryClient(
  context: AppContext,
  crew: CrewKey,
): Promise<CrewClient> {
  const credentials = await getOrCreateIdentity(context, crew.id);
  return createCrewClient(context.services.crewServer, credentials, crew);
}

function enterCrew(
  crew: CrewKey,
  sendRequest: (client: CrewClient) => Promise<ServerCrew>,
): AppThunk {
  return async (dispatch, _getState, context) => {
    const client = await createEntryClient(context, crew);
    const snapshot = await sendRequest(client);
    await context.database.runTransaction(async transaction => {
      await insertCrew(transaction, crew);
      await client.saveSnapshot(transaction, snapshot);
      await markRecordChanged(transaction, 'crew', crew.id);
    });
    dispatch(invalidateRecords(['crews']));
    // The crew works without notifications, and Settings can ask again.
    context.services.pushGateway.register().catch(() => undefined);
  };
}

/** A form keeps one key for all its attempts, so a retry after a lost response creates no second crew. */
export function createCrewKey(): CrewKey {
  return {id: createProtocolId(), key: createSecret()};
}

export function createCrew(
  crew: CrewKey,
  form: {name: string; memberName: string; photo: PhotoData | null},
): AppThunk {
  const {name, memberName, photo} = form;
  return async dispatch => {
    await dispatch(
      enterCrew(crew, ({api, encryptValue, createInvite}) =>
        api.createCrew({
          profile: encryptValue('crew', {name, photoType: null}),
          memberProfile: encryptValue('member', {name: memberName}),
          invite: createInvite(),
        }),
      ),
    );
    // Only a member can upload, so the photo follows the creation.
    if (photo) {
      await dispatch(updateCrewProfile(crew.id, {name, photo})).catch(() => {
        const text = translate('crews.form.photoNotSaved');
        dispatch(showNotice({text, tone: 'error'}));
      });
    }
  };
}

/** Resolves with null when the invite's key does not decrypt the crew. */
export function previewInvite(
  invite: CrewInvite,
): AppThunk<Promise<CrewPreview | null>> {
  return async (_dispatch, _getState, context) => {
    const crew = {id: invite.crewId, key: invite.crewKey};
    const {api} = await createEntryClient(context, crew);
    const {profile, memberCount} = await api.previewInvite(invite.inviteToken);
    const name = decryptEnvelope(crew, 'crew', profile)?.name;
    const stored = await getCrew(context.database, crew.id);
    return name
      ? {name, memberCount, isMember: stored?.status === 'active'}
      : null;
  };
}

export function joinCrew(
  {crewId, crewKey, inviteToken}: CrewInvite,
  memberName: string,
): AppThunk {
  return enterCrew({id: crewId, key: crewKey}, ({api, encryptValue}) =>
    api.joinCrew({
      inviteToken,
      memberProfile: encryptValue('member', {name: memberName}),
    }),
  );
}

/** Deletes the crew if the user owns it, and otherwise leaves it. Then removes it from this device. */
export function exitCrew(crew: Crew): AppThunk {
  return async (dispatch, _getState, context) => {
    try {
      if (crew.status === 'active') {
        const {api} = await getCrewClient(context, crew);
        await (isCrewOwner(crew) ? api.deleteCrew() : api.leaveCrew());
      }
    } catch (error) {
      // The server refuses the repeat of a request whose response was lost.
      if (!(error instanceof CrewError && findEndedStatus(error.code))) {
        throw error;
      }
    }
    await context.database.runTransaction(async transaction => {
      await deleteCrewRows(transaction, crew.id);
      await markRecordDeleted(transaction, 'crew', crew.id);
    });
    dispatch(invalidateRecords(['crews', 'posts']));
    dispatch(flushOutbox());
  };
}
