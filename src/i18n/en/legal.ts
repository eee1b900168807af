export const legal = {
  privacy: {
    account: {
      title: 'No account, no tracking',
      body: 'Rallycall has no sign-up, no ads and no analytics. Your matches, nights, people and courts stay on your devices, and every insight is worked out on your phone.',
    },
    health: {
      title: 'Health data',
      body: 'Heart rate, calories, steps and distance stay on your phone and in your health app. They are never synced, posted to a crew, sold or used for advertising. A story or a backup file holds them only if you add them. With a Wear OS watch, Google’s link between watch and phone can pass through Google’s servers.',
    },
    cloud: {
      title: 'Your own cloud',
      body: 'Sync uses a private area of your iCloud or Google Drive. It holds your records and the keys to your crews. We can’t see it.',
    },
    crews: {
      title: 'What the crew server sees',
      body: 'The app contacts our server only once you create or join a crew. Posts, photos, names and reports are encrypted on your phone with a key the server never gets. It stores that encrypted data, its size, random ids and times, so it knows which id is in which crew and when it posted. All this is kept until the crew is deleted; a deleted post keeps only its ids and time. Your random id and a hash of its token are kept indefinitely. Your IP address is held in memory for up to two hours to limit abuse, and is never logged.',
    },
    crewLimits: {
      title: 'The limits of a crew’s privacy',
      body: 'Anyone with a working invite link can join and read the crew’s history. Removing a member cuts their access to the server but doesn’t change the crew’s key, and they keep what they already saw. Opening an invite in a browser means trusting our invite page, which loads nothing from elsewhere.',
    },
    location: {
      title: 'Location, photos and second screens',
      body: 'Your location is read only to pin a court, and is stored with that court. Rallycall sees only the photos you pick, and removes their location before posting them to a crew. A second screen receives only names and the score, unencrypted, over your local network.',
    },
    stores: {
      title: 'Purchases and leaderboards',
      body: 'Apple or Google handles payment, and we never see your details. If you sign in to leaderboards, your totals go to Game Center or Play Games under their privacy terms.',
    },
    deletion: {
      title: 'Deleting your data',
      body: 'Settings can delete everything, on this device or in your cloud too.',
    },
  },
  terms: {
    use: {
      title: 'Using Rallycall',
      body: 'Rallycall is licensed to you for scoring and organising your own play, under the standard terms of the store you got it from. What you record and post stays yours.',
    },
    subscriptions: {
      title: 'Subscriptions',
      body: 'Monthly and yearly plans are charged to your store account and renew at the price shown, unless you cancel at least 24 hours before the period ends. A free week turns into a paid year the same way. Cancel, or ask for a refund, in your store account.',
    },
    expiry: {
      title: 'When Pro ends',
      body: 'Your matches and nights stay, and a night in progress plays to the end. Lifetime is one payment and doesn’t end. A purchase belongs to the store where you made it, so it doesn’t move between iPhone and Android.',
    },
    conduct: {
      title: 'In crews',
      body: 'Abusive, hateful or illegal posts are not allowed. Every post can be reported or hidden, and its author blocked. A crew’s owner reviews reports and can remove posts and members.',
    },
    estimates: {
      title: 'Estimates',
      body: 'Heart rate, calories, shots and speeds are fitness estimates, and drills are general suggestions. None of it is medical advice.',
    },
  },
};
