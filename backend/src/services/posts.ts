import {
  CREW_LIMITS,
  CrewError,
  getMediaId,
  type ChangePage,
  type FeedChange,
  type PostPage,
  type PostReceipt,
  type ServerPost,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {PostRecord} from '../repository/types';
import {
  assertRole,
  notifyMembers,
  readCrew,
  writeCrew,
  type CrewCaller,
} from './access';
import {attachMedia, deleteMedia} from './media';
import {assertCrewCapacity, chargeStorage, ROW_OVERHEAD_BYTES} from './storage';

type NewPost = Pick<ServerPost, 'clientId' | 'ciphertext' | 'assetRef'>;

/** One row more than a page shows whether another page exists. */
const PAGE_QUERY_LIMIT = CREW_LIMITS.pageSize + 1;

export function convertToFeedChange({
  sequence,
  ciphertext,
  ...post
}: PostRecord): FeedChange {
  const {crewId} = post;
  return ciphertext === null
    ? {type: 'post.hide', crewId, sequence, postId: post.id}
    : {type: 'post.new', crewId, sequence, post: {...post, ciphertext}};
}

/** Takes up to `pageSize` posts, and stops after the one that reaches `maxPageBytes`. */
function takePage<Post extends {ciphertext: string | null}>(
  posts: Post[],
  maxPageBytes: number,
): Post[] {
  const page = [];
  let byteCount = 0;
  for (const post of posts.slice(0, CREW_LIMITS.pageSize)) {
    page.push(post);
    byteCount += post.ciphertext?.length ?? 0;
    if (byteCount >= maxPageBytes) {
      break;
    }
  }
  return page;
}

export function createPost(
  context: ServerContext,
  caller: CrewCaller,
  {clientId, ciphertext, assetRef}: NewPost,
): Promise<PostReceipt> {
  const {crewId, authorRef} = caller;
  return writeCrew(context, caller, 'member', async scope => {
    const {queries, crew} = scope;
    const sentPost = await queries.findPostByClientId(
      crewId,
      authorRef,
      clientId,
    );
    if (sentPost) {
      return {id: sentPost.id, createdAt: sentPost.createdAt};
    }
    if (assetRef) {
      await attachMedia(scope, authorRef, assetRef);
    }
    assertCrewCapacity(context, crew, ciphertext.length + ROW_OVERHEAD_BYTES);
    chargeStorage(context, crew, ciphertext.length + ROW_OVERHEAD_BYTES);
    crew.lastSequence += 1;
    const receipt = {id: crew.lastSequence, createdAt: Date.now()};
    await queries.savePost({
      ...receipt,
      crewId,
      sequence: receipt.id,
      authorRef,
      clientId,
      ciphertext,
      assetRef,
    });
    await queries.updateCrew(crew);
    await notifyMembers(scope, {type: 'post.new', crewId, postId: receipt.id});
    return receipt;
  });
}

export function deletePost(
  context: ServerContext,
  caller: CrewCaller,
  postId: number,
): Promise<void> {
  const {crewId, authorRef} = caller;
  return writeCrew(context, caller, 'member', async scope => {
    const {queries, crew} = scope;
    const post = await queries.findPost(crewId, postId);
    if (!post) {
      throw new CrewError('not_found', `postId ${postId} names no post.`);
    }
    if (post.authorRef !== authorRef) {
      assertRole(scope, authorRef, 'owner');
    }
    if (post.ciphertext === null) {
      return;
    }
    // The post's row stays, and so does its ROW_OVERHEAD_BYTES.
    crew.storageBytes -= post.ciphertext.length;
    for (const report of await queries.deleteReports(crewId, postId)) {
      crew.storageBytes -= report.ciphertext.length + ROW_OVERHEAD_BYTES;
    }
    if (post.assetRef) {
      await deleteMedia(context, scope, getMediaId(post.assetRef));
    }
    crew.lastSequence += 1;
    const sequence = crew.lastSequence;
    await queries.savePost({
      ...post,
      sequence,
      ciphertext: null,
      assetRef: null,
    });
    await queries.updateCrew(crew);
    await notifyMembers(scope, {type: 'post.hide', crewId, sequence, postId});
  });
}

export function listPosts(
  context: ServerContext,
  caller: CrewCaller,
  beforeId: number | undefined,
): Promise<PostPage> {
  return readCrew(context, caller, 'member', async ({queries, crew}) => {
    const rows = await queries.listPosts(
      crew.id,
      beforeId ?? crew.lastSequence + 1,
      PAGE_QUERY_LIMIT,
    );
    const posts = takePage(rows, context.limits.maxPageBytes);
    return {posts, hasMore: posts.length < rows.length};
  });
}

export function listChanges(
  context: ServerContext,
  caller: CrewCaller,
  afterSequence: number,
): Promise<ChangePage> {
  return readCrew(context, caller, 'member', async ({queries, crew}) => {
    const rows = await queries.listChangedPosts(
      crew.id,
      afterSequence,
      PAGE_QUERY_LIMIT,
    );
    const page = takePage(rows, context.limits.maxPageBytes);
    return {
      changes: page.map(convertToFeedChange),
      cursor: page.at(-1)?.sequence ?? crew.lastSequence,
      hasMore: page.length < rows.length,
    };
  });
}
