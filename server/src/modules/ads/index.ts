// What a public ad consists of, for the boards, the public pages and the search.

export { renderDescriptionHtml, renderTermsHtml } from './description-html';
export { COMPANY_ADDRESS_COLUMNS, getJobPostcode } from './job-postcode';
export { JOB_TERM_COLUMNS, parseJobTerms, parsePublicQuestions, type JobTermsRow } from './job-terms';
export { getCompanyPageUrl, getJobPageUrl, getLogoUrl, getShortUrl } from './public-urls';
