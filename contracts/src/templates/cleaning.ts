import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const CLEANING_TEMPLATES: JobTemplate[] = [
  {
    title: 'House Cleaner',
    keywords: 'maid residential domestic home cleaning clean household',
    introduction:
      'You’ll give our clients the pleasure of coming home to a clean house, and earn the trust that comes with holding their keys.',
    duties: [
      'Clean kitchens and bathrooms from top to bottom',
      'Dust, vacuum and mop living areas, and change bed linens',
      'Follow each home’s checklist and special requests',
      'Choose the right product for stone, wood, glass and steel',
      'Lock up carefully and report any damage or concern right away',
    ],
    requirements: [
      'An eye for the corners that other people miss',
      'Honesty and discretion in other people’s homes',
      'The ability to finish a house on schedule without supervision',
      'A dependable way to travel from one client to the next',
    ],
    questions: [
      createExperienceQuestion('professional cleaning'),
      createYesNoQuestion('Are you comfortable working in homes with pets?'),
    ],
  },
  {
    title: 'Janitor',
    keywords: 'janitorial custodian commercial cleaner cleaning porter sanitation',
    introduction: 'You’ll keep the buildings in our care clean, safe and ready for the people who use them every day.',
    duties: [
      'Sweep, mop and vacuum floors, and run floor machines when needed',
      'Clean and disinfect restrooms and refill dispensers',
      'Empty trash and recycling and wipe down shared surfaces',
      'Deal with spills promptly and mark wet floors',
      'Report needed repairs and low supplies, and secure doors when you leave',
    ],
    requirements: [
      'The self-direction to complete a route on your own',
      'Care in reading labels and diluting cleaning chemicals',
      'Trustworthiness with keys and alarm codes',
      'Consistent standards and courtesy toward the people in the building',
    ],
    questions: [
      createExperienceQuestion('commercial cleaning'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Housekeeper',
    keywords: 'housekeeping hotel room attendant inn',
    introduction:
      'You’ll prepare the rooms that our guests walk into, and your attention to detail will shape their whole stay.',
    duties: [
      'Strip and make beds and replace towels',
      'Clean and disinfect bathrooms, then dust and vacuum each room',
      'Restock amenities and keep your cart and the linen closet in order',
      'Check that lights, locks and appliances work, and report any that don’t',
      'Hand in lost property and mark rooms ready as you finish them',
    ],
    requirements: [
      'Thoroughness at a steady pace',
      'Respect for guests’ privacy and belongings',
      'A friendly word for the people you meet in the hallway',
      'The ability to turn over several rooms in a row to the same standard',
    ],
    questions: [createExperienceQuestion('housekeeping'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Car Detailer',
    keywords: 'auto wash vehicle detailing',
    introduction:
      'You’ll hand customers back a vehicle that looks, feels and smells better than they thought it could.',
    duties: [
      'Wash, decontaminate and dry paint, wheels and glass',
      'Polish and protect finishes by hand and by machine',
      'Vacuum, shampoo and steam interiors, and condition leather',
      'Note existing damage before you start and inspect your work at the end',
      'Move vehicles carefully and keep the bay and equipment clean',
    ],
    requirements: [
      'A sharp eye for swirls, streaks and missed spots',
      'Knowledge of which products are safe on which surfaces, or the will to learn',
      'Respect for customers’ vehicles and what they leave inside',
      'A valid driver’s license',
    ],
    questions: [createExperienceQuestion('detailing'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Laundry Attendant',
    keywords: 'laundromat presser dry folder garment',
    introduction: 'You’ll return every load clean, neatly folded and to the right owner, down to the last sock.',
    duties: [
      'Tag incoming orders and check pockets and care labels',
      'Sort loads and treat stains',
      'Choose the right cycle, heat and detergent',
      'Press, fold, hang and package finished items',
      'Clear lint traps and keep the machines clean',
    ],
    requirements: [
      'Care with other people’s belongings',
      'A system for keeping orders apart',
      'Quick, tidy folding',
      'Comfort in a warm room with several machines running at once',
    ],
    questions: [createExperienceQuestion('laundry'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Window Cleaner',
    keywords: 'pressure power washing exterior',
    introduction:
      'You’ll leave glass without a streak and exteriors looking new, with results that customers can see from the street.',
    duties: [
      'Wash glass with a squeegee or water-fed pole',
      'Clean screens, tracks and sills',
      'Pressure wash siding, decks and walks',
      'Protect plants, floors and furnishings from runoff',
      'Check each pane from both sides before you pack up',
    ],
    requirements: [
      'Comfort on ladders and care in setting them',
      'Judgment about what a surface can take',
      'Good manners inside a customer’s home',
      'The pace to finish a route in changing weather',
    ],
    questions: [
      createYesNoQuestion('Are you comfortable working on ladders?'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Pool Technician',
    keywords: 'swimming',
    introduction: 'You’ll keep our customers’ pools clear, balanced and ready to jump into.',
    duties: [
      'Test the water and dose chemicals',
      'Skim, brush and vacuum each pool',
      'Empty baskets and backwash filters',
      'Spot leaks and failing pumps or heaters',
      'Leave a service note and latch the gate behind you',
    ],
    requirements: [
      'Safe handling and transport of pool chemicals',
      'Enough math to work out a dose',
      'The self-discipline to run a route alone',
      'A valid driver’s license for travel between pools',
    ],
    questions: [createExperienceQuestion('pool service'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
];
