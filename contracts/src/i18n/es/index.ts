// Neutral Latin American Spanish, which addresses the reader as "tú" and assumes no gender.

export { mail } from './mail';
