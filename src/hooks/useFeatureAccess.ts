import {useNavigation} from '@react-navigation/native';

import {isFeatureIncluded, type ProFeature} from 'features/subscription';

import {useAppSelector} from './useStore';

type FeatureAccess = {isUnlocked: boolean; openPaywall(): void};

export function useFeatureAccess(feature: ProFeature): FeatureAccess {
  const navigation = useNavigation();
  const tier = useAppSelector(state => state.subscription.entitlement.tier);
  return {
    isUnlocked: isFeatureIncluded(tier, feature),
    openPaywall: () => navigation.navigate('Paywall', {reason: feature}),
  };
}
