import {showNotice} from 'data/redux/notice/slice';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppContext, AppThunk} from 'data/redux/types';
import {CrewError} from 'features/crewProtocol';
import {
  getFailureAction,
  getPendingPost,
  type Crew,
  type OutboxEntry,
  type PostEntry,
} from 'features/crews';
import {translate} from 'i18n';
import {formatCrewName} from 'i18n/crewText';
import {
  deleteOutboxEntry,
  listOutboxEntries,
  updateOutbox,
} from 'repositories/crewOutbox';
import {deleteMedia, getMedia, insertPost} from 'repositories/crewPosts';
import {getCrew} from 'repositories/crews';
import type {CrewSocket} from 'services/crewServer';

import {getCrewClient} from './crewClient';

/** The open socket of each identity, by `authorRef`. */
export type CrewSockets = Map<string, CrewSocket>;

const ENDED_ERROR_CODES = {
  removed: 'member_removed',
  left: 'not_member',
  deleted: 'crew_not_found',
} as const;

async function isInOutbox(
  {services}: AppContext,
  {clientId}: OutboxEntry,
): Promise<boolean> {
  const entries = await listOutboxEntries(services.keyValueStorage);
  return entries.some(entry => entry.clientId === clientId);
}

async function sendPost(
  context: AppContext,
  socket: CrewSocket,
  crew: Crew,
  entry: PostEntry,
): Promise<void> {
  const {crewId, clientId, content} = entry;
  const client = await getCrewClient(context, crew);
  const photoBase64 = await getMedia(context.database, crewId, clientId);
  const assetRef =
    photoBase64 && (await client.uploadPhoto(clientId, photoBase64));
  // The user can cancel while earlier entries are sent or the photo uploads.
  if (!(await isInOutbox(context, entry))) {
    return;
  }
  const receipt = await socket.sendRequest({
    type: 'post.new',
    crewId,
    assetRef,
    ...client.encryptValue('post', content, {clientId}),
  });
  if (!receipt) {
    throw new CrewError('unavailable', `The ack of ${clientId} has no post`);
  }
  await context.database.runTransaction(transaction =>
    insertPost(transaction, {...getPendingPost(entry, crew.myRef), ...receipt}),
  );
}

async function sendEntry(
  context: AppContext,
  sockets: CrewSockets,
  crew: Crew,
  entry: OutboxEntry,
): Promise<void> {
  const {crewId, clientId} = entry;
  const socket = sockets.get(crew.myRef);
  if (crew.status !== 'active' && crew.status !== 'restoring') {
    throw new CrewError(ENDED_ERROR_CODES[crew.status], `${crewId} has ended`);
  }
  if (!socket) {
    throw new CrewError('unavailable', `No socket for crewId ${crewId}`);
  }
  if (entry.type === 'post.new') {
    await sendPost(context, socket, crew, entry);
  } else if (entry.type === 'post.hide') {
    await socket.sendRequest({type: entry.type, crewId, postId: entry.postId});
  } else {
    const {type, postId, reason, postAuthorRef: authorRef} = entry;
    const client = await getCrewClient(context, crew);
    const value = client.encryptValue(
      'report',
      {reason},
      {clientId, authorRef},
    );
    await socket.sendRequest({type, crewId, postId, ...value});
  }
}

function dropEntry(crew: Crew, entry: OutboxEntry, error: CrewError): AppThunk {
  return async (dispatch, _getState, {database, services}) => {
    await deleteOutboxEntry(services.keyValueStorage, entry.clientId);
    await deleteMedia(database, entry.crewId, entry.clientId);
    // A post that is already gone needs neither its deletion nor its report.
    if (error.code !== 'not_found') {
      const text = translate('crews.feed.dropped', {
        crew: formatCrewName(crew),
        reason: translate(`crews.errors.${error.code}`),
      });
      dispatch(showNotice({text, tone: 'error'}));
    }
  };
}

function attemptEntry(
  sockets: CrewSockets,
  entry: OutboxEntry,
): AppThunk<Promise<'done' | 'wait' | 'skip'>> {
  return async (dispatch, _getState, context) => {
    const storage = context.services.keyValueStorage;
    const crew = await getCrew(context.database, entry.crewId);
    try {
      if (crew) {
        await sendEntry(context, sockets, crew, entry);
      }
      await deleteOutboxEntry(storage, entry.clientId);
      return 'done';
    } catch (error) {
      if (!crew || !(error instanceof CrewError)) {
        throw error;
      }
      const action = getFailureAction(entry, error);
      if (action === 'drop') {
        await dispatch(dropEntry(crew, entry, error));
        return 'done';
      }
      await updateOutbox(storage, entries =>
        entries.map(item =>
          item.clientId === entry.clientId
            ? {...item, failureCode: error.code}
            : item,
        ),
      );
      return action;
    } finally {
      dispatch(invalidateRecords(['posts']));
    }
  };
}

/** Attempts each entry once, in order and one at a time. Resolves with false when one needs a retry. */
export function sendOutbox(sockets: CrewSockets): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {services}) => {
    const waitingCrewIds = new Set<string>();
    let isComplete = true;
    for (const entry of await listOutboxEntries(services.keyValueStorage)) {
      const outcome = waitingCrewIds.has(entry.crewId)
        ? 'wait'
        : await dispatch(attemptEntry(sockets, entry));
      if (outcome === 'wait') {
        waitingCrewIds.add(entry.crewId);
      }
      isComplete &&= outcome === 'done';
    }
    return isComplete;
  };
}
