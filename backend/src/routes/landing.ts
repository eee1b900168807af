import express, {Router} from 'express';
import path from 'node:path';

import type {AppListing} from '../configuration';
import {renderLandingPage, renderThemeStylesheet} from '../landing/page';

const PUBLIC_DIRECTORY = path.join(__dirname, '../../public');
const FONT_DIRECTORY = path.join(__dirname, '../../../src/assets/fonts');

export function createLandingRouter(appListing: AppListing): Router {
  const pages = {
    en: renderLandingPage('en', appListing),
    es: renderLandingPage('es', appListing),
  };
  const themeStylesheet = renderThemeStylesheet();
  return Router()
    .get('/join', (request, response) => {
      const language =
        request.acceptsLanguages('en', 'es') === 'es' ? 'es' : 'en';
      response.vary('Accept-Language').send(pages[language]);
    })
    .get('/assets/theme.css', (_request, response) => {
      response.type('css').send(themeStylesheet);
    })
    .use('/assets/fonts', express.static(FONT_DIRECTORY, {maxAge: '30d'}))
    .use('/assets', express.static(PUBLIC_DIRECTORY));
}
