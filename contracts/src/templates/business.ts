import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const BUSINESS_TEMPLATES: JobTemplate[] = [
  {
    title: 'Sales Representative',
    aliases:
      'sales rep, inside sales, outside sales, account executive, account manager, account rep, account representative, sales manager, business development, telemarketer, appointment setter, sales professional, sales trainee, sales agent',
    keywords: 'rep inside outside account executive manager development b2b appointment setter',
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
    title: 'Marketing Coordinator',
    aliases: 'marketing assistant, marketing manager, social media manager, copywriter',
    keywords: 'social media content seo communications digital',
    introduction:
      'You’ll tell our story to the people nearby who haven’t found us yet, and keep our regulars in the loop.',
    duties: [
      'Plan and publish social posts and email newsletters',
      'Shoot simple photos and videos of our work',
      'Keep our website and business listings accurate',
      'Reply to comments and reviews',
      'Measure what each campaign brought in',
    ],
    requirements: [
      'Lively, accurate writing',
      'Comfort with basic design and scheduling tools',
      'Ideas that work on a small budget',
      'The organization to keep a calendar on track',
    ],
    questions: [createExperienceQuestion('marketing'), createTextQuestion('Where can we see examples of your work?')],
  },
  {
    title: 'Graphic Designer',
    keywords: 'design multimedia illustrator',
    introduction: 'You’ll make things that look good and say what they need to, in print and on screen.',
    duties: [
      'Turn a rough brief into a few clear concepts',
      'Lay out signs, packaging, ads and web graphics',
      'Revise designs in response to feedback',
      'Prepare files that print correctly the first time',
      'Keep logos, fonts and artwork organized',
    ],
    requirements: [
      'A portfolio that shows strong type and layout',
      'Fluency in professional design software',
      'A proofreader’s eye',
      'The ability to juggle several small deadlines',
    ],
    questions: [createTextQuestion('Where can we see your portfolio?'), createExperienceQuestion('design')],
  },
  {
    title: 'General Manager',
    aliases:
      'operations manager, branch manager, director of operations, business manager, club manager, hotel manager',
    keywords: 'operations gm branch',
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
    title: 'Project Coordinator',
    aliases: 'project manager, project assistant, project administrator',
    keywords: 'manager',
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
    title: 'Event Coordinator',
    aliases: 'event planner, event manager, wedding planner, catering manager, catering coordinator',
    keywords: 'planner wedding',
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
  {
    title: 'Property Manager',
    aliases:
      'leasing agent, leasing consultant, apartment manager, resident manager, property management assistant, property administrator',
    keywords: 'leasing consultant apartment real estate landlord',
    introduction: 'You’ll keep our properties occupied and well kept, and be the person residents know they can reach.',
    duties: [
      'Advertise vacancies and give tours',
      'Review applications consistently and prepare leases',
      'Track rent and follow up on late accounts',
      'Schedule repairs and confirm that they were done',
      'Inspect units at move-in and move-out',
    ],
    requirements: [
      'Knowledge of fair housing and landlord and tenant rules',
      'A real estate license, where one is required',
      'Firmness and courtesy in a difficult conversation',
      'Orderly records',
    ],
    questions: [
      createExperienceQuestion('leasing or property management'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Insurance Agent',
    aliases: 'insurance producer, insurance sales',
    keywords: 'producer claims broker underwriter',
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
    title: 'Photographer',
    aliases: 'videographer',
    keywords: 'photography video',
    introduction: 'You’ll put people at ease in front of the camera and deliver pictures that they want to keep.',
    duties: [
      'Agree on a shot list before each session',
      'Set up lighting in the studio or on location',
      'Pose and direct individuals and groups',
      'Select, edit and deliver images on time',
      'Back up every file and look after the gear',
    ],
    requirements: [
      'A portfolio with consistent exposure and color',
      'Command of manual settings and flash',
      'An efficient editing workflow',
      'Warmth with people who dislike being photographed',
    ],
    questions: [
      createTextQuestion('Where can we see your portfolio?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Human Resources Coordinator',
    aliases:
      'human resources, hr assistant, hr coordinator, hr manager, hr generalist, recruiter, recruiting coordinator, staffing coordinator',
    keywords: 'hr recruiting talent staffing generalist',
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
    title: 'Software Developer',
    aliases: 'software engineer, web developer, programmer',
    keywords: 'web application app frontend backend',
    introduction:
      'You’ll build and look after the software that our business runs on, working directly with the people who use it.',
    duties: [
      'Turn requests into small changes that can ship',
      'Write readable code and the tests that go with it',
      'Reproduce bugs and fix them at their cause',
      'Deploy, monitor and patch our applications',
      'Document how things work for whoever comes next',
    ],
    requirements: [
      'Software that you’ve built and can talk us through',
      'Comfort with databases and version control',
      'A preference for the simple solution',
      'The ability to explain a trade-off to someone who doesn’t code',
    ],
    questions: [
      createTextQuestion('Which languages and frameworks do you know best?'),
      createTextQuestion('Where can we see something that you built?'),
    ],
  },
];
