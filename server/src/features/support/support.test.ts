import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const open = (owner) => ok(owner.post('/tickets', { subject: 'Invoice', body: 'Where is it?' }));

test('a ticket passes between its author and the admins, and a reply reopens it', async () => {
  const owner = await market.workspace({ status: 'pending_review' });
  const { id } = await open(owner);
  const status = async () => (await ok(owner.get(`/tickets/${id}`))).status;
  const queue = async () =>
    (await ok(market.admin.get('/admin/tickets?status=open'))).items.map((ticket) => ticket.id);
  expect(await queue()).toContain(id);

  await ok(market.admin.post(`/admin/tickets/${id}/messages`, { body: 'Under Wallet.' }));
  expect(await status()).toBe('waiting');
  expect(await queue()).not.toContain(id);
  await ok(market.admin.post(`/admin/tickets/${id}/close`));
  expect(await status()).toBe('closed');
  await ok(owner.post(`/tickets/${id}/messages`, { body: 'Not there.' }));
  expect(await status()).toBe('open');

  expect((await ok(owner.get(`/tickets/${id}/messages`))).items).toMatchObject([
    { body: 'Not there.', fromStaff: false },
    { body: 'Under Wallet.', fromStaff: true },
    { body: 'Where is it?', authorId: owner.userId },
  ]);
});

test("another workspace's ticket is not found", async () => {
  const { id } = await open(await market.workspace());
  const rival = await market.workspace();
  expect((await ok(rival.get('/tickets'))).items).toEqual([]);
  expect((await rival.get(`/tickets/${id}`)).status).toBe(404);
  expect((await rival.get(`/tickets/${id}/messages`)).status).toBe(404);
  expect((await rival.post(`/tickets/${id}/messages`, { body: 'Hello' })).status).toBe(404);
});

test('a message over 5,000 characters is refused by naming the limit', async () => {
  const reply = await (
    await market.workspace()
  ).post('/tickets', { subject: 'Long', body: 'x'.repeat(5001) });
  expect(reply.body.fields.body).toContain('5000');
});
