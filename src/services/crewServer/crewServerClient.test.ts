import {once} from 'node:events';
import {createServer} from 'node:http';

import {createNodeClient} from 'test/crews/nodeClient';

const credentials = {authorRef: 'a'.repeat(32), token: 'b'.repeat(64)};
const REFUSAL = JSON.stringify({error: {code: 'member_removed', message: ''}});

async function getErrorCode(body: string, responseType) {
  const server = createServer((_request, response) =>
    response.writeHead(403, {Connection: 'close'}).end(body),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const error = await createNodeClient(
    `http://127.0.0.1:${server.address().port}`,
  )
    .sendRequest({method: 'GET', path: '/', credentials, responseType})
    .catch(rejection => rejection);
  server.close();
  return error.code;
}

test.each(['json', 'arraybuffer'])(
  'reads the server’s refusal of a request for %s',
  async responseType => {
    expect(await getErrorCode(REFUSAL, responseType)).toBe('member_removed');
  },
);

test('treats the 403 page of a captive portal as an unreachable server', async () => {
  expect(await getErrorCode('<h1>Sign in</h1>', 'json')).toBe('unavailable');
});
