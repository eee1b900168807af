import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';

import {isCrewOwner, type Crew} from 'features/crews';
import {translate} from 'i18n';
import {formatMemberName} from 'i18n/crewText';

import {createBlockAction} from '../parts/blockAction';
import {MenuSheet, type MenuAction} from '../parts/MenuSheet';
import type {MembersViewModel} from './useMembersViewModel';

type MemberMenuProps = {
  crew: Crew;
  authorRef: string;
  viewModel: MembersViewModel;
};

function createOwnerAction(
  kind: 'transfer' | 'remove',
  name: string,
  onPress: MenuAction['onPress'],
): MenuAction {
  const label = translate(`crews.members.${kind}`);
  return {
    icon: kind === 'transfer' ? Crown : UserX,
    title: label,
    isDestructive: kind === 'remove',
    confirmation: {
      title: translate(`crews.members.${kind}Title`, {name}),
      message: translate(`crews.members.${kind}Message`),
      label,
    },
    onPress,
  };
}

export function MemberMenu({
  crew,
  authorRef,
  viewModel,
}: MemberMenuProps): ReactElement {
  const name = formatMemberName(crew, authorRef);
  const isOwner = isCrewOwner(crew);
  return (
    <MenuSheet
      title={name}
      isBusy={viewModel.isBusy}
      actions={[
        isOwner &&
          createOwnerAction('transfer', name, () =>
            viewModel.makeOwner(authorRef),
          ),
        viewModel.isBlocked(authorRef)
          ? {
              icon: Eye,
              title: translate('crews.members.unblock'),
              onPress: () => viewModel.unblockMember(authorRef),
            }
          : createBlockAction(name, () => viewModel.blockMember(authorRef)),
        isOwner &&
          createOwnerAction('remove', name, () =>
            viewModel.removeMember(authorRef),
          ),
      ]}
      onClose={() => viewModel.selectMember(null)}
    />
  );
}
