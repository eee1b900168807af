import {CrewError} from 'features/crewProtocol';

import {getFailureAction, getRetryDelay} from './outbox';

test.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 0.5, 6000],
  [5, 1, 30_000],
  [5000, 0, 15_000],
])(
  'after %d failures with jitter %d the delay is %d ms',
  (failureCount, jitter, expected) => {
    expect(getRetryDelay(failureCount, jitter)).toBe(expected);
  },
);

test.each([
  ['post.new', 'unavailable', 'wait'],
  ['post.new', 'media_not_found', 'wait'],
  ['post.new', 'crew_storage_full', 'skip'],
  ['post.new', 'member_removed', 'drop'],
  ['post.new', 'crew_not_found', 'drop'],
  ['report.new', 'rate_limited', 'wait'],
  ['report.new', 'not_found', 'drop'],
  ['post.hide', 'not_owner', 'drop'],
])('%s refused with %s: %s', (type, code, expected) => {
  expect(getFailureAction({type}, new CrewError(code, ''))).toBe(expected);
});
