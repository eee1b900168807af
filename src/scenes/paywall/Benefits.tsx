import type {LucideIcon} from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sticker from 'lucide-react-native/icons/sticker';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {ProFeature} from 'features/subscription';
import {translate, type TranslationKey} from 'i18n';
import {colors} from 'theme/tokens';

type Benefit = {
  textKey: TranslationKey;
  icon: LucideIcon;
  features: ProFeature[];
};

const BENEFITS: Benefit[] = [
  {textKey: 'paywall.benefit.nights', icon: Users, features: ['largeNights']},
  {
    textKey: 'paywall.benefit.analysis',
    icon: ChartLine,
    features: ['pastMatchAnalysis', 'trendsAndRecords'],
  },
  {
    textKey: 'paywall.benefit.partners',
    icon: Swords,
    features: ['partnerStats'],
  },
  {
    textKey: 'paywall.benefit.coach',
    icon: Lightbulb,
    features: ['weeklyReport'],
  },
  {
    textKey: 'paywall.benefit.stories',
    icon: Sticker,
    features: ['statStickers', 'unbrandedStories'],
  },
];

/** The benefit that includes `reason` comes first. */
export function Benefits({reason}: {reason?: ProFeature}): ReactElement {
  const isReason = ({features}: Benefit): boolean =>
    features.some(feature => feature === reason);
  const benefits = [
    ...BENEFITS.filter(isReason),
    ...BENEFITS.filter(benefit => !isReason(benefit)),
  ];
  return (
    <View className="gap-2 pb-1">
      {benefits.map(({textKey, icon}) => (
        <View key={textKey} className="flex-row items-center gap-3">
          <Icon icon={icon} color={colors.highlight} />
          <Text variant="bodyStrong" className="flex-1">
            {translate(textKey)}
          </Text>
        </View>
      ))}
    </View>
  );
}
