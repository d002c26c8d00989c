// Neutral Latin American Spanish, which addresses the reader as "tú" and assumes no gender.

export { applyForm } from './apply-form';
export { flyer } from './flyer';
export { formErrors } from './form-errors';
export { interviews } from './interviews';
export { jobFacts } from './job-facts';
export { jobPage } from './job-page';
export { listing } from './listing';
export { mail } from './mail';
export { site } from './site';
