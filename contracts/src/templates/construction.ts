import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CONSTRUCTION_TEMPLATES: JobTemplate[] = [
  {
    title: 'Carpenter',
    aliases: 'framer, cabinet maker, woodworker, remodeler',
    keywords: 'carpentry framing builder joiner remodel remodeling deck',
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
    title: 'General Laborer',
    aliases: 'laborer, general labor, construction worker',
    keywords: 'labor construction helper demolition jobsite manual cleanup',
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
    title: 'Painter',
    keywords: 'paint painting',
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
    title: 'Installer',
    aliases: 'installation technician',
    keywords: 'installation install furniture cabinet shelving blinds solar insulation fence cable voltage',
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
    title: 'Flooring Installer',
    aliases: 'tile setter, tile installer, carpet installer, floor installer',
    keywords: 'tile setter carpet laminate vinyl hardwood lvp tiler sander',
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
    aliases: 'drywall installer',
    keywords: 'sheetrock taper hanger plasterer',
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
    keywords: 'roof roofing shingle gutter siding',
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
    title: 'Concrete Finisher',
    aliases: 'mason, bricklayer',
    keywords: 'masonry cement paving asphalt',
    introduction:
      'You’ll place and finish slabs, walks and footings, where there is one chance to get it right before it sets.',
    duties: [
      'Grade the base and set forms to the right slope',
      'Tie rebar and lay mesh',
      'Place, screed and float each pour',
      'Edge, joint and trowel or broom the surface',
      'Cure the work, strip the forms and wash down tools',
    ],
    requirements: [
      'A feel for when concrete is ready to finish',
      'The ability to read a level and a string line',
      'Urgency and teamwork when the truck arrives',
      'Care around wet cement and silica dust',
    ],
    questions: [createExperienceQuestion('concrete or masonry'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Welder',
    aliases: 'fabricator',
    keywords: 'welding fabrication tig mig metal fitter',
    introduction: 'You’ll turn drawings and raw stock into parts that fit the first time and hold for good.',
    duties: [
      'Read prints and weld symbols',
      'Cut, bevel, fit and tack assemblies',
      'Set up the machine for the metal and the joint',
      'Inspect welds and grind them to the required finish',
      'Look after torches, leads and gas cylinders',
    ],
    requirements: [
      'Sound welds in at least one process',
      'Accurate measuring and control of distortion',
      'Strict habits around fumes, fire and eye protection',
      'The honesty to cut out a bad weld and redo it',
    ],
    questions: [
      createExperienceQuestion('welding'),
      createTextQuestion('Which processes and metals have you worked with?'),
    ],
  },
  {
    title: 'Construction Supervisor',
    aliases: 'construction foreman, superintendent',
    keywords: 'foreman site',
    introduction:
      'You’ll run the job site, so that the right people and materials are there each morning and the work passes inspection.',
    duties: [
      'Lay out the day’s work for the crew',
      'Sequence subcontractors, deliveries and inspections',
      'Check the work against plans and specifications',
      'Lead safety talks and correct hazards on the spot',
      'Keep a daily log and raise changes before they’re built',
    ],
    requirements: [
      'Field experience and time spent leading a crew',
      'Confidence reading a full set of drawings',
      'The foresight to plan several weeks ahead',
      'Straight talk with owners, inspectors and trades',
    ],
    questions: [
      createRequiredExperienceQuestion('crew leadership'),
      createTextQuestion('What is the largest project you have run?'),
    ],
  },
  {
    title: 'Estimator',
    keywords: 'estimating takeoff appraiser',
    introduction:
      'You’ll work out what a job will really take, so that our quotes win the work and still cover the cost of doing it well.',
    duties: [
      'Inspect the job and pin down its scope',
      'Work out quantities from plans and measurements',
      'Gather prices from suppliers and subcontractors',
      'Write quotes that say what is and isn’t included',
      'Compare finished jobs with their estimates',
    ],
    requirements: [
      'Firsthand knowledge of how the work gets done',
      'Careful arithmetic and good spreadsheet habits',
      'A nose for hidden costs',
      'Confidence in walking a customer through a price',
    ],
    questions: [createExperienceQuestion('estimating'), createTextQuestion('What kinds of jobs have you priced?')],
  },
  {
    title: 'Tree Trimmer',
    aliases: 'tree climber, arborist',
    keywords: 'pruning',
    introduction:
      'You’ll prune and remove trees close to houses, fences and wires, bringing every limb down exactly where the crew planned it.',
    duties: [
      'Check each tree and drop zone for hazards',
      'Climb with rope and saddle, or work from a bucket',
      'Prune for health, shape and clearance',
      'Rig and lower heavy limbs in sections',
      'Run the chipper and stump grinder, and rake the site',
    ],
    requirements: [
      'Experience with chainsaws and rigging',
      'A good head for heights',
      'Strict habits with ropes and protective gear',
      'Clear signals to the crew on the ground',
    ],
    questions: [
      createRequiredExperienceQuestion('tree work'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
];
