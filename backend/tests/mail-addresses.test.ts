import { anOrder } from '../../domain/testing/shop';
import { startStaff } from './admin/staff';
import { smtpError } from './support/mailbox';
import { aMessage, post } from './support/requests';
import { afterTest, openMailbox, startMail } from './support/teardown';
import { until } from './support/until';

const SALES = 'Sales@Shop.test';
const BOSS = 'boss@shop.test';

/** `answers` holds the code that the mail server gives in place of 250: for an address, the `sender` or the `data`. */
async function shopAnswered(answers: Record<string, number>, STAFF_EMAIL = `${SALES}, ${BOSS}`) {
  const answer = (key) => answers[key] && smtpError(answers[key]);
  const mailbox = await openMailbox({
    onMailFrom: (_from, _session, done) => done(answer('sender')),
    onRcptTo: ({ address }, _session, done) => done(answer(address.toLowerCase())),
  });
  mailbox.refuses = () => answers.data;
  const staff = await startStaff({ env: { ...mailbox.env, STAFF_EMAIL } });
  afterTest(staff.close);
  const queue = async () => (await staff.read('mail?order=asc')).data;
  const failures = () => staff.logged.filter((line) => line.includes('was not sent'));
  return {
    staff,
    queue,
    failures,
    start: () => startMail(staff.services),
    write: (count = 1) => Promise.all(Array.from({ length: count }, () => post(staff, '/feedback', aMessage()))),
    failed: () => until(async () => (await queue()).find(({ state }) => state === 'failed'), 'a failed attempt'),
    allSent: () => until(() => staff.services.mail.unsent() === 0, 'an empty queue'),
    copiesFor: (address) => mailbox.messages.filter(({ recipients }) => recipients.includes(address.toLowerCase())),
  };
}

test.each([SALES, 'sales@двери.test'])(
  'an address that gets 450 has the e-mail later, and %s has it once',
  async (other) => {
    const answers = { [BOSS]: 450 };
    const { start, write, failed, allSent, copiesFor, failures } = await shopAnswered(answers, `${other}, ${BOSS}`);
    start();
    await write();
    await until(() => failures().length >= 2, 'a second attempt');
    expect(await failed()).toMatchObject({
      lastError: expect.stringContaining(`${BOSS}: 450`),
      nextAttemptAt: expect.any(String),
    });

    delete answers[BOSS];
    await allSent();
    expect([copiesFor(other).length, copiesFor(BOSS).length]).toEqual([1, 1]);
  },
);

test('an address that gets 550 shows on the Mail page, and waits there for a retry', async () => {
  const answers = { [BOSS]: 550 };
  const { staff, start, write, failed, allSent, copiesFor } = await shopAnswered(answers);
  start();
  await write();
  expect(await failed()).toMatchObject({ lastError: expect.stringContaining(`${BOSS}: 550`), nextAttemptAt: null });
  expect((await staff.read('overview')).unsentMail).toBe(1);

  delete answers[BOSS];
  await staff.call('post', 'mail/retry').expect(200);
  await allSent();
  expect([copiesFor(SALES).length, copiesFor(BOSS).length]).toEqual([1, 1]);
});

test.each([[['chief@shop.test']], [[]]])(
  'a restart with %j in place of a refused address clears the queue',
  async (others) => {
    const { staff, start, write, failed, allSent, copiesFor } = await shopAnswered({ [BOSS]: 550 });
    start();
    await write();
    await failed();
    await staff.services.mail.stop();
    staff.services.config.smtp.staff = [SALES, ...others];
    start();
    await allSent();
    for (const address of [SALES, ...others]) expect(copiesFor(address)).toHaveLength(1);
  },
);

test('a shopper’s mistyped address holds up nothing, stays out of the log, and its e-mail can be removed', async () => {
  const email = 'anna@mistyped.test';
  const { staff, start, write, failed, queue, copiesFor } = await shopAnswered({ [email]: 550 });
  const { id } = (await post(staff, '/orders', anOrder({ email }))).body;
  const { updatedAt } = await staff.read(`orders/${id}`);
  await staff
    .call('post', `orders/${id}/revisions`)
    .send({ updatedAt, message: 'Hello', emailShopper: true })
    .expect(201);
  await write();
  start();
  const refused = await failed();
  expect(refused).toMatchObject({ kind: 'revision', recordId: id, nextAttemptAt: null });
  await until(() => staff.services.mail.unsent() === 1, 'the e-mails to staff');
  expect(copiesFor(BOSS)).toHaveLength(2);
  expect(staff.logged.join()).not.toContain(email);

  await staff.call('delete', `mail/${refused.id}`).expect(200, { unsentMail: 0 });
  await staff.call('delete', `mail/${refused.id}`).expect(404);
  expect(await queue()).toEqual([]);
});

test.each([
  ['the sender', { sender: 451 }],
  ['every address', { 'sales@shop.test': 451, [BOSS]: 451 }],
  ['the message', { data: 451 }],
])('451 for %s backs the whole queue off', async (_, answers) => {
  const { staff, start, write, failures, allSent, copiesFor } = await shopAnswered(answers);
  await write(8);
  const timers = jest.spyOn(global, 'setTimeout');
  afterTest(() => timers.mockRestore());
  start();
  await until(() => timers.mock.calls.some(([, ms]) => ms === 2000), 'the second wait');
  expect(failures()).toHaveLength(2);

  for (const key of Object.keys(answers)) delete answers[key];
  await staff.call('post', 'mail/retry').expect(200);
  await allSent();
  expect(copiesFor(BOSS)).toHaveLength(8);
});

test('e-mails for a deferred address wait together, and the other address does not wait', async () => {
  const { start, write, queue, copiesFor } = await shopAnswered({ [BOSS]: 451 });
  await write(8);
  start();
  const tried = await until(async () => {
    const rows = await queue();
    return rows.every(({ attempts }) => attempts > 0) && rows;
  }, 'an attempt at each');
  expect(copiesFor(SALES)).toHaveLength(8);
  expect(new Set(tried.map(({ nextAttemptAt }) => nextAttemptAt)).size).toBe(1);
});
