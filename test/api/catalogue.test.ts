import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { findItem } from '../support/actions';
import { createClassroom, createSchool } from '../support/builders';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const PNG = readFileSync('assets/favicon.png');
const ANIMATED_GIF = readFileSync('assets/art/gif/big-heart.gif');

/** Adds an item, and fetches its picture as a student's shop lists it. */
async function fetchAddedPicture(kind, upload) {
  const { admin, students } = await createClassroom(server, { students: 1 });
  const image = await admin.call('POST /images', { body: upload });
  await admin.call('POST /shop/items', {
    body: { kind, name: 'Mascot', price: 7, imageId: image.id },
  });
  const response = await fetch(server.url + (await findItem(students[0], kind, 7)).imageUrl);
  return {
    headers: response.headers,
    metadata: await sharp(await response.arrayBuffer()).metadata(),
  };
}

test.each(['png', 'jpeg', 'webp', 'gif'])(
  'a %s upload is served with long cache headers',
  async (format) => {
    const { headers } = await fetchAddedPicture(
      'avatar',
      await sharp(PNG).toFormat(format).toBuffer(),
    );
    expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
  },
);

test.each([
  ['gif', true],
  ['avatar', false],
])('for the kind %s, an animated upload animates: %s', async (kind, isAnimated) => {
  const { metadata } = await fetchAddedPicture(kind, ANIMATED_GIF);
  expect((metadata.pages ?? 1) > 1).toBe(isAnimated);
});

test.each([
  ['text', Buffer.from('not a picture'), 400],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
  ['a truncated PNG', PNG.subarray(0, 200), 400],
  ['more than 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1), 413],
])('an upload of %s is rejected', async (_, body, status) => {
  expect((await (await createSchool(server)).send('POST /images', { body })).status).toBe(status);
});

test("an item cannot use another school's picture", async () => {
  const image = await (await createSchool(server)).call('POST /images', { body: PNG });
  const body = { kind: 'avatar', name: 'Mascot', price: 7, imageId: image.id };
  expect((await (await createSchool(server)).send('POST /shop/items', { body })).status).toBe(404);
});
