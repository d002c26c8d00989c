import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CARE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Caregiver',
    aliases:
      'home health aide, home care aide, personal care aide, care provider, personal attendant, hha, pca, companion, cuidadora, care aide, home care, resident assistant, care attendant, elder care, senior care, senior companion',
    keywords: 'elder elderly carer ihss caregiving',
    introduction:
      'You’ll help our clients live safely and with dignity, and give their families the comfort of knowing that someone kind is there.',
    duties: [
      'Assist with bathing, dressing and moving around',
      'Prepare meals and help with laundry and light housekeeping',
      'Give medication reminders as the care plan sets out',
      'Offer conversation and company on errands and appointments',
      'Keep visit notes and report any change in health or mood',
    ],
    requirements: [
      'Patience, warmth and respect for each person’s routines',
      'Dependability, since clients plan their day around you',
      'Discretion with private information',
      'Experience caring for someone, professionally or in your own family',
    ],
    questions: [
      createRequiredExperienceQuestion('caregiving'),
      createYesNoQuestion('Do you have current CPR and first aid certification?'),
    ],
  },
  {
    title: 'Direct Support Professional',
    aliases:
      'direct support, direct care, dsp, life skills instructor, independent living instructor, day program instructor, community support, habilitation specialist, job coach, supported living, living skills, day program staff, community integration, developmental specialist, life skills teacher, independent living assistant',
    keywords: 'disability disabled habilitation developmental',
    introduction:
      'You’ll support adults with disabilities in living the lives they choose, at home, at work and around town.',
    duties: [
      'Teach cooking, budgeting and travel skills',
      'Go along to jobs, appointments and outings',
      'Help with personal care and medications as trained',
      'Follow each person’s support plan and speak up for their choices',
      'Write daily notes on progress and incidents',
    ],
    requirements: [
      'Respect for each person’s independence',
      'Calm responses to difficult moments',
      'A valid driver’s license',
      'Willingness to complete a background check',
    ],
    questions: [
      createExperienceQuestion('disability support'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'Residential Counselor',
    aliases:
      'residential advisor, youth counselor, shelter counselor, shelter worker, mental health worker, house parent, residential staff, shelter staff, youth care, relief counselor, overnight counselor, resident advisor, recovery specialist, residential support, residential coordinator',
    keywords: 'shelter',
    introduction:
      'You’ll be a steady presence for the people who live in our program, through ordinary days and hard ones.',
    duties: [
      'Guide residents through meals, chores and appointments',
      'Lead house meetings and recreation',
      'Defuse conflicts and respond to crises',
      'Carry out safety checks and supervise medications',
      'Write shift notes for the clinical team',
    ],
    requirements: [
      'Warmth together with firm boundaries',
      'Composure when someone is in distress',
      'An understanding of trauma',
      'Willingness to complete a background check',
    ],
    questions: [
      createExperienceQuestion('human services'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'Case Manager',
    aliases:
      'caseworker, social worker, family advocate, housing advocate, family support worker, care coordinator, outreach worker, housing specialist, care manager, family partner, support services coordinator, victim advocate, case coordinator, resident services coordinator, advocate, housing coordinator, housing counselor, family services, supports coordinator',
    keywords: 'advocate msw',
    introduction:
      'You’ll help people work out what they need, find it and stay with it, at a point when that is hard to do alone.',
    duties: [
      'Meet clients and assess their needs and strengths',
      'Agree on a service plan with reachable steps',
      'Connect people with housing, health and other services',
      'Check in regularly and respond when a crisis comes',
      'Keep timely, objective case notes',
    ],
    requirements: [
      'Training or a background in human services',
      'Knowledge of local resources',
      'Respect for each client’s own choices',
      'Healthy professional boundaries',
    ],
    questions: [
      createExperienceQuestion('case management'),
      createTextQuestion('Which communities have you worked with?'),
    ],
  },
  {
    title: 'Employment Specialist',
    aliases:
      'job developer, career advisor, career counselor, career coach, career services, vocational counselor, employment counselor, placement specialist',
    introduction: 'You’ll help people find work that suits them, and help them keep it.',
    duties: [
      'Learn each client’s skills, goals and obstacles',
      'Work on résumés and practice interviews together',
      'Build relationships with local employers',
      'Check in with both sides after a placement',
      'Record outcomes for our funders',
    ],
    requirements: [
      'Knowledge of the local job market',
      'Confidence in approaching employers',
      'Encouragement after a rejection',
      'Orderly case notes',
      'Knowledge of workplace accommodations',
    ],
    questions: [createExperienceQuestion('career services'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Activities Coordinator',
    aliases: 'activity director, activity assistant, life enrichment, recreation therapist, activity manager',
    introduction: 'You’ll fill our residents’ calendar with things that they actually look forward to.',
    duties: [
      'Learn each resident’s interests and abilities',
      'Lead exercise, music, crafts and games',
      'Arrange outings, performers and celebrations',
      'Visit those who prefer to stay in their rooms',
      'Record participation for care plans',
    ],
    requirements: [
      'Experience with older adults or group recreation',
      'Ideas that adapt to limited mobility or memory',
      'An encouraging presence',
      'Good organization',
    ],
    questions: [
      createExperienceQuestion('recreation or elder care'),
      createTextQuestion('Which activity would you most like to lead?'),
    ],
  },
  {
    title: 'Home Visitor',
    aliases:
      'parent educator, family educator, parent trainer, parent coach, early interventionist, infant specialist, early intervention specialist, early intervention',
    introduction: 'You’ll meet families in their own homes and help parents support their young child’s development.',
    duties: [
      'Visit each family regularly and build their trust',
      'Screen development and set goals with the parents',
      'Model play and routines that they can use every day',
      'Connect families with health and community services',
      'Record each visit and act on safety concerns',
    ],
    requirements: [
      'Training in child development',
      'Respect for many ways of raising children',
      'Reliable transportation',
      'Willingness to complete a background check',
    ],
    questions: [
      createRequiredExperienceQuestion('family support'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'Funeral Arranger',
    aliases: 'funeral director, funeral assistant, funeral attendant, family service counselor, funeral counselor',
    keywords: 'funeral mortuary cemetery',
    introduction:
      'You’ll guide families through decisions that nobody wants to make, and see that the farewell is what they asked for.',
    duties: [
      'Meet families and listen to their wishes',
      'Explain services and prices clearly and without pressure',
      'File certificates and obtain permits',
      'Coordinate with clergy, florists and the cemetery',
      'Attend the service and look after every detail',
    ],
    requirements: [
      'Compassion and steadiness around grief',
      'Flawless paperwork',
      'Respect for every tradition',
      'Any license that your state requires',
    ],
    questions: [createExperienceQuestion('funeral service'), createTextQuestion('What draws you to this work?')],
  },
];
