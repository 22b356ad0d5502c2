import express, { type Router } from 'express';
import { onTestFinished } from 'vitest';

import { listen } from '../server/listen';

/** An HTTP engine that lasts for one test. It answers with `routes`, and notes what it was posted. */
export async function engineStandIn(routes: Router) {
  const posts: { path: string; authorization?: string; body: unknown }[] = [];
  const app = express()
    .use(express.json(), ({ method, path, headers, body }, _response, next) => {
      if (method === 'POST') posts.push({ path, authorization: headers.authorization, body });
      next();
    })
    .use(routes);
  const server = await listen(app, 0, '127.0.0.1');
  onTestFinished(() => server.close(0));
  return { url: `http://127.0.0.1:${server.port}`, posts };
}
