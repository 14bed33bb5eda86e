import express, { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import path from 'node:path';

import { PROJECT_ROOT, type Settings } from '../settings';

const ART_DIRECTORY = path.join(PROJECT_ROOT, 'assets', 'art');
const HASHED_ASSET_PATHS = ['/_expo', '/assets'];

/** Serves the shop art, the web app's files, and the web app itself for every deep link. */
export function createStaticRouter({ WEB_DIRECTORY }: Settings): Router {
  const router = Router();
  router.use('/art', express.static(ART_DIRECTORY, { maxAge: '30d', fallthrough: false }));

  for (const assetPath of HASHED_ASSET_PATHS) {
    router.use(
      assetPath,
      expressStaticGzip(path.join(WEB_DIRECTORY, assetPath), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { maxAge: '1y', immutable: true, fallthrough: false },
      }),
    );
  }

  router.use(express.static(WEB_DIRECTORY, { index: false }));
  router.get('/{*rest}', (_request, response) => {
    response.sendFile('index.html', {
      root: WEB_DIRECTORY,
      headers: { 'Cache-Control': 'no-cache' },
    });
  });
  return router;
}
