export const BROWSER_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1';

/** Requests a public page as a phone's browser would, without following a redirect. */
export async function fetchPage(url, { headers, ...requestOptions } = {}) {
  const response = await fetch(url, {
    redirect: 'manual',
    headers: { accept: 'text/html', 'user-agent': BROWSER_USER_AGENT, ...headers },
    ...requestOptions,
  });
  return {
    status: response.status,
    headers: response.headers,
    location: response.headers.get('location'),
    html: await response.text(),
  };
}

/** Posts the apply form. A field's value is a string or a File. */
export function submitApplyForm(jobPageUrl, fields, headers = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  return fetchPage(jobPageUrl, { method: 'POST', body, headers });
}

export function parseJsonLd(html) {
  const json = /<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)?.[1];
  return json && JSON.parse(json);
}

/** Returns the job titles of every page of a listing. */
export async function listJobTitles(url) {
  const { status, html } = await fetchPage(url);
  if (status !== 200) throw new Error(`GET ${url} answered ${status}`);
  const titles = [...html.matchAll(/<h3><a [^>]+>([^<]+)/g)].map((match) => match[1]);
  const nextPath = /rel="next" href="([^"]+)/.exec(html)?.[1].replaceAll('&amp;', '&');
  return nextPath ? [...titles, ...(await listJobTitles(new URL(nextPath, url)))] : titles;
}

/** Returns the link to the candidate's own page in a captured mail. */
export function extractApplicationUrl({ text }) {
  return /http\S+\/applications\/[\w-]+/.exec(text)[0];
}
