import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import type {FeedChange} from 'features/crewProtocol';
import {decryptPost, type Crew} from 'features/crews';
import {
  applyPostChanges,
  saveHistoryPage,
  type PostChange,
} from 'repositories/crewPosts';
import {getCrew, listCrews} from 'repositories/crews';

import {getCrewClient} from './crewClient';

function saveChanges(
  crew: Crew,
  changes: FeedChange[],
  cursor: number,
): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const decrypted = changes.map(
      (change): PostChange =>
        change.type === 'post.new'
          ? {...change, post: decryptPost(crew, change.post)}
          : change,
    );
    await database.runTransaction(transaction =>
      applyPostChanges(transaction, crew.id, decrypted, cursor),
    );
    dispatch(invalidateRecords(['posts']));
  };
}

/** Downloads the posts and deletions after the crew's cursor, if it is below `lastSequence`. */
export function catchUpFeed(crewId: string, lastSequence: number): AppThunk {
  return async (dispatch, _getState, context) => {
    const crew = await getCrew(context.database, crewId);
    if (!crew || crew.cursor === null || crew.cursor >= lastSequence) {
      return;
    }
    const {api} = await getCrewClient(context, crew);
    let {cursor} = crew;
    let hasMore = true;
    while (hasMore) {
      const page = await api.listChanges(cursor);
      await dispatch(saveChanges(crew, page.changes, page.cursor));
      ({cursor, hasMore} = page);
    }
  };
}

/** Resolves with false for a change that was already applied, or whose crew is not on this device. */
export function applyLiveChange(
  change: FeedChange,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {database}) => {
    const {crewId, sequence} = change;
    const crew = await getCrew(database, crewId);
    if (!crew || crew.cursor === null || sequence <= crew.cursor) {
      return false;
    }
    await dispatch(
      sequence === crew.cursor + 1
        ? saveChanges(crew, [change], sequence)
        : catchUpFeed(crewId, sequence),
    );
    return true;
  };
}

/**
 * Downloads one page of older posts for each crew that lacks some, because the
 * leaderboard needs every result. Resolves with false when nothing was missing.
 */
export function loadHistoryPages(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    let hasLoaded = false;
    for (const crew of await listCrews(context.database)) {
      if (crew.status !== 'active' || crew.historyCursor === null) {
        continue;
      }
      const {api} = await getCrewClient(context, crew);
      const page = await api.listPosts(crew.historyCursor);
      const posts = page.posts.map(post => decryptPost(crew, post));
      const nextCursor = page.hasMore ? posts[posts.length - 1].id : null;
      await context.database.runTransaction(transaction =>
        saveHistoryPage(transaction, crew.id, posts, nextCursor),
      );
      dispatch(
        invalidateRecords(page.hasMore ? ['posts'] : ['posts', 'crews']),
      );
      hasLoaded = true;
    }
    return hasLoaded;
  };
}
