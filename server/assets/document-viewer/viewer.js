/** @import { DocumentFormat, ViewerEvent, ViewerSettings } from '@hirebell/contracts/documents' */
/** @typedef {Omit<Extract<ViewerEvent, { type: 'rendered' }>, 'type'>} RenderResult */

import { appendSheet, createParagraphs } from './sheet.js';

/** @type {Record<DocumentFormat, (response: Response) => Promise<RenderResult | void>>} */
const RENDERERS = {
  pdf: async (response) => (await import('./pdf.js')).renderPdf(await response.arrayBuffer()),
  docx: async (response) => (await import('./docx.js')).renderDocx(await response.arrayBuffer()),
  doc: async (response) => void appendSheet(createParagraphs(await response.text())),
  async text(response) {
    const blob = await response.blob();
    const reader = new FileReader();
    // Unlike response.text(), this follows a UTF-16 byte order mark.
    await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }).readAsText(blob));
    appendSheet(createParagraphs(String(reader.result)));
  },
  async image(response) {
    const image = Object.assign(new Image(), { className: 'photo', alt: document.title });
    const imageUrl = URL.createObjectURL(await response.blob());
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: imageUrl }));
    document.body.append(image);
  },
};

const FAILURE_TEXTS = {
  link_expired: 'This link has expired. Open the file again in Hirebell.',
  password_protected: 'This file has a password. Download it in Hirebell, and ask the sender for the password.',
  unavailable: 'We couldn’t load this file. Open it again in Hirebell.',
  unreadable: 'We couldn’t show this file. Download it in Hirebell to try another app.',
};

let currentZoom = 1;

/** @param {ViewerEvent} event */
function postEvent(event) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(event));
  // The frame-ancestors directive admits only the app as the parent.
  else window.parent.postMessage(JSON.stringify(event), '*');
}

/** @param {ViewerSettings} settings */
function applySettings({ zoom, isTextMode }) {
  const root = document.documentElement;
  const scrollFraction = scrollY / root.scrollHeight;
  const scrollLeft = (scrollX * zoom) / currentZoom;
  currentZoom = zoom;
  root.style.setProperty('--zoom', String(zoom));
  root.classList.toggle('text-mode', isTextMode);
  scrollTo(scrollLeft, scrollFraction * root.scrollHeight);
}

/** @returns {Promise<ViewerEvent>} */
async function renderDocument() {
  const { format, contentUrl, failure } = document.body.dataset;
  const response = contentUrl ? await fetch(contentUrl).catch(() => undefined) : undefined;
  if (response?.status === 422) return { type: 'failed', reason: 'unreadable' };
  if (!response?.ok) return { type: 'failed', reason: failure === 'link_expired' ? failure : 'unavailable' };

  try {
    return { type: 'rendered', ...(await RENDERERS[/** @type {DocumentFormat} */ (format)](response)) };
  } catch (error) {
    const isProtected = error instanceof Error && error.name === 'PasswordException';
    return { type: 'failed', reason: isProtected ? 'password_protected' : 'unreadable' };
  }
}

/** In the app's web view or iframe. The app shows the loading and failure states. */
async function runEmbeddedViewer() {
  addEventListener('message', ({ source, data }) => {
    if (source === window.parent) applySettings(JSON.parse(data));
  });

  // The app opens a link outside the viewer, so this page never navigates.
  addEventListener('click', (event) => {
    const link = event.target instanceof Element && event.target.closest('a');
    if (!link || !link.href) return;
    event.preventDefault();
    postEvent({ type: 'link_pressed', url: link.href });
  });

  const result = await renderDocument();
  postEvent(result);
  if (result.type !== 'rendered') return;
  new ResizeObserver(() => postEvent({ type: 'resized', contentHeight: document.body.offsetHeight })).observe(
    document.body,
  );
}

/** In a browser tab of its own. */
async function runStandaloneViewer() {
  const status = Object.assign(document.createElement('p'), { role: 'status', textContent: 'Opening the file…' });
  document.body.append(status);
  const result = await renderDocument();
  if (result.type === 'failed') status.textContent = FAILURE_TEXTS[result.reason];
  else status.remove();
}

await (window.ReactNativeWebView || window.parent !== window ? runEmbeddedViewer() : runStandaloneViewer());
