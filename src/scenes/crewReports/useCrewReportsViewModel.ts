import {useState} from 'react';

import type {Query} from 'components/QueryContent';
import {dismissReports} from 'data/redux/crews/managementThunks';
import {deletePost} from 'data/redux/crews/postThunks';
import {useListReportedPostsQuery} from 'data/redux/crews/queries';
import type {Crew, PublishedPost, ReportedPost} from 'features/crews';
import {useAppDispatch} from 'hooks/useStore';
import {useCrewCommand} from 'scenes/crew/parts/useCrewCommand';

type CrewReportsViewModel = {
  reportsQuery: Query<ReportedPost[]>;
  isConfirmingRemoval: boolean;
  keepPost(item: ReportedPost): void;
  requestRemoval(post: PublishedPost | null): void;
  confirmRemoval(): void;
};

export function useCrewReportsViewModel(crew: Crew): CrewReportsViewModel {
  const dispatch = useAppDispatch();
  const {runCommand} = useCrewCommand();
  const [postToRemove, setPostToRemove] = useState<PublishedPost | null>(null);

  return {
    reportsQuery: useListReportedPostsQuery(crew.id),
    isConfirmingRemoval: postToRemove !== null,
    keepPost: ({reports}) =>
      runCommand(() => dispatch(dismissReports(crew, reports))),
    requestRemoval: setPostToRemove,
    confirmRemoval() {
      setPostToRemove(null);
      if (postToRemove) {
        runCommand(() => dispatch(deletePost(postToRemove)));
      }
    },
  };
}
