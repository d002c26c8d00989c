import type { ServerSettings } from '../../platform/context';

function appendSource(url: string, sourceId?: string): string {
  return sourceId ? `${url}?source=${sourceId}` : url;
}

export function getCompanyPageUrl({ publicUrl }: ServerSettings, companySlug: string): string {
  return `${publicUrl}/careers/${companySlug}`;
}

export function getJobPageUrl(settings: ServerSettings, companySlug: string, jobId: string, sourceId?: string): string {
  return appendSource(`${getCompanyPageUrl(settings, companySlug)}/${jobId}`, sourceId);
}

export function getShortUrl({ publicUrl }: ServerSettings, shortCode: string, sourceId?: string): string {
  return appendSource(`${publicUrl}/j/${shortCode}`, sourceId);
}

export function getLogoUrl({ publicUrl }: ServerSettings, companyId: string, logoId: string | null): string | null {
  return logoId && `${publicUrl}/logos/${companyId}/${logoId}.png`;
}
