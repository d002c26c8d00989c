import { createExperienceQuestion, createTextQuestion, type JobTemplate } from './job-template';

export const OFFICE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Receptionist',
    keywords: 'front desk phone greeter scheduler',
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
    keywords: 'admin secretary clerk office data entry',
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
    keywords: 'accounting accounts payroll finance accountant billing',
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
      createExperienceQuestion('bookkeeping'),
      createTextQuestion('Which accounting software have you used?'),
    ],
  },
  {
    title: 'Customer Service Representative',
    keywords: 'csr support call center agent phone',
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
    keywords: 'operations administrator coordinator admin',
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
    questions: [createExperienceQuestion('office management'), createTextQuestion('When could you start?')],
  },
];
