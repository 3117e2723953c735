import sharp from 'sharp';
import { anOrder, doorLine, fittedCatalog, plainDoor, smallCatalog } from '../../domain/testing/shop';
import { anOpening, aSlidingSystem } from '../../domain/testing/systems';
import { aMessage, post } from './support/requests';
import { openMailbox, standIn, startMail } from './support/teardown';

async function mailingShop(env = {}, lists = smallCatalog()) {
  const mailbox = await openMailbox();
  const shop = await standIn({ lists, env: { ...mailbox.env, PUBLIC_URL: 'https://doors.test/', ...env } });
  startMail(shop.services);
  return { shop, mailbox };
}

/** Gives Neva 1 and the lever real pictures; the other records name files that do not exist. */
async function addPictures({ catalog, services }) {
  const plain = async (background: string) =>
    services.media.saveMedia(
      await sharp({ create: { width: 8, height: 8, channels: 4, background } })
        .webp()
        .toBuffer(),
      'webp',
    );
  const { models, options, products } = smallCatalog();
  const layers = { white: await plain('white'), oak: await plain('red'), flat: await plain('#0001') };
  catalog.write({
    put: {
      models: [{ ...models[0], reliefUrl: null }],
      options: options.filter(({ id }) => id in layers).map((each) => ({ ...each, layerUrl: layers[each.id] })),
      products: [{ ...products[0], images: [layers.white] }],
    },
  });
}

const spaced = (text: string) => text.replaceAll('\u00a0', ' ');
const custom = plainDoor({ modelId: 'verona', glassId: 'iris', widthMm: 900, heightMm: 2100, isCustomSize: true });

test('an order’s e-mail holds all that a manager needs to ring back', async () => {
  const { shop, mailbox } = await mailingShop();
  const lines = [doorLine({ designSnapshot: custom, quantity: 2 })];
  const order = anOrder({ lines, total: 130_000, email: 'anna@example.test', comment: 'After six' });
  const { number } = (await post(shop, '/orders', order)).body;
  const mail = await mailbox.waitFor(number);

  expect(spaced(mail.subject)).toBe(`Order ${number} · 136,368 ₽ · Anna Sample`);
  expect([mail.to.text, mail.replyTo.text]).toEqual(['staff@shop.test', 'anna@example.test']);
  const contacts = ['+7 900 000-00-01', 'anna@example.test', 'Moscow', 'Delivery', '1 Sample Street', 'After six'];
  const door = ['Верона Ёлка', '900 × 2100 mm, custom size', 'Decor: none', 'Glass: Iris', '9,500 ₽', '9,781 ₽'];
  const sums = ['2 × 68,184 ₽', '136,368 ₽', 'The shopper saw a total of 130,000 ₽'];
  for (const part of [mail.text, mail.html]) {
    for (const said of [...contacts, ...door, ...sums, `https://doors.test/admin#/orders/${order.id}`]) {
      expect(spaced(part)).toContain(said);
    }
    expect(part).not.toContain(order.deviceId);
  }
});

test('each line shows its own picture, and a missing one does not stop the e-mail', async () => {
  const { shop, mailbox } = await mailingShop();
  await addPictures(shop);
  const doors = [plainDoor({ colorId: 'oak' }), custom, plainDoor(), plainDoor()];
  const lever = doorLine({ type: 'product', designSnapshot: null, productId: 'lever' });
  await post(shop, '/orders', anOrder({ lines: [...doors.map((door) => doorLine({ designSnapshot: door })), lever] }));
  const mail = await mailbox.waitFor('Верона');

  const [oak, white, handle] = mail.attachments.map((attachment) => attachment.cid);
  expect([...mail.html.matchAll(/src="cid:(.*?)"/g)].map(([, cid]) => cid)).toEqual([oak, white, white, handle]);
  expect(mail.attachments).toMatchObject(Array(3).fill({ contentType: 'image/jpeg', related: true }));
  const [red, green] = await sharp(mail.attachments[0].content)
    .extract({ left: 96, top: 160, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - green).toBeGreaterThan(200);
});

test('MAIL_LANGUAGE=ru writes it in Russian, and says nothing of a total that agrees', async () => {
  const { shop, mailbox } = await mailingShop({ MAIL_LANGUAGE: 'ru' });
  await post(shop, '/orders', anOrder());
  const { text } = await mailbox.waitFor('Заказ');
  for (const said of ['Город: Москва', 'Цвет: White', 'Итого: 12 000 ₽']) expect(spaced(text)).toContain(said);
  expect(text).not.toContain('Покупатель видел');
});

test('what a shopper types stays text', async () => {
  const { shop, mailbox } = await mailingShop();
  const typed = {
    customerName: 'Anna\r\nBcc: other@example.test',
    email: 'a?cc=b@example.test',
    comment: '<script>alert("x")</script>\n.\nTotal: 1 ₽',
  };
  const lines = [doorLine({ designSnapshot: plainDoor({ room: '<script>\nTotal: 2 ₽' }) })];
  await post(shop, '/orders', anOrder({ ...typed, lines }));
  const mail = await mailbox.waitFor('Anna');

  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.subject).toMatch(/Anna Bcc: other@example.test$/);
  expect(mail.html).not.toContain('<script');
  expect(mail.html).toContain('&#60;/script&#62;<br>.<br>Total');
  expect(mail.html).toContain('href="mailto:a%3Fcc%3Db@example.test"');
  expect(spaced(mail.text).match(/^Total: .*/gm)).toEqual(['Total: 12,000 ₽']);
});

