import { createRequiredExperienceQuestion, createTextQuestion, type JobTemplate } from './job-template';

export const COMMUNITY_TEMPLATES: JobTemplate[] = [
  {
    title: 'Program Coordinator',
    aliases:
      'program assistant, program associate, volunteer coordinator, program specialist, outreach coordinator, community engagement, program administrator, community coordinator, program staff, community outreach, outreach specialist, partnerships coordinator, community liaison, volunteer manager, exchange coordinator, local coordinator, community builder, community associate',
    keywords: 'program nonprofit outreach volunteer',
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
    title: 'Program Director',
    aliases: 'program supervisor, program manager',
    keywords: 'program outreach',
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
    title: 'Fundraiser',
    aliases:
      'development associate, development coordinator, grant writer, development assistant, development director, development manager, development officer, advancement associate, major gifts, grants manager, donor relations, grants coordinator, annual fund',
    keywords: 'fundraising grant philanthropy',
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
    title: 'Executive Director',
    aliases: 'nonprofit director, deputy director',
    introduction: 'You’ll lead our organization, keeping it true to its mission and sound in its finances.',
    duties: [
      'Set strategy with the board and report on results',
      'Lead fundraising and meet major supporters',
      'Hire and guide the senior staff',
      'Oversee the budget and legal filings',
      'Speak for us in the community',
    ],
    requirements: [
      'Senior leadership experience in a nonprofit',
      'A record of raising money',
      'Fluency with financial statements',
      'Commitment to our cause',
      'Experience working with a volunteer board',
    ],
    questions: [
      createRequiredExperienceQuestion('nonprofit leadership'),
      createTextQuestion('What draws you to our mission?'),
    ],
  },
];
