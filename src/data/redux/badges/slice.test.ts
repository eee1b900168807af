import type {UnknownAction} from '@reduxjs/toolkit';

import {badgesSlice, markBadgesAnnounced, setUnlockedBadges} from './slice';

function listUnannouncedKeys(...actions: UnknownAction[]) {
  return actions.reduce(badgesSlice.reducer, badgesSlice.getInitialState())
    .unannouncedKeys;
}

test('the badges of the first evaluation are not announced', () => {
  expect(
    listUnannouncedKeys(
      setUnlockedBadges(['firstWin']),
      setUnlockedBadges(['firstWin', 'bagel']),
    ),
  ).toEqual(['bagel']);
});

test('a badge that is taken back is not announced', () => {
  expect(
    listUnannouncedKeys(
      setUnlockedBadges([]),
      setUnlockedBadges(['firstWin', 'bagel']),
      setUnlockedBadges(['firstWin']),
    ),
  ).toEqual(['firstWin']);
});

test('a badge is announced once', () => {
  expect(
    listUnannouncedKeys(
      setUnlockedBadges([]),
      setUnlockedBadges(['bagel']),
      markBadgesAnnounced(),
      setUnlockedBadges(['bagel']),
    ),
  ).toEqual([]);
});
