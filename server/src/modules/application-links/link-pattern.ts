/** A link scanner percent-encodes the slash, and a mail client can wrap the token over quoted lines. */
const LINK_PATTERN = /(applications(?:\/|%(?:25)?2F))(?:(?:\r?\n[> ]{0,20})?[\w-]){43}(?![\w-])/gi;
/** Proofpoint writes a slash as `_`, and each `_` or `-` of the token as three characters. */
const PROOFPOINT_LINK_PATTERN = /(_applications_)[\w-]{43,129}/g;

/** Each matches a candidate's link, with the text before its token in the first group. */
export const APPLICATION_LINK_PATTERNS = [LINK_PATTERN, PROOFPOINT_LINK_PATTERN];
