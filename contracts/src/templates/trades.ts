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
    aliases: 'electricista, wireman, electrical technician, electrical foreman',
    keywords: 'electrical electric wiring',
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
    title: 'Apprentice Electrician',
    aliases: 'electrician apprentice, electrical apprentice, electrician helper, electrical helper',
    introduction: 'You’ll learn the electrical trade on real jobs, beside someone who will explain why as well as how.',
    duties: [
      'Pull wire and bend and hang conduit',
      'Mount boxes, fixtures and devices under supervision',
      'Dig trenches and drill paths for cable',
      'Keep the van stocked and tools accounted for',
      'Log your training and study the code',
    ],
    requirements: [
      'A serious interest in earning a license',
      'Basic math and skill with hand tools',
      'Comfort on ladders and in crawl spaces',
      'The habit of asking before you guess',
    ],
    questions: [createExperienceQuestion('construction'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Plumber',
    aliases: 'plomero, pipefitter, drain technician, plumbing technician, sewer technician, rooter technician',
    keywords: 'plumbing pipe drain sewer',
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
    title: 'Apprentice Plumber',
    aliases: 'plumber apprentice, plumbing apprentice, plumber helper, plumbing helper, plumbing laborer',
    introduction: 'You’ll start with the digging and carrying, and work up to running a plumbing call of your own.',
    duties: [
      'Bring in tools and materials and protect the customer’s floors',
      'Measure, cut and prepare pipe',
      'Help set fixtures and water heaters',
      'Expose buried lines and run the drain machine',
      'Clean up and restock the truck after each call',
    ],
    requirements: [
      'The wish to make plumbing your career',
      'Willingness to get wet and dirty',
      'Mechanical sense',
      'Good manners in other people’s homes',
    ],
    questions: [createExperienceQuestion('construction'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'HVAC Technician',
    aliases:
      'hvac installer, hvac mechanic, refrigeration technician, refrigeration mechanic, ac technician, ac repair, duct cleaning',
    keywords: 'hvac heating cooling conditioning furnace refrigeration duct boiler ac ducting',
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
    title: 'Maintenance Technician',
    aliases:
      'handyman, handyperson, maintenance worker, maintenance mechanic, facilities technician, maintenance person, maintenance engineer, building engineer, maintenance man, maintenance assistant, maintenance staff, handywoman, caretaker, facilities assistant, building maintenance, apartment maintenance, general maintenance, maintenance lead, tradesman, facilities staff, facilities specialist, facilities worker, hotel engineer, maintenance specialist, home improvement technician, home repair, make ready, turnover technician, property preservation',
    keywords: 'maintenance facility handy mantenimiento',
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
    title: 'Maintenance Supervisor',
    aliases:
      'maintenance manager, facilities manager, maintenance director, facilities director, facilities supervisor, chief engineer, building manager, facilities coordinator, building superintendent, building services coordinator',
    keywords: 'maintenance facility',
    introduction: 'You’ll keep our buildings safe and working, and plan the upkeep that prevents emergencies.',
    duties: [
      'Rank work orders and assign them to the crew',
      'Schedule preventive service for roofs, boilers and alarms',
      'Get bids from contractors and check their work',
      'Keep inspection and safety records current',
      'Manage the repair budget and the parts room',
    ],
    requirements: [
      'Hands-on knowledge of building systems',
      'Experience directing a crew or vendors',
      'Sound judgment in an emergency',
      'Clear updates for the people affected',
    ],
    questions: [
      createRequiredExperienceQuestion('building maintenance'),
      createTextQuestion('Which trade certificates do you hold, if any?'),
    ],
  },
  {
    title: 'Field Service Technician',
    aliases:
      'field technician, appliance technician, service technician, repair technician, appliance repair, equipment technician, vending technician, pump technician, field service, appliance installer, espresso technician, coffee technician',
    keywords: 'appliance repair vending',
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
    title: 'Installer',
    aliases:
      'installation technician, furniture installer, cabinet installer, closet installer, window covering installer, blind installer, awning installer, sign installer, modular installer, countertop installer',
    keywords: 'installation install shelving blinds awning cubicle',
    introduction:
      'You’ll take our products the last step, from boxes on the truck to fitted, level and working at the customer’s place.',
    duties: [
      'Check parts and measurements before you leave the shop',
      'Assemble, mount and anchor to the drawings',
      'Adjust for walls and floors that aren’t square',
      'Test the finished work and show the customer how it operates',
      'Remove packaging and get the job signed off',
    ],
    requirements: [
      'Skill with a tape, level and power tools',
      'The ability to follow a manufacturer’s instructions',
      'A knack for solving fit problems on the spot',
      'A considerate manner on other people’s property',
    ],
    questions: [createExperienceQuestion('installation'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Solar Installer',
    aliases: 'solar technician, pv installer, solar installation',
    keywords: 'solar photovoltaic pv',
    introduction: 'You’ll put solar systems on roofs and leave each one watertight, tidy and producing power.',
    duties: [
      'Lay out arrays from the plan set',
      'Anchor and flash the racking',
      'Set modules and manage the wiring beneath them',
      'Help mount inverters, batteries and conduit',
      'Photograph the finished system for inspection',
    ],
    requirements: [
      'Comfort on steep roofs in the heat',
      'Strict use of fall protection',
      'Skill with power tools',
      'Some roofing or electrical knowledge',
    ],
    questions: [
      createExperienceQuestion('solar or roofing'),
      createYesNoQuestion('Are you comfortable working at heights?'),
    ],
  },
  {
    title: 'Low Voltage Technician',
    aliases:
      'cable installer, cable technician, alarm installer, alarm technician, satellite installer, satellite technician, cabling technician, tv installer, security installer, telecom technician, fiber technician, satellite installation',
    keywords: 'voltage cable cabling alarm satellite cctv fiber telecom',
    introduction: 'You’ll install the cabling and devices behind our customers’ networks, cameras and alarms.',
    duties: [
      'Route and label cable through walls and ceilings',
      'Terminate and test copper, coax and fiber',
      'Mount and aim cameras, sensors and access points',
      'Configure the equipment and trace signal faults',
      'Show customers how to use the system',
    ],
    requirements: [
      'Neat cable work',
      'A basic grasp of networking',
      'Comfort in attics and on ladders',
      'A valid driver’s license',
    ],
    questions: [createExperienceQuestion('cabling'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Audio Visual Technician',
    aliases:
      'av technician, av installer, audio technician, sound technician, sound engineer, home theater installer, lighting technician',
    keywords: 'av audiovisual audio',
    introduction:
      'You’ll make sure that everyone in the room can see and hear, and that nobody has to think about the equipment.',
    duties: [
      'Set up microphones, speakers, displays and projectors',
      'Run sound checks and test each presenter’s laptop',
      'Mix audio and switch video during events',
      'Trace hum, feedback and lost signals quickly',
      'Maintain and inventory the gear',
    ],
    requirements: [
      'An understanding of signal flow',
      'Calm troubleshooting in front of an audience',
      'Tidy, safe cable runs',
      'The ability to move heavy cases',
    ],
    questions: [
      createRequiredExperienceQuestion('audio or video'),
      createTextQuestion('Which consoles and systems have you used?'),
    ],
  },
  {
    title: 'Garage Door Technician',
    aliases: 'garage door, gate installer, gate technician, overhead door, automatic gate, door technician',
    introduction:
      'You’ll install and repair the doors and gates that our customers count on every time they leave home.',
    duties: [
      'Hang door sections and set tracks level',
      'Wind and replace springs and cables safely',
      'Install and program openers and gate operators',
      'Test photo eyes and reversing systems',
      'Explain repair options and collect payment',
    ],
    requirements: [
      'Strong mechanical sense',
      'Respect for parts under tension',
      'Basic wiring skills',
      'A valid driver’s license',
    ],
    questions: [createExperienceQuestion('door or gate'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Locksmith',
    aliases: 'lock technician',
    keywords: 'lock',
    introduction: 'You’ll get people back through their own doors and make those doors harder for anyone else to open.',
    duties: [
      'Confirm ownership and open locks without damage',
      'Cut keys and rekey cylinders',
      'Install deadbolts, closers and exit hardware',
      'Program car keys and electronic locks',
      'Keep master key records secure',
    ],
    requirements: [
      'Fine skill with small mechanisms',
      'Any license that local law requires',
      'A reassuring manner on an urgent call',
      'A valid driver’s license',
    ],
    questions: [
      createRequiredExperienceQuestion('locksmithing'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Pest Control Technician',
    aliases: 'pest control, exterminator, wildlife control',
    keywords: 'pest termite fumigation',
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
    title: 'Fire Sprinkler Fitter',
    aliases: 'fire sprinkler, sprinkler fitter, fire protection technician, fire extinguisher technician',
    introduction: 'You’ll install and test the systems that have to work perfectly on the one day they are needed.',
    duties: [
      'Lay out mains and branch lines from approved drawings',
      'Cut, thread, groove and hang pipe',
      'Set heads, valves and risers to code',
      'Pressure test and flush finished systems',
      'Inspect existing systems and repair what fails',
    ],
    requirements: [
      'Pipe fitting experience',
      'Knowledge of fire protection codes',
      'Any certificate that your state requires',
      'Comfort on lifts and ladders',
    ],
    questions: [
      createRequiredExperienceQuestion('pipe fitting'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
];
