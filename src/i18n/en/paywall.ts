export const paywall = {
  tag: 'Rallycall Pro',
  restore: 'Restore',
  plans: 'Plans',
  headline: {
    general: 'Get more out of every match',
    largeNights: 'Bring the whole crew to your night',
    pastMatchAnalysis: 'Replay every match you’ve played',
    partnerStats: 'Find your best partner and your nemesis',
    weeklyReport: 'Hear from your coach every week',
    trendsAndRecords: 'Watch your game get better',
    unbrandedStories: 'Share stories without the watermark',
    statStickers: 'Put your stats on your story',
  },
  benefit: {
    nights: 'Nights for up to 24 players',
    analysis: 'Analysis of every match, trends and records',
    partners: 'Your best partner and your nemesis',
    coach: 'A weekly coach report',
    stories: 'Stat stickers, no watermark',
  },
  plan: {
    yearly: 'Yearly',
    monthly: 'Monthly',
    lifetime: 'Lifetime',
  },
  planHint: {
    trial: 'First week free',
    yearly: 'Billed once a year',
    monthly: 'Cancel any time',
    lifetime: 'Pay once',
  },
  action: {
    trial: 'Start free week',
    yearly: 'Subscribe',
    monthly: 'Subscribe',
    lifetime: 'Buy lifetime',
  },
  terms: {
    trial: 'Then %{price} a year, renewing until you cancel.',
    yearly: '%{price} a year, renewing until you cancel.',
    monthly: '%{price} a month, renewing until you cancel.',
    lifetime: 'One payment of %{price}. Nothing renews.',
  },
  outcome: {
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    pending:
      'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
    refused:
      'The store declined the purchase. Check your payment method and try again.',
    offline: 'The store can’t be reached. Check your connection and try again.',
    nothingToRestore:
      'This store account has no active Rallycall Pro purchase.',
  },
  unreachable: {
    title: 'The store can’t be reached',
    message:
      'Check your connection to see the plans. Anything you already bought stays unlocked.',
  },
  unlocked: 'You’re on Pro. Everything is unlocked.',
  settings: {
    upgradeHint: 'Bigger nights, deeper stats, a weekly coach',
    manage: 'Manage subscription',
    paidUntil: 'paid until %{date}',
  },
};
