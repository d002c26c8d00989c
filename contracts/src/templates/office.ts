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
      'reception, front office, front office assistant, front desk receptionist, front desk coordinator, medical front desk, dental front desk, office front desk, salon front desk, patient coordinator, patient care coordinator, patient service representative, scheduler, scheduling coordinator, treatment coordinator, appointment coordinator, scheduling assistant, recepcionista, patient service, medical secretary, switchboard operator, phone operator, telephone operator, pbx operator, front desk administrator, medical office assistant, veterinary front desk, spa front desk, front desk assistant, intake coordinator, referral coordinator, salon coordinator, patient representative, clinic front desk, answering service, director of first impressions, lobby ambassador, school front desk, front desk administrative, front desk admin, chiropractic front desk, dentistry front desk, dental front office, medical front office',
    keywords: 'phone scheduling switchboard pbx',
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
      'admin, administrative, secretary, office assistant, office clerk, office help, office support, general office, real estate assistant, operations assistant, sales administrator, office staff, clerical, office worker, office work, office associate, office specialist, virtual assistant, office position, office person, general clerk, staff assistant, parish administrator, church administrator, office intern, business assistant, team assistant, department assistant, administrative analyst, manager assistant, real estate services coordinator, real estate coordinator, clerk, business office, office personnel, branch assistant',
    keywords: 'office administration administrativa',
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
    title: 'Executive Assistant',
    aliases:
      'assistant to ceo, assistant to president, ea, executive administrative assistant, executive secretary, executive admin, executive coordinator, executive support, assistant to executive, assistant to owner, assistant to director',
    keywords: 'ceo',
    introduction:
      'You’ll protect our leader’s time and attention, and see that what is promised in a meeting gets done.',
    duties: [
      'Run a crowded calendar and settle its conflicts',
      'Sort the inbox and draft replies',
      'Book travel and prepare itineraries and expense reports',
      'Assemble briefings, agendas and board materials',
      'Track decisions and follow up with their owners',
    ],
    requirements: [
      'Experience supporting a senior leader',
      'Complete discretion',
      'Polished writing',
      'The foresight to solve a problem before it is raised',
    ],
    questions: [createRequiredExperienceQuestion('executive support'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Personal Assistant',
    introduction: 'You’ll take the details off one busy person’s plate, at work and outside it.',
    duties: [
      'Keep the calendar and give timely reminders',
      'Make calls, reservations and travel plans',
      'Run errands and handle returns and gifts',
      'Sort mail, bills and personal paperwork',
      'Research options and come back with a recommendation',
    ],
    requirements: [
      'Trustworthiness with private matters',
      'Flexibility when the day changes',
      'Resourcefulness with an unfamiliar task',
      'Reliable transportation',
    ],
    questions: [createExperienceQuestion('assistant'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Office Manager',
    aliases:
      'office administrator, office coordinator, practice manager, administrative manager, front office manager, office supervisor, administrative services manager, practice administrator, clinic administrator, clinic manager, business office manager, administrative director, studio manager, administrative supervisor, director of administration, studio administrator, business office director, office director',
    keywords: 'office administrative administration dental medical admin',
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
    title: 'Data Entry Clerk',
    aliases:
      'data entry, file clerk, records clerk, typist, word processor, data input, filer, filing clerk, scanner, scanning clerk, document imaging, document clerk, data clerk, data processor, transcriptionist, records technician, document specialist, records specialist, data associate, document processing, records coordinator, records management, medical records, document assistant, data coordinator, data specialist, data administrator, document control, imaging clerk, document formatting, word processing',
    keywords: 'filing scanning typing records',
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
    title: 'Mailroom Clerk',
    aliases: 'mail clerk, mailroom, mail center, office services, mail sorter',
    keywords: 'mail',
    introduction: 'You’ll see that every letter and parcel reaches the right desk, and that ours go out on time.',
    duties: [
      'Sort and deliver incoming mail',
      'Log packages and collect signatures',
      'Weigh, meter and ship outgoing items',
      'Copy, stuff and send bulk mailings',
      'Keep supply rooms and copiers stocked',
    ],
    requirements: [
      'Accuracy with names and addresses',
      'Care with confidential documents',
      'The ability to lift boxes and push a cart',
      'A helpful attitude',
      'Familiarity with postal and courier services',
    ],
    questions: [createExperienceQuestion('office'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Legal Assistant',
    aliases:
      'paralegal, legal secretary, law clerk, legal administrator, legal clerk, litigation assistant, litigation secretary, legal admin, legal administrative assistant, law firm assistant',
    keywords: 'law legal litigation',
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
    title: 'Attorney',
    aliases: 'lawyer, legal counsel',
    introduction:
      'You’ll carry your own matters from the first consultation to the result, with direct contact with clients.',
    duties: [
      'Advise clients on their options, risks and costs',
      'Research the law and draft pleadings and agreements',
      'Negotiate with the other side',
      'Appear at hearings and depositions',
      'Direct support staff and meet every deadline',
    ],
    requirements: [
      'Active admission to the state bar',
      'Clear, persuasive writing',
      'Practical judgment',
      'Prompt replies to clients',
    ],
    questions: [
      createYesNoQuestion('Are you admitted to the state bar?'),
      createTextQuestion('Which areas of law have you practiced?'),
    ],
  },
  {
    title: 'Contracts Administrator',
    aliases:
      'contract specialist, contract coordinator, contracts admin, contract manager, compliance coordinator, compliance administrator, compliance specialist, compliance assistant, permit coordinator, licensing coordinator, compliance associate, compliance analyst, compliance officer, compliance manager, compliance consultant',
    keywords: 'compliance',
    introduction:
      'You’ll know what we have signed and what the rules require, and make sure that no obligation is missed.',
    duties: [
      'Prepare agreements and applications from our standard forms',
      'Check terms and flag anything unusual',
      'Collect signatures, certificates and permits',
      'Track renewals and reporting dates',
      'Keep files that would satisfy an auditor',
    ],
    requirements: [
      'Experience with contracts or regulatory paperwork',
      'Close reading',
      'Polite persistence',
      'An orderly tracking system',
    ],
    questions: [
      createRequiredExperienceQuestion('contract or compliance'),
      createTextQuestion('When could you start?'),
    ],
  },
  {
    title: 'Title Clerk',
    aliases:
      'dmv clerk, registration clerk, dmv title, tag and title, automotive contracts clerk, dealership clerk, vehicle registration',
    keywords: 'dmv',
    introduction:
      'You’ll get the paperwork for every vehicle we sell through the motor vehicle office without a rejection.',
    duties: [
      'Check deal files for signatures and odometer statements',
      'Calculate taxes and registration fees',
      'Submit transfers and registrations on time',
      'Chase lien releases and missing titles',
      'Tell customers when their plates arrive',
    ],
    requirements: [
      'Knowledge of state vehicle paperwork',
      'Exactness with identification numbers',
      'Persistence with lenders and agencies',
      'Good control of deadlines',
    ],
    questions: [createRequiredExperienceQuestion('vehicle paperwork'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Interpreter',
    aliases: 'translator',
    keywords: 'translation interpreting',
    introduction: 'You’ll let people who share no language understand each other fully.',
    duties: [
      'Interpret in person, by phone and by video',
      'Convey meaning and tone without adding or omitting',
      'Translate forms and short documents',
      'Prepare the terms for each assignment',
      'Point out a cultural misunderstanding when it arises',
    ],
    requirements: [
      'Fluency in English and another language',
      'Impartiality and confidentiality',
      'A strong short-term memory',
      'Any certification that the setting requires',
    ],
    questions: [createTextQuestion('Which languages do you work in?'), createExperienceQuestion('interpreting')],
  },
  {
    title: 'Survey Interviewer',
    aliases:
      'interviewer, market research, survey taker, phone surveyor, bilingual surveyor, research interviewer, surveyor',
    keywords: 'survey',
    introduction: 'You’ll ask people what they think and record it faithfully, with nothing to sell.',
    duties: [
      'Invite people to take part by phone or in person',
      'Screen them against the study’s criteria',
      'Read each question exactly as written',
      'Probe neutrally and enter answers word for word',
      'Track completed interviews against the quota',
    ],
    requirements: [
      'A clear, pleasant voice',
      'Resilience after a refusal',
      'Accurate typing',
      'Respect for confidentiality',
      'The discipline to keep your own opinions out of it',
    ],
    questions: [createExperienceQuestion('interviewing'), createTextQuestion('Which languages do you speak?')],
  },
  {
    title: 'Research Assistant',
    aliases: 'research associate, research coordinator, researcher, research analyst',
    keywords: 'research',
    introduction: 'You’ll gather and check the evidence that our conclusions rest on.',
    duties: [
      'Search sources and summarize what they show',
      'Recruit and schedule study participants',
      'Collect data to the protocol',
      'Clean spreadsheets and prepare tables',
      'Help draft reports and check their citations',
    ],
    requirements: [
      'Coursework or experience in research methods',
      'Careful record keeping',
      'Concise writing',
      'Skepticism about a surprising number',
      'Ease with spreadsheets and reference databases',
    ],
    questions: [createExperienceQuestion('research'), createTextQuestion('Which research tools have you used?')],
  },
];
