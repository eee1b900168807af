import type {AppThunk} from 'data/redux/types';
import type {CrewEvent, ServerPost} from 'features/crewProtocol';
import {decryptPost} from 'features/crews';
import {formatCrewName, formatPostSummary} from 'i18n/crewText';
import {listBlocks} from 'repositories/crewModeration';
import {areCrewsMuted} from 'repositories/crewPreferences';
import {getCrew} from 'repositories/crews';

import {applyLiveChange} from './feedSync';
import {refreshCrew, refreshReports} from './refreshCrews';
import {selectVisibleCrewId} from './slice';

function notifyOfPost(post: ServerPost): AppThunk {
  return async (_dispatch, getState, {database, services}) => {
    if (selectVisibleCrewId(getState()) === post.crewId) {
      return;
    }
    const crew = await getCrew(database, post.crewId);
    const blocks = await listBlocks(database);
    if (
      crew &&
      post.authorRef !== crew.myRef &&
      !blocks.some(block => block.authorRef === post.authorRef) &&
      !(await areCrewsMuted(services.keyValueStorage))
    ) {
      await services.pushGateway.showMessage({
        crewId: crew.id,
        title: formatCrewName(crew),
        body: formatPostSummary(crew, decryptPost(crew, post)),
      });
    }
  };
}

export function handleCrewEvent(event: CrewEvent): AppThunk {
  return async dispatch => {
    switch (event.type) {
      case 'post.new':
        if (await dispatch(applyLiveChange(event))) {
          // The post is stored and counted as unread, so a failed notification loses nothing.
          await dispatch(notifyOfPost(event.post)).catch(() => undefined);
        }
        break;
      case 'post.hide':
        await dispatch(applyLiveChange(event));
        break;
      case 'report.new':
        await dispatch(refreshReports(event.crewId));
        break;
      case 'member.removed':
        await dispatch(refreshCrew(event.crewId, event));
        break;
      default:
        await dispatch(refreshCrew(event.crewId));
    }
  };
}
