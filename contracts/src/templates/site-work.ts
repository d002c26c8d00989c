import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const SITE_WORK_TEMPLATES: JobTemplate[] = [
  {
    title: 'Concrete Finisher',
    aliases: 'concrete worker, cement mason, concrete foreman, concrete polisher, sidewalk repair, concrete repair',
    keywords: 'concrete cement sidewalk',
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
    title: 'Mason',
    aliases: 'bricklayer, stonemason, paver installer, hardscape installer, hod carrier, stone setter, stone installer',
    keywords: 'masonry brick hardscape',
    introduction:
      'You’ll lay brick, block and stone that will be standing long after the rest of the job is forgotten.',
    duties: [
      'Set out courses and corners from the drawings',
      'Mix mortar to the right consistency and color',
      'Cut and lay units level, plumb and on bond',
      'Build in ties, lintels and weep holes',
      'Tool the joints and repoint older work',
    ],
    requirements: [
      'Experience with a trowel and a line',
      'An eye for pattern',
      'Strength for repeated lifting',
      'Safe habits on scaffolding',
    ],
    questions: [createRequiredExperienceQuestion('masonry'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Paving Worker',
    aliases: 'asphalt laborer, paving laborer, asphalt worker, asphalt raker, striper',
    keywords: 'paving asphalt sealcoating striping',
    introduction: 'You’ll help lay driveways, lots and roads that drain well and ride smoothly.',
    duties: [
      'Set cones and signs around the work zone',
      'Saw cut and dig out failed pavement',
      'Shovel, rake and compact hot mix to grade',
      'Fill cracks and apply sealer',
      'Lay out and paint stall lines',
    ],
    requirements: [
      'Stamina for hot outdoor work',
      'Alertness around traffic and machines',
      'An eye for slope',
      'The ability to keep pace with a crew',
      'Strict use of protective gear near hot material',
    ],
    questions: [createExperienceQuestion('paving'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Traffic Flagger',
    aliases: 'flagger, traffic control, crossing guard, traffic controller',
    keywords: 'flagging',
    introduction: 'You’ll keep drivers, pedestrians and crews safe wherever they have to share the road.',
    duties: [
      'Place signs and cones to the traffic plan',
      'Stop and release vehicles with clear signals',
      'Stay in radio contact with the other end of the zone',
      'Guide people on foot along a safe path',
      'Warn the crew of any vehicle that doesn’t slow down',
    ],
    requirements: [
      'Unbroken attention while standing for long periods',
      'Courtesy toward impatient drivers',
      'Willingness to work in all weather',
      'A certificate for the work, or readiness to earn one',
    ],
    questions: [createExperienceQuestion('traffic control'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Heavy Equipment Operator',
    aliases:
      'equipment operator, crane operator, excavator operator, backhoe operator, crane driver, loader operator, driller',
    keywords: 'excavator backhoe dozer crane excavation drilling skidsteer',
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
    title: 'Construction Supervisor',
    aliases:
      'construction foreman, superintendent, construction manager, site superintendent, foreman, general foreman, labor supervisor',
    keywords: 'construction jobsite remodeling roofing concrete painting',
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
    aliases: 'damage appraiser',
    keywords: 'estimating takeoff',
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
    title: 'Drafter',
    aliases: 'draftsperson, draftsman, cad designer, cad technician, cad operator, architectural designer',
    keywords: 'cad autocad drafting revit',
    introduction: 'You’ll turn sketches and field measurements into drawings that people can build from.',
    duties: [
      'Produce plans, sections and details to our standards',
      'Measure existing conditions on site',
      'Work redlines into each revision',
      'Assemble permit and shop drawing sets',
      'Keep the drawing files and title blocks in order',
    ],
    requirements: [
      'Fluency in a CAD program',
      'An understanding of how things are built',
      'Exact dimensioning',
      'Sample drawings that you can show',
    ],
    questions: [createRequiredExperienceQuestion('drafting'), createTextQuestion('Which CAD programs do you use?')],
  },
  {
    title: 'Building Inspector',
    aliases:
      'home inspector, field inspector, property inspector, special inspector, construction inspector, occupancy inspector',
    introduction: 'You’ll examine properties closely and tell people plainly what condition they are in.',
    duties: [
      'Examine structure, roofing and systems on site',
      'Compare what you find with plans and standards',
      'Photograph and measure each defect',
      'Write clear reports soon after the visit',
      'Answer questions from owners and contractors',
    ],
    requirements: [
      'Broad knowledge of construction',
      'Any certification that the work requires',
      'Comfort on ladders and in crawl spaces',
      'Independence of judgment',
    ],
    questions: [
      createRequiredExperienceQuestion('inspection or construction'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Stone Fabricator',
    aliases: 'countertop fabricator, granite fabricator, stone polisher, granite installer, slab fabricator',
    keywords: 'granite marble quartz slab',
    introduction: 'You’ll turn rough slabs into countertops with crisp edges and seams that are hard to find.',
    duties: [
      'Lay out templates to make the best of each slab’s pattern',
      'Cut pieces and sink openings on the saw',
      'Shape and polish edges by hand and by machine',
      'Glue miters and fill seams in a matching color',
      'Crate finished work and help set it on site',
    ],
    requirements: [
      'Experience with stone or a similar material',
      'Exact measuring',
      'Safe handling of very heavy pieces',
      'Strict use of wet cutting and dust protection',
    ],
    questions: [createExperienceQuestion('stone fabrication'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Safety Coordinator',
    aliases: 'safety manager, safety officer, safety supervisor, safety specialist, safety director, ehs specialist',
    keywords: 'osha',
    introduction: 'You’ll help our crews go home unhurt by finding hazards before they find someone.',
    duties: [
      'Walk work areas and have hazards corrected on the spot',
      'Lead orientations and short safety talks',
      'Inspect protective gear, ladders and first aid supplies',
      'Investigate injuries and near misses for their causes',
      'Keep the logs and written programs that the law requires',
    ],
    requirements: [
      'Knowledge of workplace safety standards',
      'Field experience that earns a crew’s respect',
      'The nerve to stop a job',
      'Clear incident reports',
    ],
    questions: [
      createRequiredExperienceQuestion('workplace safety'),
      createTextQuestion('Which safety certificates do you hold?'),
    ],
  },
];
