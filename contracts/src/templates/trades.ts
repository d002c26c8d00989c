import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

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
      createExperienceQuestion('electrical'),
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
    questions: [createYesNoQuestion('Do you hold a current plumbing license?'), createExperienceQuestion('plumbing')],
  },
  {
    title: 'HVAC Technician',
    keywords: 'heating cooling air conditioning furnace refrigeration',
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
    title: 'Carpenter',
    keywords: 'carpentry framing builder construction joiner remodel',
    introduction:
      'You’ll build things that are square, solid and meant to last, from the framing nobody sees to the trim everybody does.',
    duties: [
      'Measure, lay out and cut from drawings and site conditions',
      'Frame walls, floors and roofs',
      'Hang doors and fit windows, cabinets and trim',
      'Work out material lists and flag problems before they cost time',
      'Coordinate with other trades and keep the site safe and orderly',
    ],
    requirements: [
      'Experience in rough or finish carpentry',
      'Skill and care with hand and power tools',
      'The ability to read plans and do jobsite math',
      'High standards for your own work, whether or not anyone is checking it',
    ],
    questions: [
      createExperienceQuestion('carpentry'),
      createTextQuestion('What kinds of projects have you worked on?'),
    ],
  },
  {
    title: 'Landscaper',
    keywords: 'gardener lawn grounds yard laborer groundskeeper',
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
    keywords: 'automotive car technician garage repair lube',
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
      createExperienceQuestion('auto repair'),
      createTextQuestion('Which certifications do you hold, if any?'),
    ],
  },
];
