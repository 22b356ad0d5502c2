import { expect, test } from 'vitest';

import { operatorCommand } from '../../server/operatorCommands';
import { DAY, onBothStores, outcome } from './support';

onBothStores('training requests', (serve) => {
  test('the operator sees each request once, on one line, with a way to answer it', async () => {
    const { api, store, clock, email, token } = await serve();
    const list = () => operatorCommand(['training'])(store);
    const request = { preferredDate: '2027-03-15', topic: 'Two switches' };
    expect(await outcome(api.bookTraining(token, { ...request, preferredDate: '2027-02-30' }))).toBe(
      'invalid',
    );
    expect(await outcome(api.bookTraining(token, { ...request, topic: ' ' }))).toBe('invalid');
    expect(await list()).toBe('No training requests.');

    await api.bookTraining(token, request);
    await clock.advance(DAY);
    await api.bookTraining(token, request);
    await api.bookTraining(null, {
      ...request,
      topic: 'العربية\n\x1b[2Jand more',
      contact: 'carer@example.com',
    });
    expect((await list()).split('\n')).toEqual([
      `received 2027-01-15  for 2027-03-15  ${email}  Two switches`,
      'received 2027-01-16  for 2027-03-15  carer@example.com  العربية [2Jand more',
    ]);
  });

  test('a request that is sent again with a new date is booked once, for that date', async () => {
    const { api, store, token } = await serve();
    const request = { id: crypto.randomUUID(), preferredDate: '2027-03-15', topic: 'Scanning' };
    await api.bookTraining(null, { ...request, contact: 'carer@example.com' });
    await api.bookTraining(token, { ...request, preferredDate: '2027-03-16' });
    await api.bookTraining(token, { ...request, id: crypto.randomUUID(), preferredDate: '2027-03-23' });
    const booked = (await store.trainingRequests.list()).filter(({ topic }) => topic === request.topic);
    expect(booked.map(({ preferredDate }) => preferredDate).sort()).toEqual(['2027-03-16', '2027-03-23']);
  });
});
