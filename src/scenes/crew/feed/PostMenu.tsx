import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';

import {Text} from 'components/Text';
import {
  blockAuthor,
  cancelPost,
  deletePost,
  hidePost,
  reportPost,
} from 'data/redux/crews/postThunks';
import {reconnectCrews} from 'data/redux/crews/slice';
import {showNotice} from 'data/redux/notice/slice';
import type {AppThunk} from 'data/redux/types';
import {
  isCrewOwner,
  isPublished,
  REPORT_REASONS,
  type Crew,
  type CrewPost,
  type PublishedPost,
} from 'features/crews';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch} from 'hooks/useStore';
import {translate, type TranslationKey} from 'i18n';
import {formatMemberName} from 'i18n/crewText';

import {createBlockAction} from '../parts/blockAction';
import {MenuSheet, type MenuAction} from '../parts/MenuSheet';

type PostMenuProps = {crew: Crew; post: CrewPost; onClose(): void};

export function PostMenu({crew, post, onClose}: PostMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const [isReporting, setIsReporting] = useState(false);
  const {authorRef} = post;
  const name = formatMemberName(crew, authorRef);
  const isMine = authorRef === crew.myRef;
  const isActive = crew.status === 'active';

  function runAction(thunk: AppThunk, noticeKey?: TranslationKey): void {
    runCommand(async () => {
      await dispatch(thunk);
      onClose();
      if (noticeKey) {
        dispatch(showNotice({text: translate(noticeKey), tone: 'success'}));
      }
    });
  }

  function listPendingActions(): MenuAction[] {
    return [
      {
        icon: RefreshCw,
        title: translate('crews.menu.retry'),
        onPress() {
          dispatch(reconnectCrews());
          onClose();
        },
      },
      {
        icon: CircleX,
        title: translate('crews.menu.cancel'),
        isDestructive: true,
        onPress: () => runAction(cancelPost(post)),
      },
    ];
  }

  function listPublishedActions(
    published: PublishedPost,
  ): (MenuAction | false)[] {
    return [
      !isMine &&
        isActive && {
          icon: Flag,
          title: translate('crews.menu.report'),
          subtitle: translate(
            post.isReported
              ? 'crews.menu.reportedHint'
              : 'crews.menu.reportHint',
          ),
          onPress: post.isReported ? undefined : () => setIsReporting(true),
        },
      {
        icon: EyeOff,
        title: translate('crews.menu.hide'),
        subtitle: translate('crews.menu.hideHint'),
        onPress: () => runAction(hidePost(published), 'crews.menu.hidden'),
      },
      !isMine &&
        createBlockAction(name, () =>
          runAction(blockAuthor({authorRef, name})),
        ),
      isActive &&
        (isMine || isCrewOwner(crew)) && {
          icon: Trash2,
          title: translate('crews.menu.delete'),
          isDestructive: true,
          confirmation: {
            title: translate('crews.menu.deleteTitle'),
            message: translate('crews.menu.deleteMessage'),
            label: translate('common.delete'),
          },
          onPress: () => runAction(deletePost(published)),
        },
    ];
  }

  if (isReporting && isPublished(post)) {
    return (
      <MenuSheet
        title={translate('crews.report.title')}
        actions={REPORT_REASONS.map(reason => ({
          icon: Flag,
          title: translate(`crews.report.reasons.${reason}`),
          onPress: () =>
            runAction(reportPost(post, reason), 'crews.report.saved'),
        }))}
        onClose={onClose}>
        <Text tone="secondary">{translate('crews.report.hint')}</Text>
      </MenuSheet>
    );
  }
  return (
    <MenuSheet
      title={translate('crews.menu.title', {name})}
      actions={
        isPublished(post) ? listPublishedActions(post) : listPendingActions()
      }
      onClose={onClose}
    />
  );
}
