import {utf8} from '@scure/base';
import axios, {isAxiosError} from 'axios';

import {
  CrewError,
  errorResponseSchema,
  formatAuthorizationHeader,
  SOCKET_PATH,
} from 'features/crewProtocol';

import type {CrewServer, HttpRequest} from '.';
import {createCrewSocket} from './crewSocket';

const JSON_TIMEOUT_MS = 15_000;
const MEDIA_TIMEOUT_MS = 90_000;

/** A response that is not the server's own, such as a proxy's 403 page, is `unavailable` and drops nothing. */
function convertError(error: unknown, request: HttpRequest): CrewError {
  try {
    const data = isAxiosError(error) ? error.response?.data : undefined;
    const {code, message} = errorResponseSchema.parse(
      request.responseType === 'arraybuffer'
        ? JSON.parse(utf8.encode(new Uint8Array(data)))
        : data,
    ).error;
    return new CrewError(code, message);
  } catch {
    return new CrewError(
      'unavailable',
      `${request.method} ${request.path} failed: ${error}`,
    );
  }
}

export function createCrewServerClient(
  url: string | null,
  createWebSocket: (socketUrl: string) => WebSocket,
): CrewServer {
  function getServerUrl(): string {
    if (url === null) {
      throw new CrewError('unavailable', 'RALLYCALL_SERVER_URL is not set');
    }
    return url;
  }

  return {
    url,
    async sendRequest(request) {
      const {contentType, responseType = 'json'} = request;
      const isMedia = contentType !== undefined || responseType !== 'json';
      try {
        const response = await axios.request({
          method: request.method,
          url: getServerUrl() + request.path,
          data: request.body,
          headers: {
            Authorization: formatAuthorizationHeader(request.credentials),
            ...(contentType && {'Content-Type': contentType}),
          },
          responseType,
          timeout: isMedia ? MEDIA_TIMEOUT_MS : JSON_TIMEOUT_MS,
        });
        return response.data;
      } catch (error) {
        throw convertError(error, request);
      }
    },
    openSocket: (credentials, listener) =>
      createCrewSocket(
        createWebSocket(getServerUrl().replace(/^http/, 'ws') + SOCKET_PATH),
        credentials,
        listener,
      ),
  };
}
