import { companyExportSchema, companySchema, type Company, type CompanyFields } from '@hirebell/contracts/companies';
import type { PasswordConfirmation } from '@hirebell/contracts/team';

import { FILE_TIMEOUT_MS, requestJson, sendRequest } from './http-client';

export function createCompany(data: CompanyFields): Promise<Company> {
  return requestJson(companySchema, { method: 'POST', url: '/company', data });
}

export function updateCompany(data: CompanyFields): Promise<Company> {
  return requestJson(companySchema, { method: 'PATCH', url: '/company', data });
}

export function uploadLogo(content: ArrayBuffer): Promise<Company> {
  return requestJson(companySchema, {
    method: 'PUT',
    url: '/company/logo',
    data: content,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: FILE_TIMEOUT_MS,
  });
}

export function deleteLogo(): Promise<Company> {
  return requestJson(companySchema, { method: 'DELETE', url: '/company/logo' });
}

export function createCompanyExport() {
  return requestJson(companyExportSchema, { method: 'POST', url: '/company/export', skipOutcomeLookup: true });
}

export async function closeCompany(data: PasswordConfirmation): Promise<void> {
  await sendRequest({ method: 'DELETE', url: '/company', data });
}
