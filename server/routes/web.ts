import { extname } from 'node:path';

import express, { Router } from 'express';

/** Metro puts a hash of the content in a file's name. */
const HASHED = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
const FOR_EVER = 'public, max-age=31536000, immutable';
const CHECK_EACH_TIME = 'no-cache';

/** The web build, with index.html for each of the app's own routes. */
export function webRoutes(root: string) {
  const router = Router();

  router.use(
    express.static(root, {
      // Assets keep the path that they had under node_modules, dot folders included.
      dotfiles: 'allow',
      redirect: false,
      setHeaders: (response, file) =>
        response.setHeader('Cache-Control', HASHED.test(file) ? FOR_EVER : CHECK_EACH_TIME),
    }),
  );

  router.get('/{*page}', (request, response, next) => {
    // A script from an older build must fail, and not be answered with a page.
    if (extname(request.path) || !request.accepts('html')) return next();
    response.set('Cache-Control', CHECK_EACH_TIME).sendFile('index.html', { root, lastModified: false });
  });

  return router;
}

/** Tutorial videos and captions, with the range requests that iOS needs. */
export const videoRoutes = (root: string) =>
  express.static(root, {
    fallthrough: false,
    index: false,
    redirect: false,
    setHeaders(response) {
      response.setHeader('Cache-Control', 'public, max-age=3600');
      response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    },
  });
