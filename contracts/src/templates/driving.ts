import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const DRIVING_TEMPLATES: JobTemplate[] = [
  {
    title: 'Delivery Driver',
    aliases: 'driver, courier, class c driver',
    keywords: 'van route parcel drive',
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
    aliases: 'cdl, cdl driver, class a driver, class b driver, commercial driver, otr driver, trucker',
    keywords: 'otr hgv hauling',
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
    aliases: 'bus driver, chauffeur, limo driver, taxi driver, paratransit driver, tram driver',
    keywords: 'bus passenger van transport taxi',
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
    keywords: 'moving removals junk loading unloading move load unload',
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
  {
    title: 'Dispatcher',
    aliases: 'service coordinator',
    keywords: 'dispatch routing fleet',
    introduction:
      'You’ll know where everyone is and where they need to be next, and reshuffle the day when it doesn’t go to plan.',
    duties: [
      'Take service requests and judge how urgent they are',
      'Assign jobs by location, skill and availability',
      'Reroute around traffic, breakdowns and cancellations',
      'Keep customers informed of arrival times',
      'Log each job from the first call to completion',
    ],
    requirements: [
      'A calm voice with several lines ringing',
      'A good sense of local roads and travel times',
      'Fast, accurate typing',
      'Fairness in sharing out the difficult jobs',
    ],
    questions: [
      createExperienceQuestion('dispatch or scheduling'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Valet Attendant',
    aliases: 'valet, valet driver, parking attendant, lot attendant, lot porter, service porter',
    keywords: 'parking garage lot',
    introduction: 'You’ll greet our guests at the curb and look after their cars as carefully as they would.',
    duties: [
      'Open doors, welcome guests and issue claim tickets',
      'Note each vehicle’s condition on arrival',
      'Park and retrieve cars in tight spaces',
      'Keep keys secure and in order',
      'Direct traffic so that the entrance stays clear',
    ],
    requirements: [
      'A valid driver’s license and a safe driving record',
      'Hustle on foot and patience behind the wheel',
      'A gracious manner in any weather',
      'Complete honesty around guests’ belongings',
    ],
    questions: [
      createYesNoQuestion('Do you have a valid driver’s license?'),
      createTextQuestion('Which transmissions can you drive?'),
    ],
  },
  {
    title: 'Forklift Operator',
    aliases: 'forklift driver',
    keywords: 'reach lift',
    introduction:
      'You’ll move heavy loads through busy aisles without a scratch on the product, the racking or anyone nearby.',
    duties: [
      'Inspect your truck before each shift',
      'Load and unload trailers with the wheels chocked',
      'Put pallets away and bring them down from height',
      'Rewrap or restack loads that aren’t stable',
      'Record every move so that stock can be found',
    ],
    requirements: [
      'Experience on a sit-down or stand-up forklift',
      'An understanding of load limits and balance',
      'Constant awareness of people on foot',
      'The honesty to report even a small bump',
    ],
    questions: [
      createYesNoQuestion('Have you completed forklift operator training?'),
      createRequiredExperienceQuestion('forklift'),
    ],
  },
  {
    title: 'Heavy Equipment Operator',
    keywords: 'excavator backhoe skid steer dozer crane',
    introduction:
      'You’ll dig, grade and load with precision, so that everything built afterward starts from the right place.',
    duties: [
      'Excavate trenches and foundations to the stakes',
      'Cut and fill to finished grade',
      'Confirm utility markings before breaking ground',
      'Check fluids, tracks and pins every day',
      'Load and chain down machines for transport',
    ],
    requirements: [
      'Seat time on excavators, loaders or similar machines',
      'The ability to read grade stakes and site plans',
      'Close attention to spotters and ground crew',
      'An ear for a machine that needs service',
    ],
    questions: [
      createRequiredExperienceQuestion('heavy equipment'),
      createTextQuestion('Which machines have you operated?'),
    ],
  },
  {
    title: 'Tow Truck Operator',
    aliases: 'tow truck driver, tow driver',
    keywords: 'towing wrecker roadside',
    introduction:
      'You’ll turn up when someone is having a bad day, and get them and their vehicle safely off the road.',
    duties: [
      'Respond to calls and make the scene safe',
      'Winch, load and secure vehicles without damage',
      'Help with jump starts, lockouts and flat tires',
      'Document each vehicle before and after the tow',
      'Inspect chains, straps and warning lights',
    ],
    requirements: [
      'The license required for the truck you’ll drive',
      'Alertness beside moving traffic',
      'Basic mechanical know-how',
      'An even temper with upset motorists',
    ],
    questions: [createYesNoQuestion('Do you have a valid driver’s license?'), createExperienceQuestion('towing')],
  },
  {
    title: 'Event Setup Crew',
    keywords: 'stagehand av audio visual tent',
    introduction:
      'You’ll arrive at an empty room or field and leave it ready for a crowd, then make it all disappear again.',
    duties: [
      'Pull gear from the list and secure it in the truck',
      'Put up tents, staging, tables and seating to the plan',
      'Run and tape down cables for sound and lighting',
      'Test everything before the doors open',
      'Strike, count and return the equipment',
    ],
    requirements: [
      'The ability to move bulky gear, with or without accommodation',
      'Urgency when the start time can’t move',
      'Care for the venue’s floors and doorways',
      'Good humor about last-minute changes',
    ],
    questions: [createExperienceQuestion('event setup'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Flyer Distributor',
    aliases: 'sign waving',
    keywords: 'leaflet doorhanger signholder signwaver signwalker',
    introduction: 'You’ll get our name in front of the neighborhood, one doorstep and one street corner at a time.',
    duties: [
      'Cover a mapped route with flyers and door hangers',
      'Hand out leaflets or hold a sign at busy spots',
      'Respect mailboxes and no soliciting notices',
      'Answer quick questions about what we offer',
      'Mark off the streets that you’ve finished',
    ],
    requirements: [
      'A liking for being outdoors and on the move',
      'The honesty to complete a route unsupervised',
      'The ability to follow a map on a phone',
      'Politeness toward everyone you meet',
    ],
    questions: [
      createTextQuestion('Which neighborhoods can you get to?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Tour Guide',
    keywords: 'docent excursion',
    introduction:
      'You’ll show visitors a place that you know well, and tell the stories that they’ll repeat when they get home.',
    duties: [
      'Check in each group and give the safety briefing',
      'Lead the route at a pace that suits everyone',
      'Share accurate history and local color',
      'Adapt to weather, closures and questions',
      'Bring everyone back on time and check the gear in',
    ],
    requirements: [
      'A voice that carries and a gift for storytelling',
      'Curiosity about the area',
      'An eye on the person at the back of the group',
      'Fresh energy for a route that you’ve done many times',
    ],
    questions: [
      createExperienceQuestion('guiding or public speaking'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Driver Helper',
    aliases: 'driver assistant, delivery helper',
    keywords: 'swamper',
    introduction:
      'You’ll ride along on the route and do the carrying, so that every delivery ends up in the right room, undamaged and on time.',
    duties: [
      'Load the truck in stop order and strap everything down',
      'Carry or wheel goods from the truck to the customer',
      'Guide the driver when backing into tight spots',
      'Check items against the delivery slip and collect signatures',
      'Take away packaging and returns',
    ],
    requirements: [
      'Strength and stamina for repeated lifting',
      'Punctuality for an early start',
      'Courtesy at every door',
      'Willingness to work in all weather',
    ],
    questions: [createTextQuestion('Which days and times can you work?'), createTextQuestion('When could you start?')],
  },
];
