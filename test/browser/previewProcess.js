const {spawn} = require('child_process');
const {once} = require('events');
const readline = require('readline');

/** Runs the dev servers as `npm run dev` does, on free ports. PREVIEW_URL selects a running preview instead. */
async function startPreviewProcess() {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, stopProcess: async () => undefined};
  }
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/start.ts'],
    {
      // An empty DATABASE_URL selects the crew server's stand-in.
      env: {
        ...process.env,
        PORT: '0',
        NODE_ENV: 'development',
        DATABASE_URL: '',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stopProcess = async () => {
    child.kill();
    await once(child, 'exit');
  };
  for await (const line of readline.createInterface({input: child.stdout})) {
    const url = /^Rallycall preview: (\S+)/.exec(line)?.[1];
    if (url) {
      child.stdout.resume();
      return {url, stopProcess};
    }
  }
  throw new Error('The preview exited before it printed its address');
}

module.exports = {startPreviewProcess};