test('a project request gives the system, what was measured and the door', async () => {
  const { shop, mailbox } = await mailingShop();
  const measurements = { widthMm: 890, heightMm: 2070, wallThicknessMm: null, freeWallMm: 0 };
  const about = (name: string, choice) =>
    aMessage({
      topic: 'door_system',
      attachment: { systemId: 'roto', systemName: 'Roto 90', measurements, door: { name, choice } },
    });
  const message = about('Hall door', plainDoor({ colorId: 'oak' }));
  await post(shop, '/feedback', message);
  await post(shop, '/feedback', about('Old door', plainDoor({ modelId: 'gone' })));

  const { subject, text } = await mailbox.waitFor('Hall door');
  expect(subject).toBe('Door system · Roto 90 · Anna Sample');
  const facts = [message.message, 'Opening width: 890 mm', 'opening: 0 mm', 'Color: Oak', '13,500 ₽'];
  for (const said of [...facts, `/admin#/feedback/${message.id}`]) expect(spaced(text)).toContain(said);
  expect(text).not.toContain('Wall thickness');
  expect(spaced((await mailbox.waitFor('Old door')).text)).toContain('800 × 2000 mm');
});

test('a door that a manager must price has its picture and article, and no amount', async () => {
  const { shop, mailbox } = await mailingShop();
  await addPictures(shop);
  shop.catalog.put('models', { ...shop.catalog.get('models', 'neva'), article: '00101' });
  shop.catalog.put('doorSystems', aSlidingSystem());
  const door = { name: 'Hall door', choice: plainDoor({ colorId: 'oak' }), price: 13_500 };
  const attachment = { systemId: 'rail', systemName: 'Rail', measurements: anOpening({ widthMm: 780 }), door };
  await post(shop, '/feedback', aMessage({ topic: 'door_system', attachment }));

  const { text, html, attachments } = await mailbox.waitFor('Hall door');
  const sheet = ['Article: 00101', 'Size: 880 × 2100 mm', 'Color: Oak', 'Priced by a manager'];
  for (const part of [text, html]) {
    for (const said of [...sheet, 'The shopper saw other figures']) expect(spaced(part)).toContain(said);
    expect(part).not.toContain('₽');
  }
  expect(attachments.map(({ filename }) => filename)).toEqual(['drawing.png', 'item-1.jpg']);
});

test('a question about an order names it', async () => {
  const { shop, mailbox } = await mailingShop();
  await post(shop, '/feedback', aMessage({ orderNumber: '270109-0005' }));
  expect((await mailbox.waitFor('About order: 270109-0005')).subject).toBe(
    'Question · Order 270109-0005 · Anna Sample',
  );
});

const bedroom = plainDoor({
  room: 'Bedroom',
  opening: { widthMm: 880, heightMm: 2070, wallMm: 120 },
  hinges: 'left',
  swing: 'in',
  fittingIds: ['lever', 'hinge'],
});

