import { formatJobTerms } from '@hirebell/contracts/job-terms';
import type { EmploymentType } from '@hirebell/contracts/jobs';
import { convertToMajorUnits, type PayRange } from '@hirebell/contracts/money';

import type { ServerSettings } from '../../platform/context';
import { getCompanyPageUrl, getJobPageUrl, getJobPostcode, getLogoUrl, parseJobTerms, renderTermsHtml } from '../ads';
import type { PublicJob } from './public-jobs';

const SCHEMA_EMPLOYMENT_TYPES: Record<EmploymentType, string> = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  contract: 'CONTRACTOR',
  temporary: 'TEMPORARY',
};

function createBaseSalary({ payMin, payMax, payPeriod, currency }: PayRange) {
  if (payMin === null && payMax === null) return undefined;
  const [minValue, maxValue] = [payMin, payMax].map((amount) =>
    amount === null ? undefined : convertToMajorUnits(amount, currency),
  );
  return {
    '@type': 'MonetaryAmount',
    currency,
    value: {
      '@type': 'QuantitativeValue',
      ...(minValue === maxValue ? { value: minValue } : { minValue, maxValue }),
      unitText: payPeriod.toUpperCase(),
    },
  };
}

/** Returns the job's schema.org JobPosting as JSON that is safe inside a script element. */
export function serializeJobPosting(settings: ServerSettings, job: PublicJob, descriptionHtml: string): string {
  const terms = parseJobTerms(job);
  const termTexts = formatJobTerms(terms);
  const jobPosting = {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title: job.title,
    description: descriptionHtml + renderTermsHtml(terms),
    url: getJobPageUrl(settings, job.companySlug, job.id),
    identifier: { '@type': 'PropertyValue', name: job.companyName, value: job.id },
    datePosted: job.postedAt.toISOString(),
    validThrough: job.expiresAt.toISOString(),
    employmentType: SCHEMA_EMPLOYMENT_TYPES[job.employmentType],
    directApply: true,
    hiringOrganization: {
      '@type': 'Organization',
      name: job.companyName,
      sameAs: getCompanyPageUrl(settings, job.companySlug),
      logo: getLogoUrl(settings, job.companyId, job.logoId) ?? undefined,
    },
    jobLocation: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        addressLocality: job.city || undefined,
        addressRegion: job.region || undefined,
        postalCode: getJobPostcode(job) ?? undefined,
        addressCountry: job.country,
      },
    },
    jobLocationType: job.remote ? 'TELECOMMUTE' : undefined,
    applicantLocationRequirements: job.remote ? { '@type': 'Country', name: job.country } : undefined,
    baseSalary: createBaseSalary(job),
    incentiveCompensation: termTexts.extraPay ?? undefined,
    workHours: termTexts.schedule ?? undefined,
    jobBenefits: termTexts.benefits ?? undefined,
    totalJobOpenings: termTexts.openingCount ? terms.openingCount : undefined,
  };
  return JSON.stringify(jobPosting).replaceAll('<', '\\u003c');
}
