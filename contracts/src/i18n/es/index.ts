// Neutral Latin American Spanish, which addresses the reader as "tú" and assumes no gender.

export { applicationPage } from './application-page';
export { applyForm } from './apply-form';
export { booking } from './booking';
export { flyer } from './flyer';
export { formErrors } from './form-errors';
export { interviews } from './interviews';
export { jobFacts } from './job-facts';
export { jobPage } from './job-page';
export { jobReport } from './job-report';
export { listing } from './listing';
export { mail } from './mail';
export { replies } from './replies';
export { site } from './site';
