// Optional: without it the browser posts the form, and the server repeats the size check.
// The listeners are on the document because a rejected form replaces the page's main element.

// Restarted by upload progress, so that a large file on a slow connection does not time out.
const IDLE_TIMEOUT_MS = 45_000;
const getElement = (id) => document.getElementById(id);
const fileCopies = new WeakMap();

// Chrome cannot upload a file whose modification time changed after it was chosen, as a Drive file's does on Android.
async function copyFile(file, { maxBytes, sizeError, readError }) {
  if (file.size > Number(maxBytes)) return { error: sizeError };
  try {
    return { copy: new File([await file.arrayBuffer()], file.name) };
  } catch {
    return { error: readError };
  }
}

async function readResume() {
  const input = getElement('resume');
  const [file] = input.files;
  if (file && !fileCopies.has(file)) fileCopies.set(file, copyFile(file, input.dataset));
  const { copy, error = '' } = (await fileCopies.get(file)) ?? {};
  getElement('resume-error').textContent = getElement('resume-problem').textContent = error;
  input.setAttribute('aria-invalid', Boolean(error));
  return { copy, error };
}

function showNotice(id) {
  for (const notice of document.querySelectorAll('.send-notice')) notice.hidden = notice.id !== id;
  getElement(id)?.focus();
}

function sendRequest(url, body) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    let timer;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS);
    };
    request.upload.onprogress = restartTimer;
    request.onload = request.onerror = request.onabort = resolve;
    request.open('POST', url);
    request.send(body);
    restartTimer();
  });
}

async function submitForm(form) {
  const { copy, error } = await readResume();
  if (error) return showNotice('resume-question');
  const body = new FormData(form);
  body.set('resume', copy ?? '');

  const { type, target: request } = await sendRequest(form.action, body);
  if (request.status === 200 && /\/applied(\?|$)/.test(request.responseURL))
    return location.assign(request.responseURL);
  const page = new DOMParser().parseFromString(request.response, 'text/html');
  const status = page.getElementById('status');
  // A proxy's error page, for example, must not replace the typed text.
  if (!status) return showNotice(type === 'abort' ? 'send-timeout' : 'send-failure');
  document.title = page.title;
  document.querySelector('main').replaceWith(page.querySelector('main'));
  status.scrollIntoView();
  status.focus();
}

document.addEventListener('change', ({ target }) => {
  if (target.id !== 'resume') return;
  showNotice();
  readResume();
});

document.addEventListener('click', ({ target }) => {
  const input = getElement('resume');
  if (target.id === 'replace-resume') input.click();
  if (target.id !== 'omit-resume') return;
  input.value = '';
  getElement('send').click();
});

// A navigation that loses its connection would replace the form with the browser's error page.
document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = getElement('send');
  if (button.ariaDisabled) return;
  const { textContent } = button;
  showNotice();
  Object.assign(button, { ariaDisabled: 'true', textContent: button.dataset.busyLabel });
  await submitForm(event.target);
  Object.assign(button, { ariaDisabled: null, textContent });
});
