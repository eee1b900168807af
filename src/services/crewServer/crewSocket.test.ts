import {createCrewSocket} from './crewSocket';

const credentials = {authorRef: 'a'.repeat(32), token: 'b'.repeat(64)};

function openSocket() {
  const webSocket = {send: jest.fn(), close: jest.fn()};
  const listener = {onEvent: jest.fn(), onClose: jest.fn()};
  const socket = createCrewSocket(webSocket, credentials, listener);
  const receiveMessage = message =>
    webSocket.onmessage({data: JSON.stringify(message)});
  webSocket.onopen();
  return {webSocket, listener, socket, receiveMessage};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a close with code 4401 rejects the connection as unauthorized', async () => {
  const {webSocket, socket} = openSocket();
  webSocket.onclose({code: 4401});
  await expect(socket.ready).rejects.toMatchObject({code: 'unauthorized'});
});

test('a socket that opens after it was closed is closed again and sends no token', async () => {
  const webSocket = {send: jest.fn(), close: jest.fn()};
  const socket = createCrewSocket(webSocket, credentials, {});
  socket.closeSocket();

  webSocket.onopen();

  await expect(socket.ready).rejects.toMatchObject({code: 'unavailable'});
  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(webSocket.send).not.toHaveBeenCalled();
});

test('an unanswered ping reports the loss once', () => {
  const {webSocket, listener, receiveMessage} = openSocket();
  receiveMessage({type: 'ready'});

  jest.advanceTimersByTime(40_000);
  webSocket.onclose({code: 1006});

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('an answered ping keeps the socket open', () => {
  const {listener, receiveMessage} = openSocket();
  receiveMessage({type: 'ready'});

  jest.advanceTimersByTime(25_000);
  receiveMessage({type: 'ack', requestId: '1'});
  jest.advanceTimersByTime(20_000);

  expect(listener.onClose).not.toHaveBeenCalled();
});

test('an event of a newer protocol is skipped', () => {
  const {listener, receiveMessage} = openSocket();
  const knownEvent = {type: 'crew.updated', crewId: 'c'.repeat(32)};

  [{type: 'ready'}, {type: 'poll.new'}, knownEvent].forEach(receiveMessage);

  expect(listener.onEvent.mock.calls).toEqual([[knownEvent]]);
});
