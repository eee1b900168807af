import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {DrillRow} from 'components/DrillRow';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Drill} from 'features/coach';
import {colors} from 'theme/tokens';

type CoachNoteProps = {
  label: string;
  title: string;
  detail: string;
  drill: Drill | null;
};

export function CoachNote({
  label,
  title,
  detail,
  drill,
}: CoachNoteProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Lightbulb} color={colors.highlight} size={16} />
        <Text
          role="heading"
          variant="label"
          tone="highlight"
          className="shrink">
          {label}
        </Text>
      </View>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
      {drill && <DrillRow drill={drill} />}
    </Card>
  );
}
