import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import type {ServerCrew} from 'features/crewProtocol';
import type {Crew, CrewReport, PhotoData} from 'features/crews';
import {deleteMedia, saveMedia} from 'repositories/crewPosts';
import {getCrew} from 'repositories/crews';

import {createProtocolId, getCrewClient, type CrewClient} from './crewClient';
import {loadCrewPhoto} from './photoThunks';
import {refreshReports} from './refreshCrews';

function changeCrew(
  crew: Crew,
  sendRequest: (client: CrewClient) => Promise<ServerCrew>,
): AppThunk {
  return async (dispatch, _getState, context) => {
    const client = await getCrewClient(context, crew);
    const snapshot = await sendRequest(client);
    await context.database.runTransaction(transaction =>
      client.saveSnapshot(transaction, snapshot),
    );
    dispatch(invalidateRecords(['crews']));
  };
}

/** A photo is bound to the author of the profile, so an unchanged one is uploaded again. */
export function updateCrewProfile(
  crewId: string,
  profile: {name: string; photo: PhotoData | null | 'unchanged'},
): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const crew = await getCrew(database, crewId);
    if (!crew) {
      throw new Error(`No crew with crewId ${crewId}`);
    }
    const photo =
      profile.photo === 'unchanged'
        ? crew.photo && {
            mimeType: crew.photo.mimeType,
            base64: await dispatch(loadCrewPhoto(crew.photo)),
          }
        : profile.photo;
    const mediaId = createProtocolId();
    await dispatch(
      changeCrew(crew, async ({api, encryptValue, uploadPhoto}) => {
        const photoType = photo && photo.mimeType;
        const snapshot = await api.updateCrew({
          photoRef: photo && (await uploadPhoto(mediaId, photo.base64)),
          profile: encryptValue('crew', {name: profile.name, photoType}),
        });
        if (photo) {
          await saveMedia(database, crewId, mediaId, photo.base64);
        }
        return snapshot;
      }),
    );
    if (crew.photo) {
      await deleteMedia(database, crewId, crew.photo.mediaId);
    }
  };
}

export function changeMemberName(crew: Crew, name: string): AppThunk {
  return changeCrew(crew, ({api, encryptValue}) =>
    api.updateMember(encryptValue('member', {name})),
  );
}

export function resetInvite(crew: Crew): AppThunk {
  return changeCrew(crew, ({api, createInvite}) =>
    api.replaceInvite(createInvite()),
  );
}

export function removeMember(crew: Crew, authorRef: string): AppThunk {
  return changeCrew(crew, ({api, createInvite}) =>
    api.removeMember(authorRef, createInvite()),
  );
}

export function transferOwnership(crew: Crew, authorRef: string): AppThunk {
  return changeCrew(crew, ({api}) => api.transferCrew(authorRef));
}

export function dismissReports(crew: Crew, reports: CrewReport[]): AppThunk {
  return async (dispatch, _getState, context) => {
    const {api} = await getCrewClient(context, crew);
    for (const report of reports) {
      await api.deleteReport(report.clientId);
    }
    await dispatch(refreshReports(crew.id));
  };
}
