import { createRequiredExperienceQuestion, createTextQuestion, type JobTemplate } from './job-template';

export const COMMUNITY_TEMPLATES: JobTemplate[] = [
  {
    title: 'Program Coordinator',
    aliases: 'program assistant, program associate, volunteer coordinator',
    keywords: 'nonprofit community',
    introduction:
      'You’ll keep one of our programs running from day to day, so that participants, staff and partners all know what happens next.',
    duties: [
      'Plan the calendar and book rooms, staff and supplies',
      'Enroll participants and answer their questions',
      'Recruit and brief volunteers',
      'Track attendance, spending and outcomes',
      'Draft updates for partners and funders',
    ],
    requirements: [
      'Experience organizing services or activities',
      'Clear writing and a friendly phone manner',
      'Comfort with spreadsheets and shared calendars',
      'Commitment to the people whom we serve',
    ],
    questions: [createRequiredExperienceQuestion('program coordination'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Fundraiser',
    aliases: 'development associate, development coordinator, grant writer',
    keywords: 'fundraising donor donation grant campaign',
    introduction:
      'You’ll tell people why our work matters, ask them to support it, and make sure that they hear what their gift achieved.',
    duties: [
      'Speak with supporters in person and by phone',
      'Research likely donors and grant makers',
      'Write appeals, applications and thank-you letters',
      'Record gifts and pledges in the donor database',
      'Help run campaigns and benefit events',
    ],
    requirements: [
      'Confidence in asking for a donation',
      'Persuasive, honest speaking and writing',
      'Good humor after hearing no',
      'A real interest in our cause and the people behind it',
    ],
    questions: [createTextQuestion('What draws you to our cause?'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Admissions Coordinator',
    aliases: 'registrar, enrollment coordinator, enrollment counselor, admissions counselor',
    keywords: 'enrollment',
    introduction:
      'You’ll guide students and families from their first question to their first day, and help them decide whether we are the right fit.',
    duties: [
      'Answer inquiries promptly and follow up on each one',
      'Lead tours and information sessions',
      'Collect applications, transcripts and forms',
      'Arrange interviews and placement assessments',
      'Keep enrollment records and reports accurate',
    ],
    requirements: [
      'A warm manner with people making a big decision',
      'Experience in a school office, sales or customer service',
      'Order in tracking many applications at once',
      'Discretion with student records',
    ],
    questions: [
      createTextQuestion('Tell us about a time that you guided someone through a decision.'),
      createTextQuestion('When could you start?'),
    ],
  },
  {
    title: 'Program Director',
    aliases: 'program supervisor, camp director, program manager',
    keywords: 'nonprofit',
    introduction:
      'You’ll be responsible for one of our programs as a whole: its staff, its budget and the difference that it makes to participants.',
    duties: [
      'Set the program’s goals and yearly plan',
      'Hire, supervise and evaluate its staff',
      'Manage the budget and meet funders’ conditions',
      'Keep services within licensing and safety rules',
      'Represent the program to families, partners and the board',
    ],
    requirements: [
      'Experience managing staff in a service program',
      'Sound judgment in a crisis',
      'Skill with budgets and outcome reports',
      'Knowledge of the community that we work in',
    ],
    questions: [createRequiredExperienceQuestion('program management'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Academic Advisor',
    aliases: 'college counselor, guidance counselor, academic counselor, school counselor',
    keywords: 'college guidance advising',
    introduction:
      'You’ll help students work out where they want to go next, and which courses, applications and deadlines will get them there.',
    duties: [
      'Meet students to discuss their goals and progress',
      'Plan course choices that meet graduation requirements',
      'Guide college, scholarship and job applications',
      'Spot students who are falling behind and arrange support',
      'Run workshops for students and their families',
    ],
    requirements: [
      'Experience advising or teaching students',
      'Current knowledge of admissions and financial aid',
      'Attentive listening',
      'Willingness to complete a background check',
    ],
    questions: [createRequiredExperienceQuestion('student advising'), createTextQuestion('When could you start?')],
  },
];
