import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const OFFICE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Receptionist',
    aliases:
      'reception, front office, front office assistant, front desk receptionist, front desk coordinator, medical front desk, dental front desk, office front desk, salon front desk, patient coordinator, patient care coordinator, patient service representative, scheduler, scheduling coordinator, treatment coordinator, appointment coordinator, scheduling assistant',
    keywords: 'front office desk phone medical dental salon',
    introduction:
      'You’ll be the first voice and face of our business, and the person who keeps the day’s appointments on track.',
    duties: [
      'Welcome visitors and let the right person know that they’ve arrived',
      'Answer calls and email, and take messages that people can act on',
      'Book, confirm and reschedule appointments',
      'Take payments and keep customer records up to date',
      'Handle mail and deliveries and keep the front area presentable',
    ],
    requirements: [
      'A clear, friendly manner in person and on the phone',
      'Composure when the phone rings and someone is waiting',
      'Comfort with calendars, email and booking software',
      'Discretion with the personal details that cross your desk',
    ],
    questions: [createExperienceQuestion('front desk'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Administrative Assistant',
    aliases:
      'admin, administrative, secretary, executive assistant, personal assistant, office assistant, office clerk, office help, office support, general office, real estate assistant, operations assistant, sales administrator, ea, assistant to the, assistant to ceo, office staff, executive asst, office asst',
    keywords: 'clerk office executive personal virtual',
    introduction:
      'You’ll take care of the details that keep a small business running, so that nothing is late, lost or forgotten.',
    duties: [
      'Manage calendars and arrange meetings',
      'Draft and proofread letters, quotes and email',
      'Enter data accurately and keep paper and digital files in order',
      'Order supplies and follow up with vendors',
      'Track open tasks and remind people before deadlines arrive',
    ],
    requirements: [
      'Confidence with documents, spreadsheets and email',
      'Clear writing and an eye for errors',
      'The ability to decide what comes first when several people need you',
      'Good judgment with confidential information, and a habit of following through',
    ],
    questions: [createExperienceQuestion('office'), createTextQuestion('Which office software do you know well?')],
  },
  {
    title: 'Bookkeeper',
    aliases:
      'bookkeeping, accounts payable, accounts receivable, payroll, billing, accounting clerk, accounting assistant, accounting associate, accounting specialist, finance assistant',
    keywords: 'accounts payable receivable finance ar ap collections',
    introduction: 'You’ll keep our books accurate and current, so that we always know where the business stands.',
    duties: [
      'Record and categorize income and expenses',
      'Reconcile bank and card accounts',
      'Send invoices, follow up on late payments and schedule bills',
      'Prepare payroll and sales tax figures on time',
      'Close each month, explain the reports to the owner and get records ready for the accountant',
    ],
    requirements: [
      'Bookkeeping experience, ideally in a small business',
      'Fluency with accounting software and spreadsheets',
      'The persistence to find out why two numbers don’t match',
      'Complete discretion with financial and employee information',
    ],
    questions: [
      createRequiredExperienceQuestion('bookkeeping'),
      createTextQuestion('Which accounting software have you used?'),
    ],
  },
  {
    title: 'Customer Service Representative',
    aliases:
      'customer service, customer support, customer care, customer success, client service, member service, call center, csr, reservationist, reservations agent, service agent, service representative, service associate, service specialist, support representative, support specialist, support associate, support agent, telephone operator',
    keywords: 'support call center agent phone client',
    introduction:
      'When customers have a question or a problem, you’ll be the person who listens, sorts it out and follows up.',
    duties: [
      'Answer customers by phone, email and chat',
      'Place and change orders and give accurate updates',
      'Resolve complaints, returns and billing questions',
      'Keep notes so that nobody has to tell their story twice',
      'Spot problems that keep coming up and suggest how we can prevent them',
    ],
    requirements: [
      'Patience and empathy, especially with someone who is upset',
      'Clear, friendly speaking and writing',
      'The ability to look things up and type while you talk',
      'A sense of ownership that lasts until the customer has an answer',
    ],
    questions: [
      createExperienceQuestion('customer service'),
      createTextQuestion('Which languages can you help customers in?'),
    ],
  },
  {
    title: 'Office Manager',
    aliases: 'office administrator, office coordinator, practice manager, administrative manager, front office manager',
    keywords: 'administrator coordinator practice',
    introduction:
      'You’ll run the business side of our workplace, and leave the rest of the team free to concentrate on customers.',
    duties: [
      'Oversee scheduling, records and everyday office routines',
      'Manage vendors, supplies, equipment and renewals',
      'Coordinate invoices, expenses and timesheets',
      'Get new employees set up and keep personnel files in order',
      'Find the slow or confusing processes and make them simpler',
    ],
    requirements: [
      'Experience running an office or leading administrative work',
      'Comfort with budgets, spreadsheets and new software',
      'The confidence to make decisions without waiting to be asked',
      'An approachable manner and care with confidential matters',
    ],
    questions: [createRequiredExperienceQuestion('office management'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Front Desk Agent',
    aliases: 'front desk, guest service, concierge, night auditor, night audit, innkeeper',
    keywords: 'hotel guest member services night auditor',
    introduction:
      'You’ll welcome our guests, sort out whatever they need and make arriving and leaving the easiest parts of their visit.',
    duties: [
      'Check guests in and out and settle their accounts',
      'Make and change bookings',
      'Give directions and local recommendations',
      'Pass requests to the right coworker and see that they’re done',
      'Balance the desk and brief the next shift',
    ],
    requirements: [
      'A welcoming manner with tired or hurried people',
      'Quickness in learning a booking system',
      'The initiative to solve a problem on your own',
      'Care with keys, cards and guest information',
    ],
    questions: [
      createExperienceQuestion('front desk or hospitality'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Accountant',
    aliases:
      'controller, accounting manager, accounting supervisor, tax preparer, tax manager, tax senior, tax professional, staff auditor, enrolled agent',
    keywords: 'cpa tax preparer accounting',
    introduction:
      'You’ll make sure that the numbers are right, and explain what they mean to the people who have to act on them.',
    duties: [
      'Close the books each month and post adjusting entries',
      'Prepare financial statements and explain variances',
      'Prepare tax filings and meet their deadlines',
      'Build budgets and cash forecasts',
      'Keep workpapers that someone else could follow',
    ],
    requirements: [
      'An accounting qualification or equivalent experience',
      'Strong spreadsheet skills',
      'Up-to-date knowledge of the tax rules for small businesses',
      'The independence to question a figure',
    ],
    questions: [
      createExperienceQuestion('accounting'),
      createTextQuestion('Which accounting credentials do you hold, if any?'),
    ],
  },
  {
    title: 'Data Entry Clerk',
    aliases: 'data entry, file clerk, records clerk, typist, word processor',
    keywords: 'records filing clerical',
    introduction: 'You’ll turn stacks of forms and files into records that the rest of us can rely on.',
    duties: [
      'Key in information from paper and digital sources',
      'Compare entries with the originals',
      'Chase missing or unreadable details',
      'Merge duplicates and correct old records',
      'Scan, name and file documents consistently',
    ],
    requirements: [
      'Fast typing with very few errors',
      'Familiarity with spreadsheets',
      'Focus that lasts through a long batch',
      'Discretion with personal information',
    ],
    questions: [createExperienceQuestion('data entry'), createTextQuestion('How many words a minute do you type?')],
  },
  {
    title: 'Legal Assistant',
    aliases: 'paralegal, legal secretary',
    keywords: 'law',
    introduction:
      'You’ll keep our cases organized and our deadlines met, and be a steady point of contact for clients.',
    duties: [
      'Draft and format letters, pleadings and forms for attorney review',
      'File documents with courts and agencies',
      'Calendar hearings and filing deadlines',
      'Gather records and organize exhibits',
      'Handle client intake and conflict checks',
    ],
    requirements: [
      'Meticulous proofreading',
      'Familiarity with court rules and electronic filing',
      'Absolute discretion about client matters',
      'Composure as a deadline approaches',
    ],
    questions: [createExperienceQuestion('law office'), createTextQuestion('Which practice areas have you worked in?')],
  },
  {
    title: 'IT Support Technician',
    aliases: 'help desk, technical support, tech support, desktop support',
    keywords: 'helpdesk computer desktop network system technical',
    introduction:
      'You’ll get people working again when their technology stops, without making them feel foolish for asking.',
    duties: [
      'Troubleshoot computers, printers, phones and wireless networks',
      'Set up devices and accounts for new users',
      'Apply updates and test that backups restore',
      'Track each request until it’s resolved',
      'Write short guides for the problems that recur',
    ],
    requirements: [
      'A working knowledge of common operating systems and networking',
      'A step-by-step approach to diagnosis',
      'Good security habits',
      'Patience with people of every skill level',
    ],
    questions: [createExperienceQuestion('IT support'), createTextQuestion('Which systems have you supported?')],
  },
  {
    title: 'Security Guard',
    aliases: 'security officer, bouncer',
    keywords: 'officer patrol doorman loss prevention',
    introduction: 'You’ll keep our people and property safe, mostly by being present, observant and easy to talk to.',
    duties: [
      'Patrol the premises and check doors and gates',
      'Control entry and sign in visitors',
      'Watch cameras and respond to alarms',
      'Defuse conflicts and call emergency services when needed',
      'Write factual incident reports',
    ],
    requirements: [
      'A guard license, where one is required',
      'Alertness through quiet stretches',
      'The self-control to settle things with words',
      'Equal courtesy toward everyone who comes in',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current security guard license?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Bell Attendant',
    aliases: 'bellman, bellperson, bellhop',
    keywords: 'luggage bell',
    introduction:
      'You’ll be the first to greet our guests and the last to wave them off, and you’ll make sure that their bags are never their problem.',
    duties: [
      'Open doors and unload luggage at the entrance',
      'Show guests to their rooms and point out the amenities',
      'Tag and store bags for early and late travelers',
      'Call taxis and keep the driveway moving',
      'Deliver parcels and requests to rooms',
    ],
    requirements: [
      'A gracious, attentive manner',
      'Strength to lift heavy suitcases all shift',
      'Good knowledge of the neighborhood',
      'Care with other people’s belongings',
    ],
    questions: [createTextQuestion('Which days and times can you work?'), createTextQuestion('When could you start?')],
  },
];
