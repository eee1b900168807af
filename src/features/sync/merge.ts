import type {Match} from 'features/matches';

import type {Entry, Version} from './entries';

/**
 * A deletion advances the revision by this much. It then wins over concurrent
 * edits, and loses only to a write by a device that has seen the deletion.
 */
export const DELETION_REVISION_STEP = 1_000_000;

/** The version of a record that this device has never stored. */
export const NO_VERSION: Version = {revision: 0, deviceId: ''};

export type LocalVersions = {
  version: Version;
  /** `NO_VERSION` for every type except a match. */
  lineupVersion: Version;
  state: 'absent' | 'stored' | 'deleted';
};

export type MergeDecision = {
  /** For a match, the value is its log. */
  isValueNewer: boolean;
  isLineupNewer: boolean;
  /** True when the merged record equals the entry, so the entry's file holds a copy of it. */
  isEntryCurrent: boolean;
};

function compareVersions(first: Version, second: Version): number {
  if (first.revision !== second.revision) {
    return first.revision - second.revision;
  }
  if (first.deviceId === second.deviceId) {
    return 0;
  }
  return first.deviceId > second.deviceId ? 1 : -1;
}

export function decideMerge(local: LocalVersions, entry: Entry): MergeDecision {
  const valueOrder = compareVersions(entry.version, local.version);
  // The log alone decides whether a match exists.
  const lineupOrder =
    entry.type === 'match' && entry.value && local.state === 'stored'
      ? compareVersions(entry.lineupVersion, local.lineupVersion)
      : valueOrder;
  return {
    isValueNewer: valueOrder > 0,
    isLineupNewer: lineupOrder > 0,
    isEntryCurrent: valueOrder >= 0 && lineupOrder >= 0,
  };
}

/** True when `remote` has every action of `local`, and more. */
export function isLogContinuation(local: Match, remote: Match): boolean {
  return (
    remote.actions.length > local.actions.length &&
    local.actions.every(
      ({timestampMs}, index) =>
        remote.actions[index].timestampMs === timestampMs,
    )
  );
}

export function mergeMatches(
  local: Match,
  remote: Match,
  {isValueNewer, isLineupNewer}: MergeDecision,
): Match {
  const logSource = isValueNewer ? remote : local;
  const {setup, courtId} = isLineupNewer ? remote : local;
  return {
    ...logSource,
    setup: {...logSource.setup, teamA: setup.teamA, teamB: setup.teamB},
    courtId,
  };
}
