import type {RequestListener} from 'node:http';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

/** The browser preview runs on another loopback port. Phones send no preflight, so the product has no CORS. */
export function allowLoopbackOrigins(app: RequestListener): RequestListener {
  return (request, response) => {
    const {origin = ''} = request.headers;
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader(
        'Access-Control-Allow-Methods',
        'GET, POST, PUT, DELETE',
      );
      response.setHeader(
        'Access-Control-Allow-Headers',
        'Authorization, Content-Type',
      );
    }
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else {
      app(request, response);
    }
  };
}
