import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  type JobTemplate,
} from './job-template';

export const BUSINESS_TEMPLATES: JobTemplate[] = [
  {
    title: 'General Manager',
    aliases:
      'branch manager, business manager, club manager, gm, district manager, regional manager, area manager, center manager, location manager, managing director',
    keywords: 'gym club cinema carwash casino fitness',
    introduction:
      'You’ll run the business day to day, with responsibility for its people, its customers and its results.',
    duties: [
      'Agree on goals with the owner and turn them into a plan',
      'Hire, guide and review team leads',
      'Manage the budget and explain each month’s results',
      'Negotiate with suppliers and look after key customers',
      'Fix the processes that waste time or cause mistakes',
    ],
    requirements: [
      'Experience running a location or a department',
      'Confidence with a profit and loss statement',
      'Willingness to make a hard call and own it',
      'Curiosity about every job in the building',
    ],
    questions: [
      createRequiredExperienceQuestion('management'),
      createTextQuestion('What is the largest operation you have run?'),
    ],
  },
  {
    title: 'Operations Manager',
    aliases: 'operations director, operations supervisor, coo, head of operations, chief operating officer',
    keywords: 'operations',
    introduction: 'You’ll make the daily work of the business run smoothly, and keep finding ways to make it simpler.',
    duties: [
      'Match staffing and equipment to the work coming in',
      'Supervise the leads who deliver it',
      'Measure cost, quality and turnaround',
      'Write procedures and see that they are used',
      'Manage vendors, safety and compliance',
    ],
    requirements: [
      'Experience managing day-to-day operations',
      'Comfort with budgets and metrics',
      'A habit of going to see the problem',
      'Direct, respectful feedback',
    ],
    questions: [
      createRequiredExperienceQuestion('operations management'),
      createTextQuestion('How large a team have you led?'),
    ],
  },
  {
    title: 'Service Manager',
    aliases:
      'automotive service manager, service director, shop service manager, field service manager, repair shop manager, body shop manager, auto body shop manager',
    keywords: 'automotive auto repair hvac plumbing',
    introduction: 'You’ll lead our technicians and advisors, and stand behind every repair that leaves here.',
    duties: [
      'Balance the day’s jobs against each technician’s skills',
      'Review estimates and finished repair orders',
      'Resolve comebacks and warranty claims',
      'Track productivity and parts margins',
      'Arrange training and keep the shop safe',
    ],
    requirements: [
      'Experience in a repair business',
      'Enough technical depth to question a diagnosis',
      'A record of leading a team',
      'Fairness with an upset customer',
    ],
    questions: [createRequiredExperienceQuestion('service management'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Operations Coordinator',
    aliases:
      'operations specialist, logistics coordinator, order processor, order entry, operations associate, operations administrator, order management, order processing, logistics associate, logistics specialist, order coordinator, export agent, import agent, freight forwarder, production coordinator, operations analyst, order administrator, logistics assistant, order specialist, customs broker, order desk, operations support, operations intern',
    keywords: 'logistics import export operations ecommerce customs supplychain',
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
    title: 'Project Coordinator',
    aliases:
      'project assistant, project administrator, construction administrator, project admin, project manager assistant, assistant project manager, project engineer, construction coordinator, construction scheduler',
    keywords: 'project',
    introduction:
      'You’ll keep track of who owes what by when, so that our projects finish on time and clients are never left guessing.',
    duties: [
      'Build schedules and update them as things change',
      'Collect quotes, permits and approvals',
      'Run short check-ins and follow up on actions',
      'Track spending and changes in scope',
      'Send clients regular progress updates',
    ],
    requirements: [
      'A system for tracking many loose ends',
      'Friendly persistence',
      'Concise, clear writing',
      'The nerve to raise a delay early, along with a way to recover',
    ],
    questions: [
      createExperienceQuestion('project coordination'),
      createTextQuestion('What kinds of projects have you coordinated?'),
    ],
  },
  {
    title: 'Project Manager',
    aliases: 'project director, project lead, construction project manager',
    keywords: 'project',
    introduction: 'You’ll answer for each project from the signed agreement to the final invoice.',
    duties: [
      'Define the scope, schedule and budget with the client',
      'Assign the work and contract for outside help',
      'Spot risks early and decide how to meet them',
      'Price and negotiate changes',
      'Report progress and close out with lessons learned',
    ],
    requirements: [
      'A record of delivering projects on time',
      'Firm control of costs',
      'Skill in leading people who don’t report to you',
      'Candor when a date is at risk',
    ],
    questions: [
      createRequiredExperienceQuestion('project management'),
      createTextQuestion('What is the largest project you have led?'),
    ],
  },
  {
    title: 'Purchasing Coordinator',
    aliases: 'buyer, purchasing agent, purchasing assistant, purchasing manager, purchaser, purchasing analyst',
    keywords: 'purchasing procurement sourcing',
    introduction:
      'You’ll make sure that we have the materials and products that we need, at a fair price and before anyone runs out of them.',
    duties: [
      'Request quotes and compare suppliers',
      'Raise purchase orders and confirm delivery dates',
      'Set reorder points from stock levels and demand',
      'Chase late, short or damaged shipments',
      'Approve supplier invoices against what was delivered',
    ],
    requirements: [
      'Experience ordering for a business',
      'Confidence in negotiating prices and terms',
      'Accurate work in spreadsheets and inventory systems',
      'A habit of following up until it arrives',
    ],
    questions: [createRequiredExperienceQuestion('purchasing'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Human Resources Coordinator',
    aliases:
      'human resources, hr, hr generalist, benefits administrator, benefits assistant, benefits specialist, benefits coordinator, personnel assistant, people operations, hr assistant, hr admin, human resources assistant, people operations associate, human resources administrative assistant',
    introduction:
      'You’ll help us find good people, get them off to a good start and be someone they can bring a question to.',
    duties: [
      'Post openings, screen applicants and arrange interviews',
      'Guide new hires through their paperwork and first week',
      'Keep personnel files and time records in order',
      'Answer questions about our policies',
      'Track reviews, training and license renewals',
    ],
    requirements: [
      'A working knowledge of employment rules',
      'The ability to keep a confidence',
      'Evenhandedness when people disagree',
      'Prompt follow-up with every candidate',
    ],
    questions: [createExperienceQuestion('recruiting or human resources'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Human Resources Manager',
    aliases:
      'hr manager, hr director, human resources director, hr business partner, head of people, human resources supervisor, hr supervisor',
    keywords: 'hr',
    introduction:
      'You’ll shape how we hire, develop and treat our people, and keep us on the right side of employment law.',
    duties: [
      'Keep the handbook and our practices lawful and current',
      'Advise managers on performance and conduct',
      'Investigate complaints impartially',
      'Run reviews and set pay ranges',
      'Oversee hiring, leave and departures',
    ],
    requirements: [
      'Broad experience in human resources',
      'Knowledge of state and federal employment law',
      'Discretion and fairness',
      'The confidence to disagree with an owner',
    ],
    questions: [
      createRequiredExperienceQuestion('human resources'),
      createTextQuestion('Which certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Recruiter',
    aliases:
      'recruiting coordinator, staffing coordinator, recruiting assistant, talent acquisition, sourcer, staffing specialist, placement coordinator, recruitment coordinator, staffing manager, recruiting manager, recruitment specialist',
    keywords: 'recruiting staffing',
    introduction: 'You’ll find the people we need and treat every candidate in a way that reflects well on us.',
    duties: [
      'Agree with managers on what each opening requires',
      'Write postings and search out candidates',
      'Hold screening calls and schedule interviews',
      'Check references and present offers',
      'Keep every applicant informed of where they stand',
    ],
    requirements: [
      'Experience in hiring or sales',
      'Good questions and better listening',
      'Organized follow-up',
      'Knowledge of fair hiring rules',
    ],
    questions: [createExperienceQuestion('recruiting'), createTextQuestion('Which kinds of roles have you filled?')],
  },
  {
    title: 'Training Specialist',
    aliases:
      'corporate trainer, training coordinator, training manager, software trainer, technical trainer, training and development, systems trainer, professional development coordinator',
    introduction: 'You’ll help our people learn their jobs faster and do them with more confidence.',
    duties: [
      'Ask managers where skills fall short',
      'Build workshops, guides and short videos',
      'Lead sessions for new and current staff',
      'Check whether the lessons show up in the work',
      'Track required courses and certificates',
    ],
    requirements: [
      'Experience teaching adults',
      'An engaging way of presenting',
      'Clear step-by-step writing',
      'Ease with learning software',
      'Patience with people who learn at different speeds',
    ],
    questions: [createRequiredExperienceQuestion('training'), createTextQuestion('Which topics have you taught?')],
  },
  {
    title: 'Event Coordinator',
    aliases:
      'event planner, event manager, wedding planner, catering manager, catering coordinator, catering director, catering sales, wedding coordinator, event assistant, event sales, conference coordinator, event director, meeting planner, event specialist, banquet coordinator, catering sales manager',
    keywords: 'wedding event conference catering',
    introduction: 'You’ll take an event from the first inquiry to the last guest, so that the hosts can enjoy it.',
    duties: [
      'Meet clients and shape a plan within their budget',
      'Book vendors and confirm every detail in writing',
      'Draw up floor plans and a running order',
      'Direct setup and keep the event on time',
      'Settle invoices and ask for feedback afterward',
    ],
    requirements: [
      'Experience organizing events of any size',
      'A love of checklists',
      'A backup plan for rain and late deliveries',
      'Grace with nervous hosts',
    ],
    questions: [
      createRequiredExperienceQuestion('event planning'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
];
