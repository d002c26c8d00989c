import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CUSTOMER_SERVICE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Customer Service Representative',
    aliases:
      'customer service, customer support, customer care, customer success, client service, member service, call center, csr, service agent, service representative, service associate, service specialist, support representative, support specialist, support associate, support agent, customer experience, customer relations, client support, client success, client relations, client care, customer advocate, member support, customer representative, phone representative, customer happiness, product support, client coordinator, inbound representative, phone agent, customer support analyst, customer service analyst, contact center, customer care coordinator, call center agent',
    keywords: 'customer client inbound',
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
    title: 'Customer Service Manager',
    aliases:
      'customer service supervisor, customer support manager, customer care manager, client service manager, call center manager, call center supervisor, customer service director, customer success manager, client success manager, customer experience manager, head of customer, support manager, customer relations manager, client relations manager',
    keywords: 'customer client callcenter',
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
    title: 'Sales Representative',
    aliases:
      'inside sales, outside sales, account executive, business development, sales professional, sales trainee, sales agent, sales consultant, sales executive, sales development, sales closer, route sales, sales specialist, account development, field sales, wine sales, phone sales, energy consultant, direct sales, sales advisor, sales intern',
    keywords: 'sale selling sell closer',
    introduction:
      'You’ll find the people who need what we offer, earn their business and look after them once they’ve said yes.',
    duties: [
      'Research prospects and make the first call',
      'Follow up on every inquiry promptly',
      'Ask questions, then present what fits',
      'Prepare quotes and close agreements',
      'Keep the pipeline current and check in with existing accounts',
    ],
    requirements: [
      'More listening than talking',
      'Persistence that stays polite',
      'Clear writing in emails and proposals',
      'The integrity to promise only what we can deliver',
    ],
    questions: [createExperienceQuestion('sales'), createTextQuestion('What have you sold, and to whom?')],
  },
  {
    title: 'Account Manager',
    aliases:
      'account representative, account coordinator, relationship manager, client manager, account director, account specialist, customer account manager',
    introduction: 'You’ll be our clients’ main contact, and the reason that they renew.',
    duties: [
      'Learn each client’s business and check in regularly',
      'Get new accounts set up and running',
      'Coordinate orders and fixes with our own team',
      'Prepare renewals and suggest services that fit',
      'Keep account notes and forecasts current',
    ],
    requirements: [
      'Experience looking after business clients',
      'Follow-through on every promise',
      'Tact in delivering bad news',
      'Comfort discussing prices',
    ],
    questions: [createRequiredExperienceQuestion('account management'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Sales Manager',
    aliases:
      'sales director, sales supervisor, head of sales, business development manager, business development director',
    keywords: 'sale',
    introduction: 'You’ll build a sales team that reaches its goals and keeps its word to customers.',
    duties: [
      'Set targets and territories',
      'Recruit representatives and coach them on real calls',
      'Review the pipeline and forecast revenue',
      'Approve pricing and help close large deals',
      'Improve how leads are found and followed up',
    ],
    requirements: [
      'A strong record in selling',
      'Experience leading salespeople',
      'Honest forecasting',
      'Fluency with a customer database',
      'Willingness to carry some accounts yourself',
    ],
    questions: [
      createRequiredExperienceQuestion('sales leadership'),
      createTextQuestion('How large a team have you led?'),
    ],
  },
  {
    title: 'Sales Coordinator',
    aliases: 'sales assistant, sales support, sales operations, sales order, sales admin, inside sales support',
    introduction: 'You’ll handle the paperwork behind each sale so that our representatives can stay with customers.',
    duties: [
      'Prepare quotes, proposals and samples',
      'Enter orders and confirm prices and ship dates',
      'Route new leads and book meetings',
      'Keep the customer database clean',
      'Compile the weekly sales report',
    ],
    requirements: [
      'Experience in an office or sales team',
      'Accuracy with prices',
      'Good spreadsheet skills',
      'A prompt, friendly way with customers',
      'The ability to support several people at once',
    ],
    questions: [createExperienceQuestion('sales support'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Appointment Setter',
    aliases: 'telemarketer, telemarketing, cold caller, lead generator, telesales, outbound caller, lead generation',
    keywords: 'outbound',
    introduction: 'You’ll start the conversations that fill our sales calendar.',
    duties: [
      'Call new inquiries and prospect lists',
      'Explain what we offer in a few sentences',
      'Ask questions to see whether there is a fit',
      'Book and confirm visits for our representatives',
      'Log each call and honor requests not to be contacted',
    ],
    requirements: [
      'A confident, natural phone voice',
      'Resilience after a run of refusals',
      'Good listening',
      'Steady daily effort',
      'Comfort following a call guide without sounding scripted',
    ],
    questions: [createExperienceQuestion('phone sales'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Canvasser',
    aliases:
      'door to door, activist, field organizer, campaign staff, petitioner, signature gatherer, campaign job, community organizer, street fundraiser, organizer',
    keywords: 'campaign canvass canvassing grassroots activism petition organizing',
    introduction: 'You’ll talk with people at their doors and on the street, and give them a reason to say yes.',
    duties: [
      'Work an assigned neighborhood with your team',
      'Make a short, truthful case in your own words',
      'Answer doubts with respect',
      'Collect sign-ups, signatures or contributions',
      'Record each conversation and review the day’s results',
    ],
    requirements: [
      'Ease in starting a conversation with a stranger',
      'Good humor about hearing no',
      'Stamina for walking in all weather',
      'Belief in what you represent',
    ],
    questions: [createExperienceQuestion('outreach or sales'), createTextQuestion('What draws you to this work?')],
  },
  {
    title: 'Insurance Agent',
    aliases:
      'insurance producer, insurance sales, insurance broker, insurance csr, insurance representative, personal lines, commercial lines, insurance account manager, insurance customer service, insurance specialist, insurance account representative, insurance account',
    keywords: 'insurance',
    introduction:
      'You’ll help our clients understand what they’re covered for, and be on their side when they need to use it.',
    duties: [
      'Ask about a client’s risks and prepare quotes',
      'Explain limits, deductibles and exclusions plainly',
      'Process new policies, changes and renewals',
      'Take first reports of claims and follow their progress',
      'Document every coverage conversation',
    ],
    requirements: [
      'The license required for the lines you’ll handle',
      'Attention to the fine print',
      'Comfort asking for business and referrals',
      'Steadiness with someone who has just had a loss',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current insurance license?'),
      createTextQuestion('Which lines have you worked with?'),
    ],
  },
  {
    title: 'Claims Representative',
    aliases:
      'claims adjuster, claims processor, claims administrator, claims specialist, adjuster, claims examiner, claims assistant, claims clerk, claims analyst',
    keywords: 'claims',
    introduction: 'You’ll guide people through a loss and settle their claim fairly and without delay.',
    duties: [
      'Take statements and gather photos, bills and reports',
      'Check what the policy covers',
      'Review estimates and value the loss',
      'Explain each decision and issue payments',
      'Document the file and flag signs of fraud',
    ],
    requirements: [
      'Careful reading of policy language',
      'Empathy with someone having a bad day',
      'Firm, fair negotiation',
      'Any license that your state requires',
    ],
    questions: [createExperienceQuestion('claims'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Underwriter',
    aliases: 'underwriting assistant, underwriting analyst',
    keywords: 'underwriting',
    introduction:
      'You’ll decide which applications we take on and on what terms, and be able to explain each decision.',
    duties: [
      'Review applications and their supporting records',
      'Measure the risk against our guidelines',
      'Ask for what is missing or doesn’t add up',
      'Approve, decline or set conditions and pricing',
      'Document your reasoning and discuss it with the originator',
    ],
    requirements: [
      'Experience assessing credit or coverage risk',
      'Skill in reading financial records',
      'Consistent, impartial judgment',
      'Prompt turnaround',
    ],
    questions: [
      createRequiredExperienceQuestion('underwriting'),
      createTextQuestion('Which kinds of risk have you assessed?'),
    ],
  },
];
