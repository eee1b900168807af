import {colors, gradients, shadows} from 'theme/tokens';

import type {AppListing} from '../configuration';
import {MESSAGES, type Language} from './messages';

/** Exposes the app's design values to `public/join.css`. */
export function renderThemeStylesheet(): string {
  const variables = {
    ...colors,
    actionGradient: gradients.action.join(),
    stageGradient: gradients.stage.join(),
    actionShadow: shadows.action,
  };
  const declarations = Object.entries(variables).map(
    ([name, value]) => `--${name}: ${value};`,
  );
  return `:root {${declarations.join('')}}`;
}

function renderStoreLink(name: string, url: string | undefined): string {
  // URL serialization percent-encodes quotes and angle brackets.
  return url ? `<a class="button" href="${new URL(url).href}">${name}</a>` : '';
}

/** The page holds nothing about a crew. `public/join.js` reads the invite from the fragment. */
export function renderLandingPage(
  language: Language,
  {appStoreUrl, playStoreUrl}: AppListing,
): string {
  const text = MESSAGES[language];
  const storeLinks =
    renderStoreLink('App Store', appStoreUrl) +
    renderStoreLink('Google Play', playStoreUrl);
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="${gradients.stage[0]}">
  <meta property="og:title" content="${text.title}">
  <meta property="og:description" content="${text.summary}">
  <title>${text.title}</title>
  <link rel="icon" href="/assets/icon.svg">
  <link rel="stylesheet" href="/assets/theme.css">
  <link rel="stylesheet" href="/assets/join.css">
  <script src="/assets/join.js" defer></script>
</head>
<body>
  <header><img src="/assets/icon.svg" alt="" width="40" height="40">Rallycall</header>
  <main>
    <section id="valid-invite">
      <p class="tag">${text.tag}</p>
      <h1>${text.heading}</h1>
      <p class="summary">${text.summary}</p>
      <div id="actions" hidden>
        <a id="open-app" class="button primary">${text.openApp}</a>
        <button id="copy-link" class="button" type="button">${text.copyLink}</button>
        <p id="copy-status" role="status" data-copied="${text.copied}" data-failed="${text.copyFailed}"></p>
      </div>
      <noscript><p class="summary">${text.noScript}</p></noscript>
    </section>
    <section id="damaged-invite" hidden>
      <p class="tag">${text.tag}</p>
      <h1>${text.damagedHeading}</h1>
      <p class="summary">${text.damagedSummary}</p>
    </section>
    <section class="card">
      <h2>${text.installHeading}</h2>
      <ol>
        <li>${text.installStep}</li>
        <li>${text.returnStep}</li>
        <li>${text.joinStep}</li>
      </ol>
      <div class="stores">${storeLinks}</div>
    </section>
  </main>
  <footer>${text.privacy}</footer>
</body>
</html>`;
}
