import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Drill} from 'features/coach';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

/** Opens the Drill scene. */
export function DrillRow({drill}: {drill: Drill}): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Drill', {drillId: drill.id})}
      className="min-h-11 flex-row items-center gap-2 rounded-md bg-surface px-3 py-2 active:opacity-60">
      <Icon icon={Target} color={colors.teamA} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="bodyStrong" className="shrink">
          {translate(`drills.${drill.id}.name`)}
        </Text>
        <Text variant="caption" tone="secondary">
          {translate('coach.drillLength', {minutes: drill.minutes})}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={colors.textSecondary} size={18} />
    </Pressable>
  );
}
