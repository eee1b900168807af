import {createFakeLocalNetwork} from 'test/fakes/fakeLocalNetwork';

import {startScoreSender, type SenderStatus} from './scoreSender';

const ADDRESS = {host: '192.168.1.30', port: 50_000, token: '01ab0f'};

function startWithoutDisplay() {
  const statuses: SenderStatus[] = [];
  const sender = startScoreSender(createFakeLocalNetwork(), ADDRESS, status =>
    statuses.push(status),
  );
  return {...sender, statuses};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports an absent display from the second failure on', () => {
  const {statuses} = startWithoutDisplay();

  jest.advanceTimersByTime(3000);

  expect(statuses).toEqual(['connecting', 'unreachable']);
});

test('stops after 120 failures', () => {
  const {statuses} = startWithoutDisplay();

  jest.runAllTimers();

  expect(statuses.slice(118)).toEqual(['unreachable', 'expired']);
});

test('makes no attempt after it is stopped', () => {
  const {statuses, stopSender} = startWithoutDisplay();
  jest.advanceTimersByTime(1000);

  stopSender();
  jest.runAllTimers();

  expect(statuses).toEqual(['connecting']);
});
