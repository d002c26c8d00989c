import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const OUTDOOR_TEMPLATES: JobTemplate[] = [
  {
    title: 'Landscaper',
    aliases:
      'gardener, groundskeeper, landscape maintenance, landscape laborer, grounds maintenance, jardinero, greenskeeper, landscape worker, landscape helper, lawn care, yard work, landscaping laborer, grounds crew, grounds worker, lawn maintenance, landscape technician, landscape installer, landscape construction, gardner, paisajista, grounds maintenance laborer, golf course maintenance, park maintenance, yard cleanup, yard help',
    keywords:
      'landscape landscaping gardening garden lawn grounds mowing weeding jardineria groundskeeping mow weed grass yardwork',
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
    title: 'Landscape Crew Supervisor',
    aliases:
      'landscape foreman, landscape supervisor, landscaping foreman, landscape crew leader, grounds supervisor, landscape manager, landscape construction foreman, landscape maintenance foreman, landscape maintenance supervisor, landscaper foreman, landscape maintenance crew leader',
    keywords: 'landscape landscaping lawn grounds garden gardener',
    introduction: 'You’ll lead a crew from one property to the next and answer for how each looks when you drive away.',
    duties: [
      'Plan the route and load the right plants and equipment',
      'Work beside the crew and set the pace',
      'Lay out planting and grading from a plan',
      'Train new hands to use machines safely',
      'Walk the job with the client and record time and materials',
    ],
    requirements: [
      'Experience leading outdoor work',
      'Knowledge of local plants and turf',
      'The ability to tow a trailer',
      'A valid driver’s license',
    ],
    questions: [
      createRequiredExperienceQuestion('landscaping'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Irrigation Technician',
    aliases: 'irrigation installer, irrigation specialist, landscape irrigation',
    keywords: 'irrigation sprinkler',
    introduction: 'You’ll get water to every plant that needs it and keep it off the sidewalk.',
    duties: [
      'Run each zone and check its coverage',
      'Find and repair broken pipe, heads and drip line',
      'Trace wiring faults and rebuild valves',
      'Program controllers for the season',
      'Trench and install new systems',
    ],
    requirements: [
      'An understanding of pressure and flow',
      'Skill with a multimeter',
      'Willingness to dig',
      'A valid driver’s license',
      'Knowledge of how much water different plantings need',
    ],
    questions: [
      createRequiredExperienceQuestion('irrigation'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
  {
    title: 'Tree Trimmer',
    aliases: 'tree climber, arborist, tree worker, groundsman, tree care, tree service',
    keywords: 'tree pruning',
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
  {
    title: 'Farm Worker',
    aliases:
      'farmhand, ranch hand, farm laborer, farm labor, farm helper, vineyard worker, nursery worker, field worker',
    keywords: 'farm ranch harvest greenhouse agricultural vineyard',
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
    title: 'Stable Hand',
    aliases: 'horse groom, barn hand, stall cleaner, barn help, stable help, wrangler',
    keywords: 'horse stable equine barn equestrian',
    introduction: 'You’ll give our horses the steady daily care that keeps them sound and calm.',
    duties: [
      'Muck out stalls and lay fresh bedding',
      'Feed hay, grain and supplements from the chart',
      'Turn horses out and bring them in',
      'Groom, blanket and check for cuts or lameness',
      'Scrub water buckets and drag the arena',
    ],
    requirements: [
      'Confidence handling horses on the ground',
      'Strength for bales and wheelbarrows',
      'Reliability in any weather',
      'The habit of latching every gate',
    ],
    questions: [createRequiredExperienceQuestion('horse care'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Snow Removal Worker',
    aliases: 'snow removal, snow shoveler, plow driver, snow plow operator, snow plow driver',
    keywords: 'snow plow shoveling',
    introduction: 'When a storm comes through, you’ll have our customers’ lots and walks safe before they need them.',
    duties: [
      'Clear an assigned route by plow, blower or shovel',
      'Spread salt or sand on steps, ramps and crossings',
      'Pile snow away from drains, hydrants and sight lines',
      'Log the time and conditions at each property',
      'Refuel and check the equipment for the next storm',
    ],
    requirements: [
      'Readiness to come out on short notice',
      'Stamina in the cold and dark',
      'Care around curbs and parked cars',
      'Dependable transportation in bad weather',
    ],
    questions: [createExperienceQuestion('snow removal'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Plant Care Technician',
    aliases:
      'plant health care, interior plant, plant technician, horticulturist, horticulture technician, spray technician, plant maintenance technician, turf technician',
    keywords: 'horticulture horticultural ipm',
    introduction: 'You’ll keep our clients’ plants thriving, and spot trouble while it is still easy to treat.',
    duties: [
      'Visit each account on your route and inspect every plant',
      'Water, feed, prune and clean according to its needs',
      'Identify pests and diseases and treat them as the label directs',
      'Replace plants that won’t recover',
      'Record treatments and advise the client on care',
    ],
    requirements: [
      'Knowledge of plants and their common problems',
      'An applicator’s license where the work requires one',
      'The self-direction to run a route alone',
      'A valid driver’s license',
    ],
    questions: [createExperienceQuestion('plant care'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
];
