// Optional: without it the browser posts the form, and the server repeats the size check.
// The listeners are on the document because a rejected form replaces the page's main element.

document.addEventListener('change', ({ target: input }) => {
  if (input.id !== 'resume') return;
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  document.getElementById('resume-error').textContent = isTooLarge ? input.dataset.sizeError : '';
  input.setAttribute('aria-invalid', isTooLarge);
  if (isTooLarge) input.value = '';
});

async function submitForm(form) {
  const response = await fetch(form.action, { method: 'POST', body: new FormData(form) });
  if (response.redirected || response.status === 404) return location.assign(response.url);

  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const status = page.getElementById('status');
  // A proxy's error page, for example, must not replace the typed text.
  if (!status) throw new Error(`Response ${response.status} has no status element`);
  document.title = page.title;
  document.querySelector('main').replaceWith(page.querySelector('main'));
  status.scrollIntoView();
  status.focus();
}

// A navigation that loses its connection would replace the form with the browser's error page.
document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = event.target.querySelector('button');
  if (button.ariaDisabled) return;
  const { textContent } = button;
  const failureNotice = document.getElementById('send-failure');
  failureNotice.hidden = true;
  Object.assign(button, { ariaDisabled: 'true', textContent: 'Sending…' });
  await submitForm(event.target).catch(() => {
    failureNotice.hidden = false;
    failureNotice.focus();
  });
  Object.assign(button, { ariaDisabled: null, textContent });
});
