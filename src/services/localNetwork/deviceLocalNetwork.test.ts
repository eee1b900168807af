import NetInfo from '@react-native-community/netinfo';
import {EventEmitter} from 'node:events';
import TcpSocket from 'react-native-tcp-socket';

import {createDeviceLocalNetwork} from './deviceLocalNetwork';

jest.mock('@react-native-community/netinfo', () => ({fetch: jest.fn()}));
jest.mock('react-native-tcp-socket', () => ({createConnection: jest.fn()}));

const BYTES = Uint8Array.of(1);

/** The library's socket, which unlike Node's must not be written to unless it is open. */
function connectSocket() {
  const socket = Object.assign(new EventEmitter(), {
    setNoDelay: jest.fn(),
    write: jest.fn(),
    destroy: jest.fn(),
  });
  (TcpSocket.createConnection as jest.Mock).mockReturnValue(socket);
  const connection = createDeviceLocalNetwork().connect('192.168.1.30', 50_000);
  const onClose = jest.fn();
  connection.setHandlers({onData: jest.fn(), onClose});
  return {socket, connection, onClose};
}

test.each([
  [{type: 'wifi', details: {ipAddress: '192.168.1.20'}}, '192.168.1.20'],
  [{type: 'wifi', details: {isConnectionExpensive: false}}, null],
  [{type: 'none', details: null}, null],
])('reads the address from %j', async (state, address) => {
  (NetInfo.fetch as jest.Mock).mockResolvedValue(state);

  expect(await createDeviceLocalNetwork().getAddress()).toBe(address);
});

test('writes only once the socket has connected', () => {
  const {socket, connection} = connectSocket();
  connection.send(BYTES);
  expect(socket.write).not.toHaveBeenCalled();

  socket.emit('connect');

  expect(socket.write.mock.calls).toEqual([[BYTES]]);
});

test('disables the send delay once the socket has connected', () => {
  const {socket} = connectSocket();

  socket.emit('connect');

  expect(socket.setNoDelay).toHaveBeenCalledWith(true);
});

test('sets no option on a socket that was closed while connecting', () => {
  const {socket, connection} = connectSocket();

  connection.close();
  socket.emit('connect');

  expect(socket.setNoDelay).not.toHaveBeenCalled();
});

test('writes nothing after the peer has ended the socket', () => {
  const {socket, connection} = connectSocket();
  socket.emit('connect');

  socket.emit('end');
  connection.send(BYTES);

  expect(socket.write).not.toHaveBeenCalled();
});

test('reports an error and the close that follows it once', () => {
  const {socket, onClose} = connectSocket();

  socket.emit('error', new Error('Connection refused'));
  socket.emit('close');

  expect(onClose).toHaveBeenCalledTimes(1);
});
