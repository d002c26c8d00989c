// What a public ad consists of, for the boards, the public pages and the search.

export { renderDescriptionHtml } from './description-html';
export { COMPANY_ADDRESS_COLUMNS, getJobPostcode } from './job-postcode';
export { getCompanyPageUrl, getJobPageUrl, getLogoUrl, getShortUrl } from './public-urls';
