import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
/** Pictures, recordings and drawings reach the page as blob: and data: addresses. */
const SELF_AND_LOCAL = [SELF, 'blob:', 'data:'];

/** Helmet's default policy would upgrade every request to https, which breaks http://localhost. */
export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        connectSrc: SELF_AND_LOCAL,
        fontSrc: SELF_AND_LOCAL,
        imgSrc: SELF_AND_LOCAL,
        mediaSrc: SELF_AND_LOCAL,
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // The operator's other hosts are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

export const NEVER_CACHED = 'private, no-store';

/** Nothing of an account may stay in a proxy or a browser. Public files set their own rule. */
export const keepPrivate: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', NEVER_CACHED);
  next();
};

/** An upload that is opened as a page, such as an SVG with a script, is saved and never run. */
export const UPLOAD_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'Content-Disposition': 'attachment',
};
