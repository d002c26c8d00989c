import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const DRIVING_TEMPLATES: JobTemplate[] = [
  {
    title: 'Delivery Driver',
    keywords: 'courier van route parcel food',
    introduction:
      'You’ll get our orders to customers on time and in good condition, and be the face of our business at their door.',
    duties: [
      'Check each order against its ticket and load it securely',
      'Plan a sensible route and drive it safely',
      'Hand over deliveries politely and record proof of delivery',
      'Let customers and the team know about any delay',
      'Check the vehicle before you set out and report problems promptly',
    ],
    requirements: [
      'A valid driver’s license and a safe driving record',
      'Confidence with navigation apps and local streets',
      'The ability to carry orders to the door, with or without accommodation',
      'Good sense when an address is wrong or nobody is home',
    ],
    questions: [createYesNoQuestion('Do you have a valid driver’s license?'), createExperienceQuestion('delivery')],
  },
  {
    title: 'Truck Driver',
    keywords: 'cdl trucker freight commercial hgv hauling',
    introduction: 'You’ll move our loads safely and on schedule, and be trusted to make good decisions on the road.',
    duties: [
      'Complete pre-trip and post-trip inspections',
      'Check that freight is secured and within weight limits',
      'Drive, back and dock safely in traffic and bad weather',
      'Keep accurate duty logs and delivery paperwork',
      'Stay in touch with dispatch and treat shippers and receivers with courtesy',
    ],
    requirements: [
      'A commercial driver’s license for the vehicle class',
      'A safe driving record and any certificates required for commercial driving',
      'Knowledge of driving time and rest rules',
      'The judgment to stop when the equipment or conditions aren’t safe',
    ],
    questions: [
      createTextQuestion('Which license class and endorsements do you hold?'),
      createExperienceQuestion('commercial driving'),
    ],
  },
  {
    title: 'Shuttle Driver',
    keywords: 'bus passenger chauffeur van transport taxi',
    introduction: 'You’ll give our passengers a smooth, punctual ride and a friendly start and end to their trip.',
    duties: [
      'Pick up and drop off passengers according to the schedule',
      'Help people board, and stow luggage and mobility aids securely',
      'Inspect the vehicle before each run and keep it clean and fueled',
      'Tell dispatch about delays, changes and incidents',
      'Keep a record of trips, mileage and passenger counts',
    ],
    requirements: [
      'A valid license with any endorsement needed to carry passengers',
      'A safe driving record and a patient driving style',
      'Good knowledge of local roads',
      'A courteous, reassuring manner with people who are late, lost or tired',
    ],
    questions: [
      createYesNoQuestion('Are you licensed to carry passengers?'),
      createExperienceQuestion('professional driving'),
    ],
  },
  {
    title: 'Mover',
    keywords: 'moving removals helper furniture loader crew',
    introduction:
      'Moving day is stressful for our customers. You’ll be part of the crew that gets everything they own there in one piece.',
    duties: [
      'Wrap, pad and pack furniture and fragile items',
      'Take apart and reassemble beds, tables and shelving',
      'Load the truck so that nothing shifts on the road',
      'Protect floors, doors and stairways at both addresses',
      'Check items against the inventory and place them where the customer asks',
    ],
    requirements: [
      'The ability to move heavy items safely with a partner and equipment',
      'Care with other people’s belongings',
      'Clear communication on stairs and around tight corners',
      'Punctuality and good humor through to the last box',
    ],
    questions: [createExperienceQuestion('moving'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
];