test('each door is described well enough to make it, or says what is unknown', async () => {
  const { shop, mailbox } = await mailingShop({}, fittedCatalog());
  const lines = [bedroom, plainDoor({ room: 'Hall', leaves: 2 })].map((designSnapshot) => doorLine({ designSnapshot }));
  await post(
    shop,
    '/orders',
    anOrder({ lines, city: 'other', cityName: 'Pskov', fulfilment: 'pickup', storeId: 'gone' }),
  );
  const { text, html, attachments } = await mailbox.waitFor('Bedroom');
  const first = ['Bedroom · Neva 1', 'Collection: Petersburg', 'Article: 00101', 'Opening: 880 × 2070 mm, wall 120 mm'];
  const fitted = [
    'Hinges left, opens into the room',
    'Hand: Right',
    'Brass lever, art. H-1',
    'Brass hinge × 2',
    '1 × 16,300 ₽',
  ];
  const second = ['Double, 2 × 800 × 2000 mm', 'Still unknown: opening size, wall thickness, how it opens'];
  for (const part of [text, html.replace(/<.*?>/g, '')]) {
    for (const said of [...first, ...fitted, ...second, 'Pskov', 'no longer listed'])
      expect(spaced(part)).toContain(said);
  }
  expect(attachments).toMatchObject([{ filename: 'plan-1.png', related: true }]);
});

test('only staff can write to a shopper, who reads it in their own language and never sees the note', async () => {
  const { shop, mailbox } = await mailingShop();
  const { orders } = shop.services;
  const order = anOrder({ email: 'anna@example.test', language: 'ru' });
  await post(shop, '/orders', { ...order, emailShopper: true });
  const { updatedAt } = await orders.update(order.id, { updatedAt: orders.find(order.id)!.updatedAt, note: 'Haggles' });
  const silent = await orders.revise(order.id, {
    updatedAt,
    lines: [{ ...order.lines[0], designSnapshot: plainDoor({ widthMm: 700 }) }],
  });
  const adjustments = [{ label: 'Скидка', amount: -500 }];
  await orders.revise(order.id, {
    updatedAt: silent.updatedAt,
    adjustments,
    readyOn: '2027-02-04',
    message: 'Как договорились',
    emailShopper: true,
  });

  const mail = await mailbox.waitFor('Ваш заказ');
  expect(mailbox.messages.map(({ to }) => to.text)).toEqual(['staff@shop.test', 'anna@example.test']);
  expect(mail.replyTo.text).toBe('staff@shop.test');
  for (const said of [
    'Как договорились',
    '4 февраля 2027',
    '800 × 2000 мм → 700 × 2000 мм',
    'Скидка — −500 ₽',
    'Итого: 11 500 ₽',
  ]) {
    expect(spaced(mail.text)).toContain(said);
  }
  expect(mail.text + mail.html).not.toMatch(/Haggles|admin/);
});

test.each([
  ['usual', 1, false],
  ['the longest', 20, true],
])('100 fitted doors with %s names in Russian stay under 100 KB of HTML', async (_, repeats, isCut) => {
  const { shop, mailbox } = await mailingShop({ MAIL_LANGUAGE: 'ru' }, fittedCatalog());
  const pixel = sharp({ create: { width: 8, height: 8, channels: 4, background: 'tan' } });
  const url = await shop.services.media.saveMedia(await pixel.webp().toBuffer(), 'webp');
  const dressed = (record) => ({
    ...record,
    name: `${record.id} ${'матовая латунь'.repeat(repeats)}`.slice(0, 200),
    article: `ФР-${'001'.repeat(repeats)}`,
    ...{ layerUrl: url, reliefUrl: url, handleUrl: url },
  });
  const { models, options, products } = fittedCatalog();
  shop.catalog.write({
    put: { models: models.map(dressed), options: options.map(dressed), products: products.map(dressed) },
  });
  const door = { ...bedroom, decorId: 'gold', leaves: 2 as const, fittingIds: ['lever', 'hinge', 'privacy', 'narrow'] };
  const lines = Array.from({ length: 100 }, (_, n) =>
    doorLine({ designSnapshot: { ...door, room: `Номер ${n + 1}` } }),
  );
  await post(shop, '/orders', anOrder({ lines, comment: 'Щ'.repeat(2000) }));

  const { html, text, attachments } = await mailbox.waitFor('Номер 100');
  expect(Buffer.byteLength(html)).toBeLessThan(100_000);
  for (const said of ['Итого', '/admin#/orders/', 'privacy матовая латунь']) expect(html).toContain(said);
  expect(html.includes('Номер 100')).toBe(!isCut);
  const whole = attachments.find(({ filename }) => filename === 'order.txt');
  expect(whole?.content.toString().trim()).toBe(isCut ? text.trim() : undefined);
});
