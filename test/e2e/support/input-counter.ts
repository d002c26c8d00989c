/** Counts the taps and the key and input events on `page`, in each document that it opens after this call. */
export async function startInputCounter(page) {
  const counts = { tapCount: 0, keyCount: 0 };
  await page.exposeFunction('countInput', (name) => (counts[name] += 1));
  await page.addInitScript(() => {
    addEventListener('pointerdown', () => void globalThis.countInput('tapCount'), true);
    for (const type of ['keydown', 'input']) addEventListener(type, () => void globalThis.countInput('keyCount'), true);
  });
  return counts;
}
