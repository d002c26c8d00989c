import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CONSTRUCTION_TEMPLATES: JobTemplate[] = [
  {
    title: 'General Laborer',
    aliases:
      'laborer, general labor, construction worker, construction labor, construction helper, skilled labor, day labor, general helper, manual labor, obrero, construction crew, shop helper, general worker, labor worker',
    keywords: 'labor construction demolition construccion scaffolding',
    introduction:
      'You’ll do the hands-on work that keeps a job moving, and make the day easier for every trade on the site.',
    duties: [
      'Unload materials and stage them where they’re needed',
      'Dig, backfill and compact by hand and with small machines',
      'Tear out old work and haul away debris',
      'Set up ladders, barriers and floor protection',
      'Hold, measure and fetch for the skilled trades',
    ],
    requirements: [
      'Reliability, since the crew can’t start without you',
      'The ability to do physical work outdoors, with or without accommodation',
      'Consistent use of protective gear',
      'Willingness to ask when an instruction isn’t clear',
    ],
    questions: [
      createYesNoQuestion('Can you get to job sites around the area?'),
      createTextQuestion('When could you start?'),
    ],
  },
  {
    title: 'Carpenter',
    aliases: 'framer, cabinet maker, woodworker, remodeler, carpintero, deck builder',
    keywords: 'carpentry framing joiner remodel remodeling deck cabinet woodworking woodshop millwork truss',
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
      createRequiredExperienceQuestion('carpentry'),
      createTextQuestion('What kinds of projects have you worked on?'),
    ],
  },
  {
    title: 'Painter',
    aliases: 'pintor',
    keywords: 'painting paint',
    introduction:
      'You’ll give our customers crisp lines and even finishes, knowing that most of a good paint job is the preparation.',
    duties: [
      'Mask and cover floors, fixtures and furniture',
      'Scrape, patch, sand, caulk and prime',
      'Cut in, roll and spray interiors and exteriors',
      'Match the coating to the surface and the weather',
      'Touch up, clean your tools and walk the job with the customer',
    ],
    requirements: [
      'A steady hand with a brush',
      'Patience for thorough surface preparation',
      'Safe habits on ladders and scaffolds',
      'Tidiness in occupied homes and businesses',
    ],
    questions: [
      createExperienceQuestion('professional painting'),
      createTextQuestion('Which spray equipment have you used?'),
    ],
  },
  {
    title: 'Flooring Installer',
    aliases: 'tile setter, tile installer, carpet installer, floor installer, tiler, floor layer, floor sander',
    keywords: 'flooring tile laminate hardwood lvp',
    introduction: 'You’ll lay floors that look right on the first day and still lie flat years later.',
    duties: [
      'Measure rooms and plan the layout and seams',
      'Pull up old flooring and level the subfloor',
      'Test for moisture and put down underlayment',
      'Cut and fit plank, tile or carpet around every corner',
      'Finish with grout, transitions and baseboards',
    ],
    requirements: [
      'Experience with at least one kind of flooring',
      'Accurate cuts and little waste',
      'Safe use of saws, adhesives and dust control',
      'Pride in the edges and closets as well as the middle of the room',
    ],
    questions: [
      createRequiredExperienceQuestion('flooring'),
      createTextQuestion('Which kinds of flooring have you installed?'),
    ],
  },
  {
    title: 'Drywall Finisher',
    aliases: 'drywall installer, taper, drywall hanger, plasterer',
    keywords: 'drywall sheetrock stucco plaster',
    introduction: 'You’ll leave walls and ceilings so smooth that nobody can find a seam once the paint is on.',
    duties: [
      'Measure, cut and hang board around openings and boxes',
      'Tape joints and set corner bead',
      'Coat and sand to the specified level of finish',
      'Patch damage and match existing textures',
      'Contain dust and leave rooms ready for primer',
    ],
    requirements: [
      'Skill with knives, pans and taping tools',
      'The habit of checking your work under a raking light',
      'Safe footing on stilts and scaffolds',
      'A realistic sense of drying times and schedules',
    ],
    questions: [createExperienceQuestion('drywall'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Roofer',
    aliases: 'roofing installer, roofing laborer, roofing foreman',
    keywords: 'roof roofing shingle waterproofing',
    introduction:
      'You’ll keep the weather out of our customers’ buildings, with the details done properly where leaks like to start.',
    duties: [
      'Tear off old roofing and replace damaged decking',
      'Lay underlayment, shingles, metal or membrane',
      'Flash chimneys, valleys and vents',
      'Trace leaks to their source and repair them',
      'Make the roof watertight each day and sweep the ground for nails',
    ],
    requirements: [
      'Comfort working at height',
      'Use of fall protection every time',
      'Knowledge of at least one roofing system',
      'Good judgment about heat, wind and coming rain',
    ],
    questions: [createExperienceQuestion('roofing'), createYesNoQuestion('Are you comfortable working at height?')],
  },
  {
    title: 'Siding and Gutter Installer',
    aliases: 'siding installer, gutter installer',
    keywords: 'siding gutter',
    introduction: 'You’ll give houses an exterior that sheds water and looks straight from the street.',
    duties: [
      'Strip old cladding and repair the sheathing',
      'Install house wrap and flash every opening',
      'Cut and hang siding, soffit and trim',
      'Form seamless gutters and set them to the right pitch',
      'Run downspouts and clear the site of scraps',
    ],
    requirements: [
      'Accurate measuring and cutting',
      'Comfort on ladders and planks',
      'Skill with snips and a brake',
      'Willingness to work outdoors',
    ],
    questions: [
      createExperienceQuestion('exterior construction'),
      createYesNoQuestion('Are you comfortable working at heights?'),
    ],
  },
  {
    title: 'Glazier',
    aliases:
      'glass installer, window installer, shower door installer, glass technician, auto glass, door installer, window technician, window and door',
    keywords: 'glass glazing windshield',
    introduction: 'You’ll measure, cut and set glass so that it fits the first time and never leaks.',
    duties: [
      'Measure openings and make templates',
      'Cut, edge and carry glass safely',
      'Remove broken panes and old frames',
      'Set, shim and seal windows, mirrors and enclosures',
      'Adjust hardware and clean the finished work',
    ],
    requirements: [
      'Precision with a tape and a level',
      'Steady handling of heavy, fragile loads',
      'A neat bead of sealant',
      'A valid driver’s license',
      'Patience with openings that are out of square',
    ],
    questions: [createExperienceQuestion('glass'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Fence Installer',
    aliases: 'fence builder, fence erector, fence laborer',
    keywords: 'fence fencing',
    introduction: 'You’ll build fences that stay plumb, with gates that still latch years later.',
    duties: [
      'Mark the line and check for buried utilities',
      'Tear out and haul away old fencing',
      'Dig holes and set posts in concrete',
      'Fit rails, boards, panels or chain link to the slope',
      'Hang and adjust gates',
    ],
    requirements: [
      'Stamina for digging and lifting outdoors',
      'Skill with saws, augers and a string line',
      'Care for the customer’s yard',
      'A valid driver’s license',
      'An eye for a straight line over uneven ground',
    ],
    questions: [
      createExperienceQuestion('fencing or carpentry'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Insulation Installer',
    aliases: 'weatherization technician, spray foam installer, insulator, attic technician',
    keywords: 'insulation weatherization attic',
    introduction: 'You’ll make buildings warmer, quieter and cheaper to run by sealing the places that nobody sees.',
    duties: [
      'Remove old or soiled material from attics and crawl spaces',
      'Seal gaps around pipes, ducts and fixtures',
      'Fit batts and blow loose fill to the specified depth',
      'Install baffles and vapor barriers',
      'Protect living areas from dust',
    ],
    requirements: [
      'Comfort in tight, hot spaces',
      'Willingness to wear a respirator',
      'Thoroughness where the work will be hidden',
      'Skill with basic hand tools',
    ],
    questions: [createExperienceQuestion('construction'), createTextQuestion('When could you start?')],
  },
];
