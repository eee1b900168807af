import {useState} from 'react';

import {
  changeMemberName,
  removeMember,
  transferOwnership,
} from 'data/redux/crews/managementThunks';
import {blockAuthor, unblockAuthor} from 'data/redux/crews/postThunks';
import {useGetCrewSettingsQuery} from 'data/redux/crews/queries';
import type {AppThunk} from 'data/redux/types';
import {listActiveMembers, type Crew, type CrewMember} from 'features/crews';
import {useAppDispatch} from 'hooks/useStore';
import {formatMemberName} from 'i18n/crewText';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useCrewCommand} from '../parts/useCrewCommand';

type MemberCommand = (authorRef: string) => Promise<void>;

export type MembersViewModel = {
  members: CrewMember[];
  selectedRef: string | null;
  isBusy: boolean;
  isBlocked(authorRef: string): boolean;
  selectMember(authorRef: string | null): void;
  renameMe(name: string): void;
  blockMember: MemberCommand;
  unblockMember: MemberCommand;
  makeOwner: MemberCommand;
  removeMember: MemberCommand;
  openEditor(): void;
  openReports(): void;
};

export function useMembersViewModel(crew: Crew): MembersViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCrewCommand();
  const {data: settings} = useGetCrewSettingsQuery();
  const [selectedRef, setSelectedRef] = useState<string | null>(null);

  function runAndClose(thunk: AppThunk): Promise<void> {
    return runCommand(async () => {
      await dispatch(thunk);
      setSelectedRef(null);
    });
  }

  return {
    members: listActiveMembers(crew),
    selectedRef,
    isBusy: isRunning,
    isBlocked: authorRef =>
      settings?.blocks.some(block => block.authorRef === authorRef) ?? false,
    selectMember: setSelectedRef,
    renameMe: name => runAndClose(changeMemberName(crew, name)),
    blockMember: authorRef =>
      runAndClose(
        blockAuthor({authorRef, name: formatMemberName(crew, authorRef)}),
      ),
    unblockMember: authorRef => runAndClose(unblockAuthor(authorRef)),
    makeOwner: authorRef => runAndClose(transferOwnership(crew, authorRef)),
    removeMember: authorRef => runAndClose(removeMember(crew, authorRef)),
    openEditor: () => navigation.navigate('CrewEdit', {crewId: crew.id}),
    openReports: () => navigation.navigate('CrewReports', {crewId: crew.id}),
  };
}
