import {evaluateBadge, selectFeaturedBadges, type BadgeKey} from '.';

function buildBadge(key: BadgeKey, amount: number, playedAt = 0) {
  return evaluateBadge(key, [{amount, playedAt, matchId: null}]);
}

test('the featured badges are the newest unlocked ones and the closest locked one', () => {
  const badges = [
    buildBadge('firstWin', 1, 10),
    buildBadge('bagel', 1, 30),
    buildBadge('comeback', 1, 20),
    buildBadge('centurion', 40),
    buildBadge('explorer', 4),
  ];

  expect(selectFeaturedBadges(badges, 3).map(({key}) => key)).toEqual([
    'bagel',
    'comeback',
    'explorer',
  ]);
});

test('progress stops at the target', () => {
  expect(buildBadge('rocket', 130).progress).toBe(100);
});
