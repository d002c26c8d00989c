import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const PROPERTY_TEMPLATES: JobTemplate[] = [
  {
    title: 'Property Manager',
    aliases:
      'apartment manager, resident manager, community association manager, hoa manager, property supervisor, on site manager, property management, community manager, real estate manager',
    keywords: 'property apartment housing hoa',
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
    title: 'Assistant Property Manager',
    aliases:
      'property management assistant, property administrator, property assistant, assistant community manager, property coordinator, assistant resident manager, housing assistant, property manager assistant, resident relations, tenant coordinator, tenant services',
    keywords: 'property',
    introduction:
      'You’ll be the first person our tenants reach, and you’ll keep the records behind each building straight.',
    duties: [
      'Answer tenant requests and open work orders',
      'Post rent and send reminders and notices',
      'Keep lease files and renewal dates current',
      'Walk units with tenants as they arrive and leave',
      'Schedule vendors and code their invoices',
    ],
    requirements: [
      'Office or leasing experience',
      'A working grasp of fair housing rules',
      'Patience with complaints',
      'Accurate records',
    ],
    questions: [createExperienceQuestion('property management'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Leasing Agent',
    aliases:
      'leasing consultant, leasing specialist, leasing professional, leasing associate, leasing manager, leasing coordinator, leasing assistant',
    keywords: 'leasing',
    introduction: 'You’ll help people picture themselves at home here, and take them from first tour to keys in hand.',
    duties: [
      'Answer inquiries quickly and book showings',
      'Tour apartments and amenities with prospects',
      'Process every application by the same criteria',
      'Prepare leases and welcome new residents',
      'Keep listings fresh and follow up on renewals',
    ],
    requirements: [
      'Experience in sales or hospitality',
      'Knowledge of fair housing rules',
      'A polished, friendly manner',
      'Careful paperwork',
    ],
    questions: [createExperienceQuestion('leasing or sales'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Real Estate Agent',
    aliases: 'realtor, real estate salesperson, real estate sales, real estate broker, buyer agent, showing agent',
    keywords: 'realestate',
    introduction: 'You’ll guide clients through the largest purchase or sale that most of them will ever make.',
    duties: [
      'Find clients and learn what they need',
      'Price properties from comparable sales',
      'Market listings and hold showings',
      'Write and negotiate offers',
      'See each deal through inspection and closing',
    ],
    requirements: [
      'An active real estate license',
      'Knowledge of local neighborhoods',
      'The discipline to prospect every day',
      'Prompt, honest communication',
      'A firm grasp of disclosure and fair housing rules',
    ],
    questions: [
      createYesNoQuestion('Do you have an active real estate license?'),
      createExperienceQuestion('real estate'),
    ],
  },
];
