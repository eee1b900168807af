import {showNotice} from 'data/redux/notice/slice';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppContext, AppThunk} from 'data/redux/types';
import {
  normalizePostText,
  postContentSchema,
  type CrewPost,
  type OutboxRequest,
  type PlayerLinks,
  type PostContent,
  type PreparedPhoto,
  type PublishedPost,
  type ReportReason,
  type SharedResult,
} from 'features/crews';
import {translate} from 'i18n';
import {
  deleteBlock,
  insertBlock,
  markHiddenPostsVisible,
  markPostHidden,
  saveOwnReport,
  type Block,
} from 'repositories/crewModeration';
import {deleteOutboxEntry, updateOutbox} from 'repositories/crewOutbox';
import {
  deleteMedia,
  deletePostRows,
  markPostsRead,
  saveMedia,
} from 'repositories/crewPosts';
import {saveCrewsMuted} from 'repositories/crewPreferences';
import {replacePlayerLinks} from 'repositories/crews';

import {createProtocolId} from './crewClient';
import {changeDraft, flushOutbox, selectDraft} from './slice';

function changePosts(write: (context: AppContext) => Promise<void>): AppThunk {
  return async (dispatch, _getState, context) => {
    await write(context);
    dispatch(invalidateRecords(['posts']));
  };
}

function changeOutbox(write: (context: AppContext) => Promise<void>): AppThunk {
  return async dispatch => {
    await dispatch(changePosts(write));
    dispatch(flushOutbox());
  };
}

function enqueueRequest(
  {services}: AppContext,
  crewId: string,
  request: OutboxRequest,
  clientId = createProtocolId(),
): Promise<void> {
  return updateOutbox(services.keyValueStorage, entries => [
    ...entries,
    {...request, crewId, clientId, createdAt: Date.now()},
  ]);
}

/** Parsing drops every field that a post must not carry. */
function createPostRequest(content: PostContent): OutboxRequest {
  const text = normalizePostText(content.text);
  return {
    type: 'post.new',
    content: postContentSchema.parse({...content, text}),
  };
}

export function postMessage(
  crewId: string,
  text: string,
  photo: PreparedPhoto | null = null,
): AppThunk {
  return changeOutbox(async context => {
    const clientId = createProtocolId();
    const request = createPostRequest(
      photo ? {kind: 'photo', text, photo} : {kind: 'text', text},
    );
    if (photo) {
      await saveMedia(context.database, crewId, clientId, photo.base64);
    }
    await enqueueRequest(context, crewId, request, clientId);
  });
}

/** Empties the composer at once, so a second tap sends nothing. A failed write puts the draft back. */
export function sendDraft(crewId: string): AppThunk {
  return async (dispatch, getState) => {
    const {text, photo} = selectDraft(getState(), crewId);
    if (!photo && normalizePostText(text) === '') {
      return;
    }
    dispatch(changeDraft({crewId, text: '', photo: null}));
    try {
      await dispatch(postMessage(crewId, text, photo));
    } catch {
      const typedSince = selectDraft(getState(), crewId).text;
      dispatch(changeDraft({crewId, text: text + typedSince, photo}));
      dispatch(
        showNotice({text: translate('common.saveFailed'), tone: 'error'}),
      );
    }
  };
}

/** `chosenLinks` are remembered for the next result shared with this crew. */
export function postResult(
  crewId: string,
  text: string,
  result: SharedResult,
  chosenLinks: PlayerLinks,
): AppThunk {
  return changeOutbox(async context => {
    const request = createPostRequest({kind: 'result', text, result});
    await context.database.runTransaction(transaction =>
      replacePlayerLinks(transaction, crewId, chosenLinks),
    );
    await enqueueRequest(context, crewId, request);
  });
}

export function cancelPost({crewId, clientId}: CrewPost): AppThunk {
  return changeOutbox(async ({database, services}) => {
    await deleteOutboxEntry(services.keyValueStorage, clientId);
    await deleteMedia(database, crewId, clientId);
  });
}

/** Deletes the post here at once, and for everyone when the request is sent. */
export function deletePost({crewId, id: postId}: PublishedPost): AppThunk {
  return changeOutbox(async context => {
    await enqueueRequest(context, crewId, {type: 'post.hide', postId});
    await context.database.runTransaction(transaction =>
      deletePostRows(transaction, crewId, postId),
    );
  });
}

export function reportPost(
  post: PublishedPost,
  reason: ReportReason,
): AppThunk {
  return changeOutbox(async context => {
    await enqueueRequest(context, post.crewId, {
      type: 'report.new',
      postId: post.id,
      postAuthorRef: post.authorRef,
      reason,
    });
    await saveOwnReport(context.database, post, reason, Date.now());
  });
}

export function hidePost(post: PublishedPost): AppThunk {
  return changePosts(({database}) => markPostHidden(database, post));
}

export function showHiddenPosts(): AppThunk {
  return changePosts(({database}) => markHiddenPostsVisible(database));
}

export function blockAuthor(block: Block): AppThunk {
  return changePosts(({database}) => insertBlock(database, block, Date.now()));
}

export function unblockAuthor(authorRef: string): AppThunk {
  return changePosts(({database}) => deleteBlock(database, authorRef));
}

export function markCrewRead(crewId: string): AppThunk {
  return changePosts(async ({database, services}) => {
    await markPostsRead(database, crewId);
    await services.pushGateway.clearMessages(crewId);
  });
}

export function setNotificationsEnabled(isEnabled: boolean): AppThunk {
  return changePosts(async ({services}) => {
    await saveCrewsMuted(services.keyValueStorage, !isEnabled);
    if (isEnabled) {
      await services.pushGateway.register();
    }
  });
}
