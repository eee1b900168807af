import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {AppContext} from 'data/redux/types';
import {isCrewOwner} from 'features/crews';
import {hasOwnedCrew} from 'repositories/crewAccess';
import {listCrews} from 'repositories/crews';
import {countEndedMatches} from 'repositories/matchQueries';
import {getSyncState} from 'repositories/syncState';

export type BackupSummary = {
  matchCount: number;
  lastBackupAt: number | null;
  isCrewOwner: boolean;
  /** True when the user owns a crew whose access is in no saved backup file. */
  needsCrewBackup: boolean;
};

async function loadBackupSummary({
  database,
}: AppContext): Promise<BackupSummary> {
  const {lastBackupAt, backedUpCrewIds} = await getSyncState(database);
  return {
    matchCount: (await countEndedMatches(database)).matchCount,
    lastBackupAt,
    isCrewOwner: await hasOwnedCrew(database),
    needsCrewBackup: (await listCrews(database)).some(
      crew => isCrewOwner(crew) && !backedUpCrewIds.includes(crew.id),
    ),
  };
}

export const {useGetBackupSummaryQuery} = recordsApi.injectEndpoints({
  endpoints: build => ({
    getBackupSummary: build.query<BackupSummary, void>({
      queryFn: createQueryFn(loadBackupSummary),
      providesTags: ['sync', 'matches', 'crews'],
    }),
  }),
});
