import { randomUUID } from 'node:crypto';

import { onTestFinished, vi } from 'vitest';

import { encodeWav } from '@/lib/wav';
import { createBoot } from '@/runtime/boot';
import { createShell } from '@/runtime/shell';
import { createWebPlatform } from '@/runtime/webPlatform';
import type { Api } from '@/services/api';
import { living } from '@/services/library';
import type { SignInReply } from '@/types/api';
import { UNSORTED_ID, type FieldsOf } from '@/types/records';

import { NOW, picture, pullAll } from './contract/records';
import { fakeClock } from './fakes/clock';
import { fakeDevice } from './fakes/device';
import { PASSWORD, startServer, type TestServerOptions } from './server';

/** Waits for real requests, which no fake clock hurries. */
export const until = <Result>(check: () => Result) => vi.waitUntil(check, { interval: 2, timeout: 50_000 });

export const photo = (size?: number) => ({ bytes: new Uint8Array(picture(size).bytes), type: 'image/png' });
export const recording = (samples: number) => ({
  bytes: encodeWav(new Float32Array(samples), 8000),
  type: 'audio/wav',
});

/** Stands between a device and the server. `send` makes the real call. */
export type Line = (send: () => Promise<unknown>, route: keyof Api, args: unknown[]) => Promise<unknown>;
export const clearLine: Line = (send) => send();

/** A whole installation, on the real start-up. Its timers run only when `clock.advance` is called. */
async function install(serverApi: Api, trueTime: () => number, skew = 0) {
  const clock = { ...fakeClock(), now: () => trueTime() + phone.skew };
  // Without prediction packs, which take longer to load than a sync takes.
  const device = { ...fakeDevice(clock), readAsset: () => new Promise<never>(() => undefined) };
  const api = new Proxy(serverApi, {
    get:
      (_routes, route: keyof Api) =>
      (...args: unknown[]) => {
        phone.calls.push(route);
        return phone.line(() => Reflect.apply(phone.server[route] as never, null, args), route, args);
      },
  });
  const shell = createShell({ device, clock, api });
  const boot = createBoot(shell);
  const question = () => shell.dialogs.store.getState().open.at(0);

  const phone = {
    clock,
    device,
    skew,
    server: serverApi,
    line: clearLine,
    calls: [] as (keyof Api)[],
    /** The titles of the questions that signing in has asked. */
    asked: [] as string[],
    get app() {
      const state = boot.store.getState();
      if (state.phase !== 'ready') throw new Error(`The app is ${state.phase}`);
      return state.runtime;
    },
    state: () => phone.app.account.store.getState(),
    sync: () => phone.app.account.syncNow(),
    atRest: () => until(() => phone.state().status !== 'syncing'),
    async restart() {
      await boot.reopen();
      await opened();
    },
    /** Gives `answer` to any question, and waits for the first sync. */
    async signIn({ email }: Pick<SignInReply, 'email'>, answer: string | null = 'here') {
      const stop = shell.dialogs.store.subscribe(() => {
        const open = question();
        if (open) phone.asked.push(open.title);
        open?.answer(answer);
      });
      await phone.app.account
        .signIn(await phone.server.login({ email, password: PASSWORD }), PASSWORD)
        .finally(stop);
      await opened();
      await (phone.state().status === 'syncing' ? phone.atRest() : phone.sync());
    },
    edit: (id: string, fields: Partial<FieldsOf<'phrase'>>) =>
      phone.app.library.save([{ kind: 'phrase', id, fields }]),
    async add(text: string, fields: Partial<FieldsOf<'phrase'>> = {}) {
      const id = randomUUID();
      await phone.edit(id, { categoryId: UNSORTED_ID, lang: 'en', order: 0, text, ...fields });
      return id;
    },
    /** As tapping its tile does. */
    use(id: string) {
      const fields = { useCount: phone.phrase(id)!.useCount + 1 };
      return phone.app.library.save([{ kind: 'phrase', id, fields }], { keepStamp: true });
    },
    phrase: (id: string) => phone.app.library.store.getState().phrase.get(id),
    phrases: () => living(phone.app.library.store.getState().phrase),
    texts: (): string[] =>
      phone
        .phrases()
        .map(({ text }) => text)
        .sort(),
    deletedTexts: async (): Promise<unknown[]> =>
      (await phone.app.phrases.recentlyDeleted.list()).map(({ record }) => record.text),
  };
  const opened = (): Promise<unknown> =>
    until(() => boot.store.getState().phase === 'ready' && phone.app.library.store.getState().loaded);
  await opened();
  return phone;
}

/** The web platform, open on the account. */
async function openWebPlatform(api: Api, { email }: Pick<SignInReply, 'email'>) {
  const clock = fakeClock();
  const shell = createShell({ clock, device: fakeDevice(clock), api });
  const platform = createWebPlatform(shell);
  await platform.signIn(await api.login({ email, password: PASSWORD }));
  const { library, media, refresh } = platform.store.getState().account!;
  await refresh();
  return {
    ...{ library, media, refresh },
    edit: (id: string, fields: Partial<FieldsOf<'phrase'>>) => library.save([{ kind: 'phrase', id, fields }]),
    phrase: (id: string) => library.store.getState().phrase.get(id),
    notice: () => shell.notices.store.getState().latest?.text,
  };
}

/** A server with one account, the true time, and any number of devices. It lasts as long as the test. */
export async function startWorld(options: TestServerOptions = {}) {
  let time = NOW;
  const now = () => time;
  const server = await startServer({ clock: { ...fakeClock(), now }, ...options });
  onTestFinished(server.close);
  const account = await server.signUp();
  const newPhone = (skew?: number) => install(server.api, now, skew);
  return {
    server,
    account,
    now,
    newPhone,
    supporter: () => openWebPlatform(server.api, account),
    pass: (ms: number) => void (time += ms),
    onServer: async (token = account.token) => (await pullAll(server.api, token)).records,
    async signedInPhone(skew?: number) {
      const phone = await newPhone(skew);
      await phone.signIn(account);
      return phone;
    },
  };
}
