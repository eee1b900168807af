import {Router} from 'express';

import type {AppListing} from '../configuration';

const APP_ID = 'app.rallycall';

/** Serves the files with which iOS and Android open `/join` links in the app. */
export function createAppLinkRouter({
  appleTeamId,
  androidCertificateFingerprints,
}: AppListing): Router {
  const router = Router();
  if (appleTeamId) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        response.json({
          applinks: {
            details: [
              {
                appIDs: [`${appleTeamId}.${APP_ID}`],
                components: [{'/': '/join'}],
              },
            ],
          },
        });
      },
    );
  }
  if (androidCertificateFingerprints) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: androidCertificateFingerprints,
          },
        },
      ]);
    });
  }
  return router;
}
