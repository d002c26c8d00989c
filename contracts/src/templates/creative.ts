import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  type JobTemplate,
} from './job-template';

export const CREATIVE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Marketing Coordinator',
    aliases:
      'marketing assistant, marketing specialist, marketing associate, marketing intern, communications coordinator, marketing representative, communications assistant, communications associate, seo specialist, marketer',
    keywords: 'marketing seo communications advertising',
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
    title: 'Marketing Manager',
    aliases: 'marketing director, head of marketing, communications manager, communications director, brand manager',
    keywords: 'marketing communications advertising',
    introduction: 'You’ll decide how people hear about us, and show which of those efforts bring in business.',
    duties: [
      'Set the yearly marketing plan and budget',
      'Define our message and keep it consistent',
      'Run campaigns across search, email and local media',
      'Direct designers, writers and agencies',
      'Report on the cost and quality of leads',
    ],
    requirements: [
      'Experience planning and running campaigns',
      'Strong writing and visual judgment',
      'Comfort with analytics',
      'Resourcefulness on a small budget',
    ],
    questions: [
      createRequiredExperienceQuestion('marketing'),
      createTextQuestion('Which campaign of yours worked best?'),
    ],
  },
  {
    title: 'Social Media Specialist',
    aliases: 'social media, social media manager, content creator, online community manager, community moderator',
    keywords: 'instagram tiktok',
    introduction:
      'You’ll be our voice online, showing people what happens here in a way that makes them want to visit.',
    duties: [
      'Plan a calendar of posts for each channel',
      'Film and edit short videos',
      'Write captions that sound like us',
      'Answer comments and messages promptly',
      'Work with local creators and track what gets a response',
    ],
    requirements: [
      'Accounts or posts that you can show us',
      'Skill with a phone camera and editing apps',
      'Good judgment about what not to post',
      'Consistency',
    ],
    questions: [createExperienceQuestion('social media'), createTextQuestion('Where can we see your work?')],
  },
  {
    title: 'Copywriter',
    aliases:
      'writer, editor, content writer, proofreader, copy editor, editorial assistant, journalist, reporter, publishing assistant',
    keywords: 'editorial publishing',
    introduction: 'You’ll put what we have to say into words that people read to the end.',
    duties: [
      'Interview colleagues and customers for material',
      'Write articles, web pages and newsletters',
      'Edit other people’s drafts for clarity',
      'Check facts and proofread before publishing',
      'Keep our style guide and editorial calendar',
    ],
    requirements: [
      'Writing samples that you can share',
      'An ear for tone',
      'Sound grammar',
      'Reliability with deadlines',
      'Curiosity about subjects that are new to you',
    ],
    questions: [
      createRequiredExperienceQuestion('writing or editing'),
      createTextQuestion('Where can we read your work?'),
    ],
  },
  {
    title: 'Graphic Designer',
    aliases:
      'designer, web designer, graphic artist, illustrator, production artist, visual designer, ux designer, ui designer',
    keywords: 'graphic photoshop',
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
    title: 'Interior Designer',
    aliases: 'kitchen designer, design consultant, home stager, design assistant, interior decorator',
    keywords: 'interior',
    introduction: 'You’ll design rooms that suit the way our clients live and what they can spend.',
    duties: [
      'Visit clients, measure and learn their tastes',
      'Draw layouts and present finishes and furnishings',
      'Price selections and place the orders',
      'Coordinate with installers and trades',
      'Style the finished space and resolve the punch list',
    ],
    requirements: [
      'A portfolio of completed rooms',
      'Skill with drawing software',
      'A feel for color and proportion',
      'Tact in guiding a decision',
    ],
    questions: [createRequiredExperienceQuestion('interior design'), createTextQuestion('Where can we see your work?')],
  },
  {
    title: 'Photographer',
    aliases: 'photo assistant',
    keywords: 'photography photo',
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
    title: 'Videographer',
    aliases: 'video editor, video producer, camera operator',
    introduction: 'You’ll film and cut videos that tell a clear story and hold attention to the end.',
    duties: [
      'Plan shots and questions with the client',
      'Set up cameras, lights and microphones',
      'Film interviews, events and supporting footage',
      'Edit, color and mix the final cut',
      'Export captioned versions and archive the footage',
    ],
    requirements: [
      'A reel of your own work',
      'Command of an editing program',
      'Care for clean sound',
      'A way of relaxing people on camera',
      'Openness to a client’s notes on a cut',
    ],
    questions: [createRequiredExperienceQuestion('video'), createTextQuestion('Where can we see your reel?')],
  },
  {
    title: 'IT Support Technician',
    aliases:
      'help desk, technical support, tech support, desktop support, it technician, it support, it specialist, computer technician, it assistant, pc technician, support engineer, support technician, service desk analyst, technical customer support, application support, information technology, technology specialist, technology coordinator, customer service engineer, customer support engineer',
    keywords: 'helpdesk computer desktop',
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
    title: 'Systems Administrator',
    aliases:
      'network administrator, network engineer, it manager, it administrator, sysadmin, systems engineer, it director, network technician, database administrator, network admin, systems admin, information technology manager, technology manager, technology director',
    keywords: 'linux',
    introduction: 'You’ll keep our network and servers fast, secure and recoverable.',
    duties: [
      'Configure servers, firewalls and cloud services',
      'Manage accounts and access rights',
      'Patch systems and watch for intrusions',
      'Run backups and rehearse restoring them',
      'Document the setup and plan its upgrades',
    ],
    requirements: [
      'Experience running business networks',
      'Scripting skills',
      'Caution with changes to live systems',
      'Calm during an outage',
      'A working knowledge of security and identity management',
    ],
    questions: [
      createRequiredExperienceQuestion('systems administration'),
      createTextQuestion('Which platforms have you run?'),
    ],
  },
  {
    title: 'Software Developer',
    aliases:
      'software engineer, web developer, programmer, developer, front end engineer, full stack, ios engineer, android engineer, back end engineer',
    keywords: 'software javascript php python java',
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
  {
    title: 'Data Analyst',
    aliases:
      'business analyst, reporting analyst, data scientist, business intelligence, sales analyst, database analyst',
    keywords: 'analytics sql',
    introduction: 'You’ll turn the records we already keep into answers that change what we do next.',
    duties: [
      'Pin down the question behind each request',
      'Pull and clean data from our systems',
      'Build reports and dashboards that people use',
      'Investigate trends and odd results',
      'Present findings with their limits',
    ],
    requirements: [
      'Strong spreadsheet and SQL skills',
      'A grounding in statistics',
      'Clear charts and plain summaries',
      'The habit of checking totals against the source',
    ],
    questions: [
      createRequiredExperienceQuestion('data analysis'),
      createTextQuestion('Which analysis tools do you use?'),
    ],
  },
];
