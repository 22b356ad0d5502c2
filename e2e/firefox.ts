// Runs the build in dist/ in Firefox: the one that `FIREFOX` names, or else firefox-esr on the PATH.
// Playwright drives only a Firefox of its own making, so this uses Puppeteer.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { launch } from 'puppeteer-core';

import { startServer } from '@test/server';

import { WEB_FOLDER } from '../server/folders';
import { voicesScript } from './support/voices';

const OFF_THE_NETWORK = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'datareporting.policy.dataSubmissionEnabled': false,
  'dom.push.connection.enabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'toolkit.telemetry.enabled': false,
};

test('Firefox starts, types, predicts and speaks, and has the message after a reload', async (t) => {
  const browser = await launch({
    browser: 'firefox',
    executablePath:
      process.env.FIREFOX ?? execFileSync('which', ['firefox-esr'], { encoding: 'utf8' }).trim(),
    extraPrefsFirefox: OFF_THE_NETWORK,
  });
  t.after(() => browser.close());
  const server = await startServer({ webFolder: WEB_FOLDER });
  t.after(() => server.close());

  const page = await browser.newPage();
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error));
  const control = (name: string) =>
    page.locator(`[role=button][aria-label="${name}"], [role=tab][aria-label="${name}"]`);
  await page.evaluateOnNewDocument(voicesScript());
  await page.goto(server.url);

  for (const name of ['Start talking now', 'w', 'a', 't', 'Water', 'p', 'l', 'please', 'Speak'])
    await control(name).click();
  assert.deepEqual(await page.evaluate('speechSynthesis.spoken.map(({ text }) => text)'), ['Water please']);
  await control('History').click();
  await control('Water please').wait();

  await page.reload();
  await control('Water please').wait();
  assert.deepEqual(errors, []);
});
