import express from 'express';
import Metro from 'metro';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

import {fontSizes} from 'theme/tokens';

const PROJECT_ROOT = path.join(__dirname, '..', '..');

export type PreviewServer = {url: string; closeServer(): Promise<void>};

function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_ROOT, relativePath);
}

/** A browser has no `maxFontSizeMultiplier`, so CSS applies each size's limit. */
function createTextScaleLimits(): string {
  return Object.entries(fontSizes)
    .map(([name, {size, lineHeight, maxScale}]) => {
      const scale = `min(1rem / 16, ${maxScale}px)`;
      return `.text-${name} {font-size: calc(${size} * ${scale}); line-height: calc(${lineHeight} * ${scale});}`;
    })
    .join('\n');
}

async function compileTailwind(): Promise<string> {
  const plugin = tailwindcss(resolveProjectPath('tailwind.config.js'));
  const result = await postcss([plugin]).process(
    '@tailwind base; @tailwind utilities;',
    {from: undefined},
  );
  return result.css + createTextScaleLimits();
}

function createPageRouter(crewServerUrl: string): express.Express {
  const app = express();
  const serveFile = (route: string, relativePath: string): void => {
    app.get(route, (_request, response) =>
      response.sendFile(relativePath, {root: PROJECT_ROOT}),
    );
  };
  serveFile('/', 'dev/index.html');
  serveFile('/preview.css', 'dev/preview.css');
  serveFile('/sql-wasm.wasm', 'node_modules/sql.js/dist/sql-wasm.wasm');
  app.use('/fonts', express.static(resolveProjectPath('src/assets/fonts')));
  app.get('/tailwind.css', async (_request, response) => {
    response.type('css').send(await compileTailwind());
  });
  app.get('/configuration.json', (_request, response) => {
    response.json({crewServerUrl});
  });
  return app;
}

/** Serves the preview on loopback, and resolves once its bundle is built. Port 0 picks a free one. */
export async function startPreviewServer(options: {
  port: number;
  crewServerUrl: string;
}): Promise<PreviewServer> {
  const config = await Metro.loadConfig({
    config: resolveProjectPath('dev/metro.config.js'),
  });
  const metro = await Metro.createConnectMiddleware({
    ...config,
    reporter: {update: () => undefined},
  });
  const app = createPageRouter(options.crewServerUrl).use(metro.middleware);
  const server = await new Promise<Server>((resolve, reject) => {
    const listener = app.listen(options.port, '127.0.0.1', error =>
      error ? reject(error) : resolve(listener),
    );
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  // A bundling error is not fatal here: the page reports it, and a reload builds again.
  await fetch(`${url}/dev/index.bundle?platform=web&dev=true&lazy=false`).then(
    response => response.arrayBuffer(),
  );
  return {
    url,
    async closeServer() {
      server.closeAllConnections();
      server.close();
      await metro.end();
    },
  };
}
