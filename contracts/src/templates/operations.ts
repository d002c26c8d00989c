import { createRequiredExperienceQuestion, createTextQuestion, type JobTemplate } from './job-template';

export const OPERATIONS_TEMPLATES: JobTemplate[] = [
  {
    title: 'Customer Service Manager',
    aliases:
      'customer service supervisor, customer support manager, customer care manager, client service manager, call center manager, call center supervisor, customer service director',
    keywords: 'escalation',
    introduction:
      'You’ll lead the people who answer our customers, and fix the causes of the problems that they hear about most often.',
    duties: [
      'Schedule, train and coach the support team',
      'Take over complaints that need a decision',
      'Review calls and messages for accuracy and tone',
      'Track response times and customer ratings',
      'Keep our refund rules and standard answers up to date',
    ],
    requirements: [
      'Experience leading a support or service team',
      'Composure with an angry customer',
      'Fair, specific feedback for coworkers',
      'Familiarity with ticketing or phone systems',
    ],
    questions: [createRequiredExperienceQuestion('team leadership'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Operations Coordinator',
    aliases: 'operations specialist, logistics coordinator, order processor, order entry, operations associate',
    keywords: 'logistics import export ecommerce',
    introduction:
      'You’ll keep orders, supplies and paperwork moving between our customers, our vendors and our own team, and notice first when something stalls.',
    duties: [
      'Enter orders and follow each one through to delivery',
      'Book carriers and prepare shipping documents',
      'Keep contracts, licenses and vendor records current',
      'Sort out delays, shortages and billing mismatches',
      'Write down our routines and suggest better ones',
    ],
    requirements: [
      'Experience coordinating orders or schedules',
      'Confidence with spreadsheets and order systems',
      'A cool head when plans change',
      'Brief, clear messages',
    ],
    questions: [createRequiredExperienceQuestion('operations'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Quality Inspector',
    aliases: 'quality control',
    keywords: 'inspection',
    introduction:
      'You’ll check our work before the customer does, and catch a fault while it is still one part and not a whole batch.',
    duties: [
      'Inspect incoming materials and finished goods against specifications',
      'Measure samples with gauges, calipers and scales',
      'Tag and hold anything that fails',
      'Record results so that each lot can be traced',
      'Work with the floor to find why a defect recurs',
    ],
    requirements: [
      'A sharp eye for small differences',
      'The ability to read drawings and specifications',
      'Firmness when a deadline argues for letting it pass',
      'Neat, complete records',
    ],
    questions: [createRequiredExperienceQuestion('inspection'), createTextQuestion('When could you start?')],
  },
];
