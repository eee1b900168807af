import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {DrillRow} from 'components/DrillRow';
import {FixedText} from 'components/FixedText';
import {Icon} from 'components/Icon';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors, gradients} from 'theme/tokens';

import {DrillDiagram} from './DrillDiagram';
import {useDrillViewModel} from './useDrillViewModel';

export default function DrillScene(): ReactElement {
  const {drill, details, steps, relatedDrills} = useDrillViewModel();

  const introduction = (
    <>
      <View className="gap-1">
        <View className="flex-row">
          <Tag label={translate(`coach.focus.${drill.focus}`)} tone="teamA" />
        </View>
        <Text role="heading" variant="title">
          {translate(`drills.${drill.id}.name`)}
        </Text>
        <Text variant="captionStrong" tone="secondary">
          {details}
        </Text>
      </View>
      <Card className="gap-3">
        <DrillDiagram drill={drill} />
        <View className="gap-1">
          <Text role="heading" variant="label" tone="secondary">
            {translate('coach.drill.setup')}
          </Text>
          <Text>{translate(`drills.${drill.id}.setup`)}</Text>
        </View>
      </Card>
    </>
  );

  const instructions = (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="label" tone="secondary">
          {translate('coach.drill.steps')}
        </Text>
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-accent">
              <FixedText size={13}>{index + 1}</FixedText>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
      <Card gradient={gradients.win} className="flex-row items-center gap-3">
        <Icon icon={Target} color={colors.teamA} size={28} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="label" tone="teamA">
            {translate('coach.drill.target')}
          </Text>
          <Text variant="bodyStrong">
            {translate(`drills.${drill.id}.target`)}
          </Text>
        </View>
      </Card>
      <SectionLabel label={translate('coach.drill.related')} />
      {relatedDrills.map(related => (
        <DrillRow key={related.id} drill={related} />
      ))}
    </>
  );

  return (
    // The key resets the scroll position when a related drill replaces this one.
    <Screen key={drill.id} title={translate('coach.drill.title')} isWide>
      <Columns first={introduction} second={instructions} />
    </Screen>
  );
}
