import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  attemptNote,
  attemptPurchase,
  buyItem,
  findItem,
  grantKudos,
  sendNote,
} from '../support/actions';
import { createClassroom, signIn, SUMMER_TERM } from '../support/builders';
import { getBalance, getProfile, listFeed, listIds, listSortedStatuses } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function createBuyer(coins) {
  const classroom = await createClassroom(server);
  await grantKudos(classroom, classroom.students[0], coins);
  return { ...classroom, buyer: classroom.students[0], classmate: classroom.students[1] };
}

function updateItem(admin, { id }, body) {
  return admin.call('PATCH /shop/items/:id', { params: { id }, body });
}

describe('starter catalogue', () => {
  test.each([
    ['avatar', 24],
    ['frame', 12],
    ['gif', 12],
  ])(
    'has %s items, %i of them, each with a picture that the server serves',
    async (kind, count) => {
      const { buyer } = await createBuyer(0);
      const items = (await buyer.call('GET /shop')).items.filter((item) => item.kind === kind);
      expect(items).toHaveLength(count);

      for (const { imageUrl } of items) {
        const { pages = 1 } = await sharp(
          await (await fetch(server.url + imageUrl)).arrayBuffer(),
        ).metadata();
        expect(pages > 1, `${imageUrl} is animated`).toBe(kind === 'gif');
      }
    },
  );

  test("is not another school's to buy from", async () => {
    const [own, other] = [await createBuyer(20), await createBuyer(0)];
    expect(
      (await attemptPurchase(own.buyer, await findItem(other.buyer, 'frame', 20))).status,
    ).toBe(404);
  });
});

describe('purchase', () => {
  test('needs enough coins', async () => {
    const { buyer } = await createBuyer(10);
    expect((await attemptPurchase(buyer, await findItem(buyer, 'frame', 20))).body.code).toBe(
      'not_enough_coins',
    );
  });

  test('of one 20-coin frame twice, with 50 coins, leaves 30', async () => {
    const { buyer } = await createBuyer(50);
    const frame = await findItem(buyer, 'frame', 20);
    await Promise.all([attemptPurchase(buyer, frame), attemptPurchase(buyer, frame)]);
    expect(await getBalance(buyer)).toMatchObject({ total: 50, coins: 30 });
  });

  test('of ten 20-coin items at once, with 30 coins, buys one', async () => {
    const { buyer, admin } = await createBuyer(30);
    const items = (await buyer.call('GET /shop')).items.slice(0, 10);
    for (const item of items) await updateItem(admin, item, { price: 20 });

    const responses = await Promise.all(
      items.map((item) => attemptPurchase(buyer, { ...item, price: 20 })),
    );
    expect(listSortedStatuses(responses)).toEqual([200, ...Array(9).fill(409)]);
    expect((await getBalance(buyer)).coins).toBe(10);
  });

  test.each([
    [{ price: 25 }, 'price_changed'],
    [{ isActive: false }, 'item_retired'],
  ])('after the change %o gets %s', async (change, code) => {
    const { buyer, admin } = await createBuyer(30);
    const frame = await findItem(buyer, 'frame', 20);
    await updateItem(admin, frame, change);
    expect(await attemptPurchase(buyer, frame)).toMatchObject({ status: 409, body: { code } });
  });
});

test('a retired item stays with its owner only', async () => {
  const { buyer, classmate, admin } = await createBuyer(20);
  await updateItem(admin, await buyItem(buyer, 'frame', 20), { isActive: false });
  expect(await findItem(buyer, 'frame', 20)).toMatchObject({ owned: true });
  expect(await findItem(classmate, 'frame', 20)).toBeUndefined();
});

test.each([
  ['2027-03-28T23:00:00Z', null],
  ['2027-03-29T00:00:00Z', '2027-04-12'],
])('at %s the coin reset notice is %s', async (time, coinsResetOn) => {
  const { buyer, admin } = await createBuyer(0);
  await admin.call('POST /terms', { body: SUMMER_TERM });
  server.clock.set(time);
  expect(await (await signIn(server, buyer)).call('GET /shop')).toMatchObject({ coinsResetOn });
});

describe('GIF', () => {
  test('that is owned can go in a note', async () => {
    const classroom = await createBuyer(10);
    const gif = await buyItem(classroom.buyer, 'gif', 5);
    await sendNote(classroom, ...classroom.students, { gifItemId: gif.id });
    expect(await listFeed(classroom, classroom.classmate)).toMatchObject([
      { gif: { imageUrl: gif.imageUrl } },
    ]);
  });

  test('that is not owned cannot', async () => {
    const classroom = await createBuyer(0);
    const gif = await findItem(classroom.buyer, 'gif', 5);
    expect(
      (await attemptNote(classroom, ...classroom.students, { gifItemId: gif.id })).status,
    ).toBe(403);
  });

  test("shows on its owner's profile", async () => {
    const classroom = await createBuyer(10);
    const gif = await buyItem(classroom.buyer, 'gif', 5);
    expect(
      listIds((await getProfile(classroom, classroom.classmate, classroom.buyer)).gifs),
    ).toEqual([gif.id]);
  });
});
