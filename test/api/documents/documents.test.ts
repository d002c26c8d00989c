import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';

import { deleteDocument } from '@hirebell/server/modules/documents/document-files';
import { createDocumentLinks, storeDocument } from '@hirebell/server/modules/documents/documents';
import { extractWordText } from '@hirebell/server/modules/documents/document-text';
import { parse as parseContentDisposition } from 'content-disposition';
import { unzipSync, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createDocx, createLegacyDoc, createPdf, createPhoto, encodeTextFiles } from '../../support/document-fixtures';
import { createTestCompany, createTestDraft } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
const { context } = environment.server;
afterAll(() => environment.stop());

const owner = await createTestCompany(environment, { card: null });
const [pdf, docx, photo] = await Promise.all([createPdf(), createDocx(), createPhoto()]);
const imageFirstDocx = Buffer.from(zipSync({ 'word/media/photo.jpg': randomBytes(2_000_000), ...unzipSync(docx) }));

async function storeFile(fileName, content) {
  const document = await storeDocument(context, owner.company.id, { fileName, content });
  return { ...document, ...createDocumentLinks(context, owner.user.id, document) };
}

async function getContentUrl({ viewerUrl }) {
  const html = await environment.api.get(viewerUrl);
  return /data-content-url="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');
}

describe('storage', () => {
  test.each([
    ['a PDF named .docx', 'cv.docx', pdf, true],
    ['a PDF after a blank line', 'cv', Buffer.concat([Buffer.from('\r\n'), pdf]), true],
    ['a DOCX named .pdf', 'cv.pdf', docx, true],
    ['a DOCX that starts with a large image', 'cv.docx', imageFirstDocx, true],
    ['an archive that contains a DOCX', 'cv.zip', Buffer.from(zipSync({ 'cv.docx': docx }, { level: 0 })), false],
    ['an incomplete ZIP end record', 'cv.zip', Buffer.from('PK\x05\x06'), false],
    ['a Word 97 file', 'cv.doc', createLegacyDoc('Sam'), true],
    ['a photo', 'IMG_0412', photo, true],
    ['RTF named .doc', 'cv.doc', Buffer.from('{\\rtf1 Sam}'), false],
    ['HTML named .pdf', 'cv.pdf', Buffer.from('<script>alert(1)</script>'), false],
    ['SVG', 'cv.svg', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), false],
    ['a truncated archive', 'Resume.pages', docx.subarray(0, 20), false],
    ['a text over 256 KB', 'cv.txt', Buffer.alloc(256 * 1024 + 1, 'a\n'), false],
    ['an empty file', 'cv.pdf', Buffer.alloc(0), false],
  ])('the bytes decide whether %s has a viewer', async (_label, fileName, content, expectedHasViewer) => {
    const document = await storeFile(fileName, content);
    expect(document.viewerUrl !== null).toBe(expectedHasViewer);

    const response = await fetch(document.fileUrl);
    expect(Buffer.from(await response.arrayBuffer()).equals(content)).toBe(true);
    expect(response.headers.get('content-disposition')).toMatch(/^attachment/);
    expect(response.headers.get('content-security-policy')).toContain('sandbox');
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  });

  test.each([
    ...Object.entries(encodeTextFiles('José Núñez\r\nBarista')),
    ['UTF-8 that starts like a bitmap', Buffer.from('BMW technician, six years')],
    ['UTF-8 that starts like a GIF', Buffer.from('GIFT MWANGI\nCashier')],
  ])('a text in %s has a viewer, and downloads unchanged', async (_label, content) => {
    const document = await storeFile('cv', content);
    expect(document).toMatchObject({ mimeType: 'text/plain', viewerUrl: expect.any(String) });
    expect(Buffer.from(await (await fetch(document.fileUrl)).arrayBuffer())).toEqual(content);
  });

  test.each([
    ['резюме.docx', 'резюме.docx'],
    ['Résumé.pdf', 'Résumé.pdf'],
    ['Sam "final" CV?.pdf', 'Sam "final" CV?.pdf'],
    ['CV.PDF', 'CV.PDF'],
    ['CV 1/8/27.pdf', 'CV 1-8-27.pdf'],
    ['C:\\Users\\sam\\cv.pdf', 'cv.pdf'],
    ['../../cv\r\nX-Header: 1.pdf', 'cv X-Header: 1.pdf'],
    ['cv\u202efdp.exe', 'cvfdp.exe'],
    ['', 'document'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(195)}….pdf`],
  ])('a download has the normalized fileName, case %#', async (fileName, expectedFileName) => {
    const { headers } = await environment.api.sendRequest('GET', (await storeFile(fileName, pdf)).fileUrl);
    expect(parseContentDisposition(headers.get('content-disposition')).parameters.filename).toBe(expectedFileName);
  });
});

describe('access', () => {
  test('a signature opens only its own document, and only until it expires', async () => {
    const [document, otherDocument] = await Promise.all([storeFile('a.pdf', pdf), storeFile('b.pdf', pdf)]);
    const otherPath = new URL(otherDocument.fileUrl).pathname;
    for (const path of [otherPath, otherPath + new URL(document.fileUrl).search])
      expect((await environment.api.sendRequest('GET', path)).status).toBe(403);

    await environment.advanceClock(1 / 3);
    expect((await environment.api.sendRequest('GET', document.fileUrl)).status).toBe(403);
    expect(await environment.api.sendRequest('GET', document.viewerUrl)).toMatchObject({
      status: 403,
      body: expect.stringContaining('data-failure="link_expired"'),
    });
  });

  test('removal revokes the URLs of that member only, even after they create another company', async () => {
    const member = await createTestMember(environment, owner);
    const { id } = await createTestApplicant(environment, await createTestDraft(owner), {
      resume: { fileName: 'cv.pdf', content: pdf },
    });
    const { resume } = await member.api.get(`/applicants/${id}`);
    const urls = [resume.fileUrl, resume.viewerUrl, await getContentUrl(resume)];
    const { resumeFileUrl: ownerUrl } = await owner.api.get(`/applicants/${id}`);
    for (const url of urls) {
      const { status, headers } = await environment.api.sendRequest('GET', url);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    }

    await owner.api.delete(`/members/${member.user.id}`);
    expect((await environment.api.sendRequest('GET', resume.fileUrl)).status).toBe(403);
    await member.api.post('/company', { name: 'Brook Bakery', city: 'Denver', postcode: '80202' });
    for (const url of [...urls, resume.fileUrl.replace(member.user.id, owner.user.id)])
      expect((await environment.api.sendRequest('GET', url)).status).toBe(403);
    expect((await environment.api.sendRequest('GET', ownerUrl)).status).toBe(200);
  });

  test('a deleted document answers 404 to a valid signature', async () => {
    const document = await storeFile('cv.pdf', pdf);
    await deleteDocument(context, document);
    for (const url of [document.fileUrl, document.viewerUrl])
      expect((await environment.api.sendRequest('GET', url)).status).toBe(404);
  });

  test('the viewer page escapes the file name, is not cached, and can be framed only by the app', async () => {
    const { viewerUrl } = await storeFile('<img src=x>.pdf', pdf);
    const { headers, body } = await environment.api.sendRequest('GET', viewerUrl);
    expect(body).toContain('<title>&lt;img src=x&gt;.pdf</title>');
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('content-security-policy').split('; ')).toEqual(
      expect.arrayContaining(["default-src 'none'", `frame-ancestors ${context.settings.appUrl}`]),
    );
  });

  test.each([
    ['pdfjs/cmaps/UniJIS-UCS2-H.bcmap', 200],
    ['pdfjs/package.json', 404],
    ['pdfjs/cmaps/..%2Fpackage.json', 404],
    ['app/missing.js', 404],
  ])('viewer asset %s answers %i', async (path, expectedStatus) => {
    expect((await environment.api.sendRequest('GET', `/document-viewer/${path}`)).status).toBe(expectedStatus);
  });

  test('a viewer asset has the same content in each encoding, and is revalidated by its ETag', async () => {
    const url = '/document-viewer/pdfjs/legacy/build/pdf.worker.min.mjs';
    const sendRequest = (headers, method = 'GET') => environment.server.app.inject({ method, url, headers });
    const plainResponse = await sendRequest({});
    await sendRequest({ 'accept-encoding': 'gzip' }, 'HEAD');
    const { headers, rawPayload } = await sendRequest({ 'accept-encoding': 'br, gzip' });
    expect([plainResponse.headers['content-encoding'], headers['content-encoding']]).toEqual([undefined, 'gzip']);
    expect(gunzipSync(rawPayload).equals(plainResponse.rawPayload)).toBe(true);
    expect((await sendRequest({ 'accept-encoding': 'gzip', 'if-none-match': headers.etag })).statusCode).toBe(304);
  });
});

describe('Word 97 conversion', () => {
  test('the text keeps its lines and non-Latin characters', async () => {
    const document = await storeFile('cv.doc', createLegacyDoc('Nguyễn Thị An\r李娜\r'));
    expect((await environment.api.get(await getContentUrl(document))).trim()).toBe('Nguyễn Thị An\n李娜');
  });

  test('a file that allocates without bound answers 422 and leaves the server running', async () => {
    const contentUrl = await getContentUrl(await storeFile('cv.doc', createLegacyDoc('Sam', { isCyclic: true })));
    expect((await environment.api.sendRequest('GET', contentUrl)).status).toBe(422);
    expect(await environment.api.get('/health')).toEqual({ status: 'ok' });
  });

  test('at most four conversions are pending at once', async () => {
    const openContent = async () => Readable.from(createLegacyDoc('Sam'));
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => extractWordText(openContent)));
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { statusCode: 503 } }]);
    expect(await extractWordText(openContent)).toContain('Sam');
  });
});
