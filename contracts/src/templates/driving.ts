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
    aliases:
      'driver, courier, class c driver, chofer, repartidor, delivery person, delivery staff, box truck driver, bike messenger, delivery associate, newspaper carrier, parts runner, delivery technician, non cdl driver, food truck driver, delivery expert, delivery team member, delivery specialist, vehicle transporter, bike delivery, food delivery',
    keywords: 'delivery deliver route driving messenger drive delivering',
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
    aliases:
      'cdl, cdl driver, class a driver, class b driver, commercial driver, otr driver, trucker, class a, class b, owner operator, flatbed driver, tanker driver',
    keywords: 'otr hauling trucking',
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
    aliases:
      'bus driver, chauffeur, limo driver, taxi driver, paratransit driver, tram driver, passenger driver, wheelchair driver, medical transport driver, personal driver, rideshare driver, passenger van driver',
    keywords: 'shuttle paratransit limo limousine',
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
    title: 'Driver Helper',
    aliases: 'delivery helper',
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
  {
    title: 'Mover',
    aliases: 'moving helper, moving crew, moving labor, loading help, unloading help',
    keywords: 'moving unload unloading load loading move',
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
    title: 'Junk Removal Worker',
    aliases:
      'junk removal, junk hauler, hauler, trash collector, garbage collector, truck team member, hauling junk, junk hauling',
    keywords: 'junk garbage haul hauled dumpster',
    introduction: 'You’ll clear out what people no longer want and give them their space back the same day.',
    duties: [
      'Look over each load and confirm the price',
      'Carry furniture, appliances and debris out without marking walls',
      'Pack the truck tightly and tarp it',
      'Separate what can be donated or recycled',
      'Sweep up and unload at the transfer station',
    ],
    requirements: [
      'Strength and safe lifting technique',
      'Tact in a cluttered home',
      'Tolerance for dust and dirt',
      'A valid driver’s license',
    ],
    questions: [
      createExperienceQuestion('hauling or moving'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Tow Truck Operator',
    aliases: 'tow truck driver, tow driver, tow operator, roadside assistance, tow truck, roadside technician',
    keywords: 'tow towing wrecker roadside',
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
    title: 'Valet Attendant',
    aliases:
      'valet, valet driver, parking attendant, valet parker, garage attendant, parking lot attendant, guest service parking, guest service valet, guest service parking lot',
    keywords: 'parking',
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
    title: 'Lot Porter',
    aliases:
      'lot attendant, service porter, car porter, auto porter, dealership porter, lot person, body shop porter, automotive porter, lot technician, fleet assistant, car runner, shuttler, lot driver, service greeter, service lane greeter',
    keywords: 'dealership',
    introduction:
      'You’ll keep our vehicles clean, fueled and exactly where the sales and service teams expect to find them.',
    duties: [
      'Move vehicles between the lot, the shop and the front door',
      'Check new arrivals for damage and tag their keys',
      'Wash and vacuum cars before handover',
      'Line up the display rows and pick up litter',
      'Give customers a ride when their car stays with us',
    ],
    requirements: [
      'A valid driver’s license and a clean record',
      'Care when parking in tight rows',
      'Willingness to be outdoors and on the move',
      'A polite manner',
    ],
    questions: [createExperienceQuestion('driving'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Dispatcher',
    aliases:
      'dispatch, dispatch coordinator, service coordinator, transportation coordinator, fleet coordinator, route coordinator',
    keywords: 'routing dispatching',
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
    title: 'Fleet Manager',
    aliases:
      'transportation manager, transportation supervisor, dispatch manager, dispatch supervisor, delivery manager, route manager, route supervisor, driver supervisor, driver manager',
    keywords: 'fleet transportation dispatch',
    introduction: 'You’ll answer for our drivers and vehicles, and for getting every route covered safely.',
    duties: [
      'Hire, schedule and ride along with drivers',
      'Design routes and review on-time results',
      'Plan vehicle service, registration and replacement',
      'Keep driver files and logs ready for an audit',
      'Investigate accidents and control fuel costs',
    ],
    requirements: [
      'Experience supervising drivers',
      'Knowledge of transport safety rules',
      'Quick decisions when a vehicle is down',
      'Comfort with tracking software',
    ],
    questions: [
      createRequiredExperienceQuestion('transportation management'),
      createTextQuestion('How large a fleet have you managed?'),
    ],
  },
  {
    title: 'Driving Instructor',
    aliases:
      'driver instructor, driver education, driving teacher, driving school instructor, behind wheel instructor, cdl instructor',
    keywords: 'driving driver',
    introduction: 'You’ll turn nervous beginners into drivers you would be glad to share the road with.',
    duties: [
      'Give lessons in a car with dual controls',
      'Build from parking lots to highways at each student’s pace',
      'Teach road rules and how to spot hazards',
      'Run practice road tests',
      'Record progress and tell families what to practice',
    ],
    requirements: [
      'A clean driving record',
      'An instructor’s license, or eligibility for one',
      'A calm voice and quick reactions',
      'Patience with repeated mistakes',
    ],
    questions: [createExperienceQuestion('teaching'), createYesNoQuestion('Do you have a clean driving record?')],
  },
  {
    title: 'Flyer Distributor',
    aliases: 'sign waving, sign waver, sign holder, sign spinner, door hanger, sign walker, sign twirler, sign person',
    keywords: 'flyer leaflet waver',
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
    title: 'Ramp Agent',
    aliases: 'aircraft fueler, line service technician, baggage handler, fueler, ground handler',
    keywords: 'aircraft',
    introduction: 'You’ll turn aircraft around safely and on time, working as part of a crew on the apron.',
    duties: [
      'Marshal arriving aircraft and set chocks and cones',
      'Load and unload bags and cargo to the plan',
      'Test fuel and pump the quantity ordered',
      'Drive tugs, belt loaders and service carts',
      'Check the ramp for debris and report any damage',
    ],
    requirements: [
      'Strict attention to safety procedures',
      'The ability to lift heavy bags in any weather',
      'A valid driver’s license',
      'Eligibility for an airport security badge',
    ],
    questions: [createExperienceQuestion('airport'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Deckhand',
    aliases: 'boat crew, sailing crew, dock hand, dock attendant, marina attendant',
    keywords: 'marina boat',
    introduction: 'You’ll handle the lines and look after the boat and everyone aboard, from casting off to tying up.',
    duties: [
      'Rig fenders and work the lines when docking',
      'Help passengers board and give the safety briefing',
      'Stand lookout and follow the captain’s orders',
      'Scrub decks and keep gear stowed',
      'Fuel, pump out and help with routine upkeep',
    ],
    requirements: [
      'Steady footing on the water',
      'The ability to swim',
      'Knowledge of basic knots, or readiness to learn them',
      'Quick reactions in an emergency drill',
    ],
    questions: [createExperienceQuestion('boating'), createYesNoQuestion('Can you swim?')],
  },
  {
    title: 'Valet Supervisor',
    aliases: 'valet manager, parking manager, parking supervisor, valet captain, garage manager',
    keywords: 'parking valet',
    introduction: 'You’ll run the curb, keeping the line of cars short and every key accounted for.',
    duties: [
      'Schedule attendants and assign their posts',
      'Plan where cars go when the lot fills',
      'Train new hires in safe driving and guest greeting',
      'Reconcile tickets, keys and cash after each shift',
      'Investigate damage claims and speak with the owner',
    ],
    requirements: [
      'Experience in valet or parking operations',
      'A clean driving record',
      'Composure when everyone leaves at once',
      'Fairness in directing a team',
    ],
    questions: [
      createRequiredExperienceQuestion('valet or parking'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
];
