function defineScreen(routeFile, getPath, expectedText, sessionName = 'owner') {
  return { routeFile, getPath: typeof getPath === 'string' ? () => getPath : getPath, expectedText, sessionName };
}

function defineJobScreen(name, jobState, expectedText) {
  const suffix = name === 'index' ? '' : `/${name}`;
  return defineScreen(
    `(company)/jobs/[jobId]/${name}`,
    ({ jobIds }) => `/jobs/${jobIds[jobState]}${suffix}`,
    expectedText,
  );
}

/** Every route of the app, with text that appears once its data has loaded. `getPath` takes createScreenData()'s result. */
export const SCREENS = [
  defineScreen('(auth)/welcome', '/welcome', /Hire sooner/, null),
  defineScreen('(auth)/sign-in', '/sign-in', /Welcome back/, null),
  defineScreen('(auth)/sign-up', '/sign-up', /Create your account/, null),
  defineScreen('(auth)/reset-password', '/reset-password', /Reset your password/, null),
  defineScreen('(auth)/new-password', '/new-password?email=sam@example.com', /Check your email/, null),
  defineScreen('+not-found', '/unknown/path', /can’t find that page/, null),
  defineScreen('bank-return', '/bank-return', /back from your bank/, null),
  defineScreen('create-company', '/create-company', /Company name/, 'newUser'),
  defineScreen('invite/index', '/invite', /Invite code/, 'newUser'),
  defineScreen('invite/[inviteId]', ({ inviteId }) => `/invite/${inviteId}`, /Larkspur Coffee/, null),
  defineScreen('change-email', '/change-email', /New email/, 'newUser'),
  defineScreen('verify-email', '/verify-email', /Enter the code/, 'newUser'),
  defineScreen('delete-account', '/delete-account', /password/i, 'newUser'),
  defineScreen('(company)/(tabs)/index', '/', /22 of 30 days left/),
  defineScreen('(company)/(tabs)/index', '/?tab=drafts', /Cashier/),
  defineScreen('(company)/(tabs)/index', '/?tab=closed', /Dishwasher/),
  defineScreen('(company)/(tabs)/inbox', '/inbox', /Every day except Tuesday/),
  defineScreen('(company)/(tabs)/team', '/team', /Jonas Weber/),
  defineScreen('(company)/(tabs)/settings', '/settings', /Get help with my listing/),
  defineScreen('(company)/post', '/post', /Your past jobs/),
  defineJobScreen('edit', 'draft', /Ad check/),
  defineJobScreen('edit', 'live', /Save changes/),
  defineJobScreen('boards', 'draft', /Apron & Ladle/),
  defineJobScreen('checkout', 'draft', /Confirm and pay \$49/),
  defineJobScreen('published', 'live', /Your job is live/),
  defineJobScreen('index', 'live', /Paid \$64/),
  defineJobScreen('index', 'pendingPayment', /Confirming payment/),
  defineJobScreen('index', 'expired', /Removed from 126 boards/),
  defineJobScreen('distribution', 'live', /Standard boards/),
  defineJobScreen('distribution', 'underperforming', /posting guidelines/),
  defineJobScreen('results', 'live', /Applicants per day/),
  defineJobScreen('applicants', 'live', /\dd ago/),
  defineJobScreen('add-applicant', 'live', /Phone/),
  defineScreen(
    '(company)/applicants/[applicantId]/index',
    ({ applicant }) => `/applicants/${applicant.id}`,
    /Team average/,
  ),
  defineScreen(
    '(company)/applicants/[applicantId]/conversation',
    ({ applicant }) => `/applicants/${applicant.id}/conversation`,
    /Thursday at 3 works well/,
  ),
  defineScreen('(company)/billing/index', '/billing', /\$64\.00/),
  defineScreen('(company)/billing/card', '/billing/card', /Card number/),
  defineScreen(
    '(company)/billing/receipts/[receiptId]',
    ({ receiptId }) => `/billing/receipts/${receiptId}`,
    /Total paid/,
  ),
  defineScreen(
    '(company)/applicants/[applicantId]/edit',
    ({ applicant }) => `/applicants/${applicant.id}/edit`,
    /Phone/,
  ),
  defineScreen('(company)/saved-replies/index', '/saved-replies', /Directions/),
  defineScreen('(company)/saved-replies/[replyId]', '/saved-replies/new', /Save reply/),
  defineScreen('(company)/account/profile', '/account/profile', /Phone/),
  defineScreen('(company)/account/password', '/account/password', /New password/),
  defineScreen('(company)/company/details', '/company/details', /Company name/),
  defineScreen('(company)/company/transfer', '/company/transfer', /Jonas Weber/),
  defineScreen('(company)/company/close', '/company/close', /Export/),
  defineScreen('(company)/support', ({ jobIds }) => `/support?jobId=${jobIds.live}`, /Barista/),
];
