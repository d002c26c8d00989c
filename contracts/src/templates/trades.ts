import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const TRADES_TEMPLATES: JobTemplate[] = [
  {
    title: 'Electrician',
    keywords: 'electrical wiring journeyman',
    introduction:
      'You’ll install and repair electrical systems for our customers, with work that is safe, neat and ready for inspection.',
    duties: [
      'Run conduit and cable, and install panels, outlets and lighting',
      'Trace faults with test equipment and explain the repair options',
      'Read plans and wiring diagrams and work to the current code',
      'Follow lockout procedures on every job',
      'Record time and materials and leave each site clean',
    ],
    requirements: [
      'The electrical license that this work requires locally',
      'Experience with both new installations and service calls',
      'A methodical approach to troubleshooting',
      'Courtesy in customers’ homes and businesses, and with other trades on site',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current electrical license?'),
      createRequiredExperienceQuestion('electrical'),
    ],
  },
  {
    title: 'Plumber',
    keywords: 'plumbing pipe drain pipefitter journeyman',
    introduction:
      'People call us when water is where it shouldn’t be. You’ll find the cause, fix it properly and leave them confident in the repair.',
    duties: [
      'Diagnose and repair leaks, blockages and pressure problems',
      'Install fixtures, water heaters and supply and drain lines',
      'Join copper, PEX and PVC to code, and test your work',
      'Explain the options and the cost before you begin',
      'Protect the work area, clean up and write clear job notes',
    ],
    requirements: [
      'The plumbing license that this work requires locally',
      'Experience in service, remodeling or new construction',
      'Patience for problems hidden behind walls and under floors',
      'A valid driver’s license for travel between jobs',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current plumbing license?'),
      createRequiredExperienceQuestion('plumbing'),
    ],
  },
  {
    title: 'HVAC Technician',
    aliases: 'hvac installer, hvac mechanic, hvac',
    keywords: 'heating cooling air conditioning furnace refrigeration ac duct',
    introduction:
      'You’ll keep our customers warm in winter and cool in summer by servicing, repairing and installing their equipment.',
    duties: [
      'Diagnose faults in furnaces, heat pumps and air conditioners',
      'Carry out seasonal maintenance and safety checks',
      'Install equipment, ductwork and thermostats to specification',
      'Recover, charge and log refrigerant correctly',
      'Explain what you found in plain words and document each visit',
    ],
    requirements: [
      'The certification required to handle refrigerants',
      'Confidence with gauges, meters and wiring diagrams',
      'Safe habits on roofs and in attics and crawl spaces',
      'A valid driver’s license for travel between service calls',
    ],
    questions: [createYesNoQuestion('Are you certified to handle refrigerants?'), createExperienceQuestion('HVAC')],
  },
  {
    title: 'Landscaper',
    aliases: 'gardener, groundskeeper, landscape maintenance, landscape laborer, grounds maintenance',
    keywords:
      'landscape landscaping gardening lawn care grounds yard mowing grass irrigation yardwork weeding planting',
    introduction:
      'You’ll work outdoors with a crew to keep our customers’ lawns and gardens healthy, and see the difference at the end of every job.',
    duties: [
      'Mow, edge, trim and clear lawns and paths',
      'Plant, prune, weed and mulch beds',
      'Lay sod and help with paving and irrigation repairs',
      'Load the trailer and look after mowers and hand tools',
      'Notice pests, disease or damage and tell the crew lead',
    ],
    requirements: [
      'A liking for physical work in all kinds of weather',
      'Safe handling of powered equipment, or willingness to learn it',
      'Respect for customers’ property, pets and neighbors',
      'An eye for the straight edge and the swept path that finish a job',
    ],
    questions: [createExperienceQuestion('landscaping'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Auto Mechanic',
    aliases: 'mechanic, auto technician, automotive technician, lube technician, tire technician',
    keywords: 'automotive car technician diesel lube tire',
    introduction:
      'You’ll find out what is really wrong with a vehicle, fix it right the first time and help us keep our customers’ trust.',
    duties: [
      'Diagnose engine, electrical and drivability problems',
      'Repair brakes, steering, suspension and cooling systems',
      'Carry out scheduled maintenance and inspections',
      'Road test vehicles before and after a repair',
      'Write up findings and parts so that customers get an accurate estimate',
    ],
    requirements: [
      'Hands-on repair experience across several makes',
      'Confidence with scan tools and service manuals',
      'Honesty about what needs doing now and what can wait',
      'A valid driver’s license and safe habits around lifts and fluids',
    ],
    questions: [
      createRequiredExperienceQuestion('auto repair'),
      createTextQuestion('Which certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Maintenance Technician',
    aliases: 'handyman, handyperson, maintenance worker, maintenance mechanic, maintenance tech, facilities technician',
    keywords: 'repair facilities building apartment home improvement handymen handy',
    introduction:
      'You’ll be the one who fixes the drip, the door and the light that won’t come on, often all in the same morning.',
    duties: [
      'Work through repair requests in order of urgency',
      'Make minor plumbing, electrical and carpentry repairs',
      'Change filters, test alarms and keep up with preventive checks',
      'Patch, paint and ready spaces for their next occupant',
      'Tell us when a job calls for a licensed specialist',
    ],
    requirements: [
      'Practical skill across several trades',
      'Persistence in finding the cause of a problem',
      'Respect for the people whose space you’re working in',
      'The habit of writing down what you did and what you used',
    ],
    questions: [createExperienceQuestion('maintenance'), createTextQuestion('Which kinds of repairs are you best at?')],
  },
  {
    title: 'Field Service Technician',
    aliases: 'field technician, appliance technician',
    keywords: 'appliance washer dryer equipment repair locksmith',
    introduction:
      'You’ll go to our customers when their equipment stops working, and aim to have it running before you leave.',
    duties: [
      'Listen to the symptoms and test to confirm the fault',
      'Quote the repair before starting it',
      'Replace motors, boards, pumps and seals',
      'Keep track of the parts on your van',
      'Close each call with notes that the next technician can use',
    ],
    requirements: [
      'Electrical and mechanical troubleshooting skills',
      'Confidence with a multimeter and a schematic',
      'The ability to explain a fault without jargon',
      'A valid driver’s license for the service route',
    ],
    questions: [
      createExperienceQuestion('equipment repair'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Production Worker',
    aliases: 'assembler, machine operator',
    keywords: 'assembly manufacturing factory machine operator machinist cnc packaging',
    introduction: 'You’ll make the products that carry our name, and catch the faulty one before a customer does.',
    duties: [
      'Load materials and run machines to the work order',
      'Assemble parts in the specified sequence',
      'Measure samples and set aside anything out of tolerance',
      'Record output, scrap and downtime',
      'Clean and change over your station between runs',
    ],
    requirements: [
      'Concentration through repeated tasks',
      'The ability to read gauges and written instructions',
      'Respect for machine guards and lockout rules',
      'Readiness to stop the line when something looks wrong',
    ],
    questions: [createExperienceQuestion('manufacturing'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Auto Body Technician',
    aliases: 'auto painter',
    keywords: 'collision dent refinisher',
    introduction: 'You’ll take a damaged vehicle and return it with no sign that anything ever happened.',
    duties: [
      'Tear down damaged areas and document what is hidden',
      'Straighten, repair or replace panels',
      'Fill, block and prime for refinishing',
      'Follow the manufacturer’s structural repair procedures',
      'Reassemble and check gaps, lights and sensors',
    ],
    requirements: [
      'Hands-on collision repair experience',
      'An eye and a hand for a true body line',
      'Skill with steel, aluminum and plastics',
      'Careful use of respirators and shop chemicals',
    ],
    questions: [
      createRequiredExperienceQuestion('auto body'),
      createTextQuestion('Which certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Farm Worker',
    keywords: 'farmhand ranch hand harvest greenhouse stable barn agricultural',
    introduction:
      'You’ll work with the seasons, doing the daily jobs that keep everything on our land growing and healthy.',
    duties: [
      'Sow, transplant, water and weed',
      'Harvest, wash and pack for market',
      'Feed and check on any animals in your care',
      'Mend fences, hoses and shelters',
      'Run and grease tractors and small equipment',
    ],
    requirements: [
      'Willingness to work in mud, heat and cold',
      'Gentle handling of plants and animals',
      'Caution around machinery',
      'The dependability that living things need every day',
    ],
    questions: [createExperienceQuestion('farm or ranch'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Pest Control Technician',
    keywords: 'exterminator termite',
    introduction:
      'You’ll work out how pests are getting in, deal with them safely and help our customers keep them out.',
    duties: [
      'Inspect buildings and identify the pest',
      'Apply treatments exactly as the label directs',
      'Set and check traps and bait stations',
      'Seal entry points and advise on prevention',
      'Log every product and quantity that you use',
    ],
    requirements: [
      'An applicator license, where one is required',
      'Comfort in attics and crawl spaces',
      'Care around children, pets and food',
      'A reassuring, discreet manner with customers',
    ],
    questions: [
      createYesNoQuestion('Do you hold a pesticide applicator license?'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Screen Printer',
    keywords: 'printing print press embroidery',
    introduction:
      'You’ll put our customers’ designs on shirts and signs, with the last piece of a run as sharp as the first.',
    duties: [
      'Coat, expose and reclaim screens',
      'Mix inks to match the approved proof',
      'Register each color and pull a test print',
      'Run the press and check the cure',
      'Count and pack orders by size and style',
    ],
    requirements: [
      'An eye for slight shifts in color or alignment',
      'A consistent rhythm over a long run',
      'Safe handling of inks and solvents',
      'The habit of reading the whole work order first',
    ],
    questions: [createExperienceQuestion('printing'), createTextQuestion('Which presses have you run?')],
  },
];
