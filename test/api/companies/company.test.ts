import { MAX_LOGO_BYTES } from '@hirebell/contracts/companies';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestCompany, createTestUser, publishTestJob } from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

function createOwner(fields) {
  return createTestCompany(environment, { card: null, ...fields });
}

async function fetchLogo(logoUrl) {
  return sharp(await (await fetch(logoUrl)).arrayBuffer());
}

async function readPixel(image, left, top) {
  return [...(await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test.each([
  ['02134', '02134'],
  ['sw1a 1aa', 'SW1A 1AA'],
  ['K1A 0B1', 'K1A 0B1'],
  [' k1a\u00a0 0b1\n', 'K1A 0B1'],
  ['02134-1234', '02134-1234'],
  ['\u200b１５０－０００１', '150-0001'],
])('the postcode %j is stored as %j', async (postcode, expected) => {
  const owner = await createOwner({ postcode });
  expect((await owner.api.get('/company')).postcode).toBe(expected);
});

test('POST /company names each invalid field, and counts the name in code points', async () => {
  const { api } = await createTestUser(environment);
  const { body } = await api.sendRequest('POST', '/company', { name: 'A', city: ' ', timeZone: 'Mars/Olympus' });
  expect(Object.keys(body.error.fields)).toEqual(['name', 'city', 'postcode', 'timeZone']);

  const address = { city: 'Denver', postcode: '80202' };
  expect((await api.sendRequest('POST', '/company', { ...address, name: '🥐'.repeat(81) })).status).toBe(400);
  expect((await api.post('/company', { ...address, name: '🥐'.repeat(80) })).name).toBe('🥐'.repeat(80));
});

test('companies with one name get distinct slugs, also when created concurrently', async () => {
  const owners = await Promise.all([1, 2, 3].map(() => createOwner({ name: 'Zoë’s Café' })));
  const slugs = new Set(owners.map(({ company }) => company.slug));
  expect(slugs.size).toBe(3);
  expect(slugs).toContain('zoes-cafe');
});

test('a new name and logo reach the boards of a live job, and the public URL stays', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await waitForIdleTasks(environment);
  const sendBoardMessage = vi.spyOn(environment.server.context.boardClient, 'sendBoardMessage');
  const { body } = await uploadTestLogo(owner, await createTestImage().png().toBuffer());
  const company = await owner.api.patch('/company', { name: 'Juniper Coffee' });
  expect(company).toMatchObject({
    name: 'Juniper Coffee',
    city: 'Denver',
    logoUrl: body.logoUrl,
    publicUrl: owner.company.publicUrl,
  });

  await waitForIdleTasks(environment);
  expect(sendBoardMessage.mock.lastCall).toContainEqual(
    expect.objectContaining({
      ad: expect.objectContaining({
        company: { name: 'Juniper Coffee', logoUrl: body.logoUrl, url: company.publicUrl },
      }),
    }),
  );
  expect(await environment.api.get(job.publicUrl)).toContain('Juniper Coffee');
});

test.each(['png', 'jpeg', 'webp', 'gif', 'avif', 'tiff'])(
  'a %s logo is served as a square PNG, whatever its declared type',
  async (format) => {
    const content = await createTestImage({ width: 120, height: 40 }).toFormat(format).toBuffer();
    const { body } = await uploadTestLogo(await createOwner(), content, 'application/json');
    expect(await (await fetchLogo(body.logoUrl)).metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
  },
);

test('a photo is rotated by its EXIF orientation and loses its metadata', async () => {
  const content = await createTestImage({ width: 120, height: 40, background: '#000' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const logo = await fetchLogo((await uploadTestLogo(await createOwner(), content)).body.logoUrl);
  expect((await logo.metadata()).exif).toBeUndefined();
  expect([await readPixel(logo, 256, 5), await readPixel(logo, 5, 256)]).toEqual([
    [0, 0, 0],
    [255, 255, 255],
  ]);
});

test('a white logo on a transparent background gets a dark one', async () => {
  const content = await createTestImage({ background: '#fff' })
    .extend({ top: 20, bottom: 20, left: 20, right: 20, background: 'transparent' })
    .png()
    .toBuffer();
  const logo = await fetchLogo((await uploadTestLogo(await createOwner(), content)).body.logoUrl);
  expect([await readPixel(logo, 2, 2), await readPixel(logo, 256, 256)]).toEqual([
    [17, 17, 34],
    [255, 255, 255],
  ]);
});

test('a logo at each limit is accepted, and one past it is refused with the limit', async () => {
  const owner = await createOwner();
  const image = await createTestImage().jpeg().toBuffer();
  expect((await uploadTestLogo(owner, Buffer.concat([image], MAX_LOGO_BYTES))).status).toBe(200);
  // Injected, because the server answers before it has read the body, which can reset a real connection.
  const oversized = await environment.server.app.inject({
    method: 'PUT',
    url: '/company/logo',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'image/jpeg' },
    payload: Buffer.concat([image], MAX_LOGO_BYTES + 1),
  });
  expect([oversized.statusCode, oversized.json().error.message]).toEqual([413, expect.stringContaining('10485760')]);

  const uploadWithHeight = async (height) =>
    uploadTestLogo(owner, await createTestImage({ width: 10_000, height }).jpeg({ optimiseCoding: false }).toBuffer());
  expect((await uploadWithHeight(5000)).status).toBe(200);
  expect(await uploadWithHeight(5001)).toMatchObject({
    status: 413,
    body: { error: { code: 'too_many_pixels', message: expect.stringContaining('50000000') } },
  });
});

test('a large interlaced PNG keeps its color and shape', async () => {
  const owner = await createOwner();
  const png = await createTestImage({ width: 7000, height: 1600, background: 'blue' })
    .png({ progressive: true, compressionLevel: 1 })
    .toBuffer();
  const logo = await fetchLogo((await uploadTestLogo(owner, png)).body.logoUrl);
  expect([await readPixel(logo, 5, 256), await readPixel(logo, 256, 190)]).toEqual([
    [0, 0, 255],
    [255, 255, 255],
  ]);
});

test('only an AVIF logo has a lower pixel limit', async () => {
  const owner = await createOwner();
  const image = createTestImage({ width: 4000, height: 3251 }).removeAlpha();
  const avif = await image.avif({ effort: 0, quality: 1, chromaSubsampling: '4:2:0' }).toBuffer();
  expect((await uploadTestLogo(owner, avif)).body.error.message).toContain('limit of 13000000 pixels');
  expect((await uploadTestLogo(owner, await image.gif({ effort: 1, dither: 0 }).toBuffer())).status).toBe(200);
});

test('an unreadable logo is refused, and the previous one stays', async () => {
  const owner = await createOwner();
  const image = await createTestImage({ width: 900, height: 900 }).png().toBuffer();
  const { logoUrl } = (await uploadTestLogo(owner, image)).body;
  for (const content of [
    '',
    'plain text',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    image.subarray(0, 20),
    image.subarray(0, 2000),
  ])
    expect((await uploadTestLogo(owner, content, 'image/png')).body.error?.code).toBe('unsupported_image');
  expect((await owner.api.get('/company')).logoUrl).toBe(logoUrl);
});

test('replacing or removing a logo deletes its file', async () => {
  const owner = await createOwner();
  const image = await createTestImage().png().toBuffer();
  const logoUrls = [
    (await uploadTestLogo(owner, image)).body.logoUrl,
    (await uploadTestLogo(owner, image)).body.logoUrl,
  ];
  const fetchStatuses = () => Promise.all(logoUrls.map(async (url) => (await fetch(url)).status));
  await waitForIdleTasks(environment);
  expect(await fetchStatuses()).toEqual([404, 200]);

  expect((await owner.api.delete('/company/logo')).logoUrl).toBeNull();
  await waitForIdleTasks(environment);
  expect(await fetchStatuses()).toEqual([404, 404]);
});
