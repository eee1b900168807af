import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {dismissNotice} from 'data/redux/notice/slice';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {colors} from 'theme/tokens';

const NOTICE_DURATIONS_MS = {success: 2500, error: 7000};

/** Shows the current notice. A sheet has its own host, because it covers the app's. */
export function NoticeHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notice.current);
  const insets = useSafeAreaInsets();
  useAnnouncement(notice?.text);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(dismissNotice()),
      NOTICE_DURATIONS_MS[notice.tone],
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) {
    return null;
  }
  const isError = notice.tone === 'error';
  return (
    <View
      className="absolute inset-x-4 z-50 items-center"
      style={{top: insets.top + 8, pointerEvents: 'box-none'}}>
      <Pressable
        role="button"
        onPress={() => dispatch(dismissNotice())}
        className="min-h-12 max-w-full flex-row items-center gap-2 rounded-lg bg-controlBorder px-4 py-3">
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? colors.highlight : colors.teamA}
        />
        <Text variant="bodyStrong" className="shrink">
          {notice.text}
        </Text>
      </Pressable>
    </View>
  );
}
