import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppContext, AppThunk} from 'data/redux/types';
import {
  CrewError,
  type CrewCredentials,
  type ServerCrew,
} from 'features/crewProtocol';
import {
  decryptReport,
  findEndedStatus,
  hasCrewEnded,
  isCrewOwner,
  type Crew,
  type EndedStatus,
} from 'features/crews';
import {createCrewApi, listServerCrews} from 'repositories/crewApi';
import {listIdentities} from 'repositories/crewIdentities';
import {replaceReports} from 'repositories/crewModeration';
import {endCrew, getCrew, listCrews} from 'repositories/crews';

import {createCrewClient, getCrewClient} from './crewClient';
import {catchUpFeed} from './feedSync';

type Membership = {credentials: CrewCredentials; snapshot: ServerCrew};

/** Returns what a refusal says about the membership, and rethrows any other error. */
function getEndedStatus(error: unknown): EndedStatus {
  const status = error instanceof CrewError && findEndedStatus(error.code);
  if (!status) {
    throw error;
  }
  return status;
}

export function refreshReports(crewId: string): AppThunk {
  return async (dispatch, _getState, context) => {
    const crew = await getCrew(context.database, crewId);
    if (!crew) {
      return;
    }
    const {reports} = isCrewOwner(crew)
      ? await (await getCrewClient(context, crew)).api.listReports()
      : {reports: []};
    await context.database.runTransaction(transaction =>
      replaceReports(
        transaction,
        crewId,
        reports.map(report => decryptReport(crew, report)),
      ),
    );
    dispatch(invalidateRecords(['posts']));
  };
}

/** Among the user's identities in a crew, the owner wins, then the one already in use. */
function saveMembership(crew: Crew, memberships: Membership[]): AppThunk {
  return async (dispatch, _getState, {database, services}) => {
    const findMembership = (authorRef: string): Membership | undefined =>
      memberships.find(({credentials}) => credentials.authorRef === authorRef);
    const {credentials, snapshot} =
      findMembership(memberships[0].snapshot.ownerRef) ??
      findMembership(crew.myRef) ??
      memberships[0];
    const client = createCrewClient(services.crewServer, credentials, crew);
    await database.runTransaction(transaction =>
      client.saveSnapshot(transaction, snapshot),
    );
    dispatch(invalidateRecords(['crews']));
    await dispatch(catchUpFeed(crew.id, snapshot.lastSequence));
    await dispatch(refreshReports(crew.id));
  };
}

/**
 * Downloads one crew's details, missed changes and reports, or records why it
 * has ended. The server is not asked about the identity in `departure`.
 */
export function refreshCrew(
  crewId: string,
  departure?: {authorRef: string; status: EndedStatus},
): AppThunk {
  return async (dispatch, _getState, {database, services}) => {
    const crew = await getCrew(database, crewId);
    if (!crew) {
      return;
    }
    const memberships: Membership[] = [];
    let endedStatus: EndedStatus = 'left';
    for (const credentials of await listIdentities(services.secureStorage)) {
      if (credentials.authorRef === departure?.authorRef) {
        endedStatus = departure.status;
        continue;
      }
      try {
        const api = createCrewApi(services.crewServer, credentials, crewId);
        memberships.push({credentials, snapshot: await api.getCrew()});
      } catch (error) {
        const status = getEndedStatus(error);
        endedStatus = status === 'left' ? endedStatus : status;
      }
    }
    if (memberships.length > 0) {
      await dispatch(saveMembership(crew, memberships));
    } else {
      await database.runTransaction(transaction =>
        endCrew(transaction, crewId, endedStatus),
      );
      dispatch(invalidateRecords(['crews', 'posts']));
    }
  };
}

async function listMemberships(
  {services}: AppContext,
  identities: CrewCredentials[],
): Promise<Membership[]> {
  const memberships = await Promise.all(
    identities.map(async credentials =>
      (
        await listServerCrews(services.crewServer, credentials)
      ).map(snapshot => ({credentials, snapshot})),
    ),
  );
  return memberships.flat();
}

/** `identities` are those that the server knows. */
export function refreshAllCrews(identities: CrewCredentials[]): AppThunk {
  return async (dispatch, _getState, context) => {
    const crews = await listCrews(context.database);
    const allMemberships = await listMemberships(context, identities);
    for (const crew of crews) {
      const memberships = allMemberships.filter(
        ({snapshot}) => snapshot.id === crew.id,
      );
      if (memberships.length > 0) {
        await dispatch(saveMembership(crew, memberships));
      } else if (!hasCrewEnded(crew)) {
        await dispatch(refreshCrew(crew.id));
      }
    }
  };
}
