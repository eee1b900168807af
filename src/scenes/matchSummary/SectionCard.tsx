import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Text} from 'components/Text';

type SectionCardProps = {title: string; detail?: string; children: ReactNode};

export function SectionCard({
  title,
  detail,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary" className="shrink">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
