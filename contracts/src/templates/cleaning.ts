import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CLEANING_TEMPLATES: JobTemplate[] = [
  {
    title: 'House Cleaner',
    aliases:
      'cleaner, maid, home cleaner, house cleaning, residential cleaner, cleaning technician, cleaning lady, cleaning person, cleaning professional, limpieza de casas',
    keywords: 'cleaning clean limpieza housecleaning',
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
    aliases:
      'custodian, janitorial, day porter, night porter, office cleaner, commercial cleaner, locker room attendant, cleaning crew, facility attendant, office cleaning, porter, building cleaner, public area attendant, sanitation worker, sanitation technician, commercial cleaning, bank cleaner, locker room, lobby attendant, kitchen cleaner, general cleaner, night cleaner, limpieza comercial, restaurant cleaner, school cleaner, gym cleaner, industrial cleaner, floor cleaner, locker attendant, evening cleaner, facility cleaner, janitorial technician, hood cleaning',
    keywords: 'sanitation custodial',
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
    aliases:
      'housekeeping, room attendant, houseperson, houseman, recamarera, hotel cleaner, room cleaner, house attendant, turndown attendant, recamarero',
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
    aliases:
      'detailer, car washer, car wash attendant, car wash, auto detail, vehicle cleaner, bus cleaner, car cleaner, vehicle service attendant, fleet washer, truck washer, coach cleaner, auto prep, car wash technician, detail technician',
    keywords: 'detailing carwash',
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
    aliases:
      'presser, dry cleaner, laundry worker, laundry aide, dry cleaning, dry cleaner counter, dry cleaner counter help',
    keywords: 'laundry laundromat linen',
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
    aliases:
      'window washer, pressure washer, window cleaning, pressure washing, power washer, window washing, power washing, gutter cleaner, gutter cleaning',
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
    aliases: 'pool cleaner, pool service, pool cleaning, pool maintenance',
    keywords: 'pool',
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
  {
    title: 'Carpet Cleaner',
    aliases:
      'carpet cleaning, carpet technician, carpet care, floor care, floor cleaning, tile cleaning, upholstery cleaning, floor care technician, floor technician',
    keywords: 'carpet rug',
    introduction:
      'You’ll take our van to homes and businesses and leave their carpets, rugs and hard floors looking years newer than you found them.',
    duties: [
      'Inspect fibers and stains and agree on the work with the customer',
      'Move furniture and protect walls and corners',
      'Pretreat spots and run the extraction equipment',
      'Strip, scrub and refinish hard floors',
      'Flush the tanks and restock the van',
    ],
    requirements: [
      'A valid driver’s license',
      'Strength to carry hoses and machines upstairs',
      'Care in measuring and handling chemicals',
      'Good manners in other people’s homes',
    ],
    questions: [
      createYesNoQuestion('Do you have a valid driver’s license?'),
      createTextQuestion('When could you start?'),
    ],
  },
  {
    title: 'Restoration Technician',
    aliases: 'water damage, abatement worker',
    keywords: 'restoration mold remediation mitigation asbestos abatement',
    introduction:
      'You’ll arrive after a flood or a fire, stop the damage from spreading, and get the building dry, clean and ready for repair.',
    duties: [
      'Extract water and set up drying equipment',
      'Take and log moisture readings on every visit',
      'Remove ruined drywall, flooring and insulation',
      'Contain and clean mold, soot and sewage',
      'List, pack and protect the owner’s belongings',
    ],
    requirements: [
      'A valid driver’s license',
      'Willingness to work in crawl spaces and protective gear',
      'Readiness to take a turn on emergency calls',
      'Kindness toward people having a very bad day',
    ],
    questions: [
      createYesNoQuestion('Do you have a valid driver’s license?'),
      createTextQuestion('Which restoration certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Cleaning Supervisor',
    aliases:
      'housekeeping supervisor, housekeeping manager, janitorial supervisor, executive housekeeper, custodial supervisor, cleaning team lead, housekeeping director, housekeeping inspector, head housekeeper, sanitation manager, sanitation supervisor',
    keywords: 'custodial cleaning housekeeping janitorial laundry',
    introduction:
      'You’ll lead our cleaning crew, set the standard for a finished room, and check that every space meets it before anyone else sees it.',
    duties: [
      'Assign rooms, floors or sites at the start of each shift',
      'Inspect finished work and have misses put right',
      'Train new cleaners on methods and chemical safety',
      'Order linens, supplies and equipment repairs',
      'Answer complaints and cover gaps in the schedule',
    ],
    requirements: [
      'Experience leading a housekeeping or janitorial crew',
      'Knowledge of products and surfaces',
      'Respectful, direct feedback',
      'Readiness to clean alongside the crew',
    ],
    questions: [
      createRequiredExperienceQuestion('cleaning supervision'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
];
