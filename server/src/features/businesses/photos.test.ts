import sharp from 'sharp';
import { expect } from 'vitest';
import { createTestBusiness } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { sendAsOwner } from '../../../test/panel-factories.ts';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

function putPhoto(business, file) {
  return sendAsOwner(business, 'put', '/photo', {
    imageBase64: file.toString('base64'),
  });
}

async function uploadPhoto(business, image = createImage(40, 30).png()) {
  const { body } = await putPhoto(business, await image.toBuffer()).expect(200);
  return body.photoUrl;
}

async function getPhotoMetadata(server, photoUrl) {
  return sharp((await server.api.get(photoUrl).expect(200)).body).metadata();
}

test('a photo is served to anyone as an immutable JPEG', async ({ server }) => {
  const photoUrl = await uploadPhoto(await createTestBusiness(server));

  const { headers } = await server.api.get(photoUrl).expect(200);

  expect(headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('a photo loses its metadata', async ({ server }) => {
  const image = createImage(40, 30)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
    .jpeg();

  const photoUrl = await uploadPhoto(await createTestBusiness(server), image);

  expect((await getPhotoMetadata(server, photoUrl)).exif).toBeUndefined();
});

test('a large sideways photo is turned upright and scaled down', async ({
  server,
}) => {
  const image = createImage(3200, 2400).withMetadata({ orientation: 6 }).jpeg();

  const photoUrl = await uploadPhoto(await createTestBusiness(server), image);

  expect(await getPhotoMetadata(server, photoUrl)).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('a new photo replaces the old one under a new path', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const oldUrl = await uploadPhoto(business);

  const newUrl = await uploadPhoto(business);

  const { body } = await business.owner.api.get(`/businesses/${business.id}`);
  expect(body.photoUrl).toBe(newUrl);
  expect((await server.api.get(oldUrl)).status).toBe(404);
});

test('a removed photo leaves the business without one', async ({ server }) => {
  const business = await createTestBusiness(server);
  await uploadPhoto(business);

  await sendAsOwner(business, 'delete', '/photo').expect(204);

  const { body } = await business.owner.api.get(`/businesses/${business.id}`);
  expect(body.photoUrl).toBeNull();
});

test.for([
  ['text', async () => Buffer.from('not an image')],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a truncated JPEG',
    async () =>
      (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 900),
  ],
  ['over 50 megapixels', () => createImage(7200, 7200).jpeg().toBuffer()],
])('a file that is %s is refused', async ([, createFile], { server }) => {
  const business = await createTestBusiness(server);

  const { body } = await putPhoto(business, await createFile()).expect(400);

  expect(body.code).toBe('invalid_image');
});

test('a file of 10 MB is refused', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { body } = await putPhoto(business, Buffer.alloc(10_000_000)).expect(
    413,
  );

  expect(body.code).toBe('payload_too_large');
});
