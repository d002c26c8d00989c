import sharp from 'sharp';

export function createTestImage({ width = 64, height = 64, background = '#c0392b' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function uploadTestLogo({ api }, content, contentType = 'application/octet-stream') {
  const response = await fetch(`${api.baseUrl}/company/logo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${api.token}`, 'content-type': contentType },
    body: content,
  });
  return { status: response.status, body: await response.json() };
}
