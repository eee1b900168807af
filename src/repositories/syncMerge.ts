import type {Transaction} from 'data/sqlite/database';
import {
  decideMerge,
  isLogContinuation,
  mergeMatches,
  type Entry,
  type LocalVersions,
  type MergeDecision,
} from 'features/sync';
import type {SecureStorage} from 'services/secureStorage';

import {listIdentities} from './crewIdentities';
import {getMatch} from './matchQueries';
import {writeEntryRows} from './syncEntries';
import {replaceMissingCopy, setCopyFile} from './syncFiles';
import {
  getLocalVersions,
  getRecordType,
  saveVersion,
  supersedeVersion,
} from './syncVersions';

type MatchEntry = Extract<Entry, {type: 'match'}>;

/** A `deferred` entry concerns the live match, and must be merged again once that has ended. */
type MergeOutcome = 'unchanged' | 'changed' | 'deferred';

/** The score being kept here wins over another device's log, and over its deletion. */
async function protectLiveMatch(
  transaction: Transaction,
  {id, value, version, lineupVersion}: MatchEntry,
): Promise<void> {
  await supersedeVersion(transaction, 'matchLog', id, version);
  if (value === null) {
    await supersedeVersion(transaction, 'matchLineup', id, lineupVersion);
  }
}

async function saveNewerVersions(
  transaction: Transaction,
  entry: Entry,
  {isValueNewer, isLineupNewer}: MergeDecision,
): Promise<void> {
  const record = {id: entry.id, isDeleted: entry.value === null};
  if (isValueNewer) {
    await saveVersion(
      transaction,
      {...record, recordType: getRecordType(entry)},
      entry.version,
    );
  }
  if (entry.type === 'match' && isLineupNewer) {
    await saveVersion(
      transaction,
      {...record, recordType: 'matchLineup'},
      entry.lineupVersion,
    );
  }
}

/**
 * True when `entry` is a stored crew with an identity that the keychain lacks. Its
 * version cannot tell: Android's system backup restores the database but not the keychain.
 */
export async function hasMissingIdentity(
  secureStorage: SecureStorage,
  entry: Entry,
  local: LocalVersions,
): Promise<boolean> {
  if (entry.type !== 'crew' || !entry.value || local.state !== 'stored') {
    return false;
  }
  const storedRefs = (await listIdentities(secureStorage)).map(
    identity => identity.authorRef,
  );
  return entry.value.identities.some(
    identity => !storedRefs.includes(identity.authorRef),
  );
}

/**
 * Stores the parts of `entry` that are newer than the local record. `fileName` is
 * the cloud file that holds it, or null for a backup. Call `claimLocalChanges` first.
 */
export async function mergeEntry(
  transaction: Transaction,
  secureStorage: SecureStorage,
  entry: Entry,
  fileName: string | null,
): Promise<MergeOutcome> {
  const local = await getLocalVersions(transaction, entry);
  const decision = decideMerge(local, entry);
  if (!decision.isValueNewer && !decision.isLineupNewer) {
    if (decision.isEntryCurrent && fileName !== null) {
      await replaceMissingCopy(transaction, entry, fileName);
    }
    if (await hasMissingIdentity(secureStorage, entry, local)) {
      await writeEntryRows(transaction, secureStorage, entry);
      return 'changed';
    }
    return 'unchanged';
  }

  let mergedEntry = entry;
  if (entry.type === 'match') {
    const localMatch = await getMatch(transaction, entry.id);
    // A system backup can restore a match as live that the old phone went on to finish.
    const wasEndedElsewhere =
      decision.isValueNewer &&
      localMatch &&
      entry.value &&
      isLogContinuation(localMatch, entry.value);
    if (localMatch?.status === 'live' && !wasEndedElsewhere) {
      if (decision.isValueNewer) {
        await protectLiveMatch(transaction, entry);
      }
      return 'deferred';
    }
    if (localMatch && entry.value) {
      const value = mergeMatches(localMatch, entry.value, decision);
      mergedEntry = {...entry, value};
    }
  }
  await writeEntryRows(transaction, secureStorage, mergedEntry);
  await saveNewerVersions(transaction, entry, decision);
  await setCopyFile(
    transaction,
    [entry],
    decision.isEntryCurrent ? fileName : null,
  );
  return 'changed';
}
