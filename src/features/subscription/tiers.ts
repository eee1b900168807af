export type Tier = 'free' | 'pro';

export const FREE_NIGHT_PLAYER_LIMIT = 4;

/** The lowest tier that includes each feature. */
const FEATURE_TIERS = {
  liveScoring: 'free',
  courtDisplay: 'free',
  workouts: 'free',
  matchHistory: 'free',
  latestMatchAnalysis: 'free',
  crews: 'free',
  fourPlayerNights: 'free',
  photoStories: 'free',
  badges: 'free',
  leaderboards: 'free',
  pastMatchAnalysis: 'pro',
  partnerStats: 'pro',
  largeNights: 'pro',
  weeklyReport: 'pro',
  trendsAndRecords: 'pro',
  unbrandedStories: 'pro',
  statStickers: 'pro',
} as const satisfies Record<string, Tier>;

export type Feature = keyof typeof FEATURE_TIERS;

/** A feature that can be locked, and so a reason to open the Paywall. */
export type ProFeature = {
  [Key in Feature]: (typeof FEATURE_TIERS)[Key] extends 'pro' ? Key : never;
}[Feature];

export function isFeatureIncluded(tier: Tier, feature: Feature): boolean {
  return tier === 'pro' || FEATURE_TIERS[feature] === 'free';
}
