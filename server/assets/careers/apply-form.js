// Optional: the server repeats the size check and merges duplicate submissions.
const resumeInput = document.getElementById('resume');
const submitButton = resumeInput.form.querySelector('button');
const submitLabel = submitButton.textContent;

resumeInput.addEventListener('change', () => {
  const isTooLarge = resumeInput.files[0]?.size > Number(resumeInput.dataset.maxBytes);
  document.getElementById('resume-error').textContent = isTooLarge ? resumeInput.dataset.sizeError : '';
  resumeInput.setAttribute('aria-invalid', isTooLarge);
  if (isTooLarge) resumeInput.value = '';
});
resumeInput.form.addEventListener('submit', () => (submitButton.textContent = 'Sending…'));
window.addEventListener('pageshow', () => (submitButton.textContent = submitLabel));
