import {findWorkoutProblem} from '.';

test.each([
  ['phone', 'saved', 'denied', null],
  ['phone', 'pending', 'granted', null],
  ['phone', 'pending', 'notRequested', 'notRequested'],
  ['phone', 'pending', 'unavailable', 'unavailable'],
  ['phone', 'failed', 'granted', 'failed'],
  ['phone', 'failed', 'denied', 'denied'],
  ['watch', 'saved', 'notRequested', null],
  ['watch', 'pending', 'denied', 'watchPending'],
  ['watch', 'denied', 'granted', 'watchDenied'],
  ['watch', 'failed', 'granted', 'watchFailed'],
] as const)(
  'writer %s, status %s and access %s give the problem %s',
  (writer, status, access, problem) => {
    expect(findWorkoutProblem({writer, status}, access)).toBe(problem);
  },
);
