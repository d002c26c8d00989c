import { getCompanyFileKey } from '../../adapters/file-store';

export function getLogoKey(companyId: string, logoId: string): string {
  return getCompanyFileKey(companyId, 'logos', `${logoId}.png`);
}
