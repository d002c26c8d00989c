import assert from 'node:assert/strict';

import { createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Renders the first page of a PDF to a canvas and extracts its text. A missing glyph extracts as U+0000. */
export async function renderFirstPdfPage(content) {
  const document = await getDocument({ data: new Uint8Array(content), isEvalSupported: false }).promise;
  const page = await document.getPage(1);
  const viewport = page.getViewport({ scale: 1.5 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  const pageCount = document.numPages;
  await document.destroy();
  return { pageCount, canvas, text: items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('') };
}

/** Returns the page count, text, pixels and decoded QR code of a flyer PDF. */
export async function readFlyer(content) {
  const { canvas, ...page } = await renderFirstPdfPage(content);
  const { data: pixels, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return { ...page, pixels, qrText: jsQR(pixels, width, height)?.data };
}

export async function fetchFlyer(environment, member, job, query = '') {
  const response = await fetch(`${environment.backendUrl}/jobs/${job.id}/flyer.pdf${query}`, {
    headers: { authorization: `Bearer ${member.token}` },
  });
  assert.equal(response.headers.get('content-type'), 'application/pdf');
  return readFlyer(await response.arrayBuffer());
}
