/** Delivers the next write to `path`, runs `beforeReset`, and then resets the connection instead of responding. */
export async function dropNextResponse(page, environment, path, beforeReset = () => undefined) {
  let isDropped = false;
  await page.route(`**${path}`, async (route) => {
    if (isDropped || route.request().method() === 'GET') return route.fallback();
    isDropped = true;
    await route.fetch({ url: `${environment.backendUrl}${path}` });
    await beforeReset();
    await route.abort('connectionreset');
  });
}
