import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CARE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Caregiver',
    aliases:
      'home health aide, home care aide, personal care aide, care provider, direct support, direct care, personal attendant',
    keywords: 'home health care aide hha elder companion carer pca dsp ihss',
    introduction:
      'You’ll help our clients live safely and with dignity, and give their families the comfort of knowing that someone kind is there.',
    duties: [
      'Assist with bathing, dressing and moving around',
      'Prepare meals and help with laundry and light housekeeping',
      'Give medication reminders as the care plan sets out',
      'Offer conversation and company on errands and appointments',
      'Keep visit notes and report any change in health or mood',
    ],
    requirements: [
      'Patience, warmth and respect for each person’s routines',
      'Dependability, since clients plan their day around you',
      'Discretion with private information',
      'Experience caring for someone, professionally or in your own family',
    ],
    questions: [
      createRequiredExperienceQuestion('caregiving'),
      createYesNoQuestion('Do you have current CPR and first aid certification?'),
    ],
  },
  {
    title: 'Childcare Teacher',
    aliases:
      'preschool teacher, infant teacher, toddler teacher, daycare teacher, early childhood teacher, early childhood educator, ece teacher, montessori teacher, pre k teacher, associate teacher, preschool assistant teacher, childcare provider, childcare worker, childcare assistant, floater teacher, year old teacher, nursery teacher, preschool assistant, daycare assistant, preschool teaching, toddler caregiver, infant caregiver',
    keywords: 'daycare preschool nursery early infant toddler childhood montessori ece',
    introduction:
      'You’ll work with young children in a room where they feel safe, stay curious and learn through play.',
    duties: [
      'Plan and lead stories, art, music and outdoor play',
      'Supervise children closely at all times, indoors and out',
      'Help with meals, naps, diapers and toilet learning',
      'Guide behavior calmly and help children name their feelings',
      'Share each child’s day with their family and keep the required records',
    ],
    requirements: [
      'Experience caring for children in a group',
      'Knowledge of early childhood development',
      'Patience, playfulness and a steady voice',
      'The qualifications and clearances that local childcare licensing requires',
    ],
    questions: [
      createRequiredExperienceQuestion('childcare'),
      createYesNoQuestion('Do you have current pediatric CPR and first aid certification?'),
    ],
  },
  {
    title: 'Nanny',
    aliases: 'nannies, babysitter, au pair',
    keywords: 'babysitting sitter au pair',
    introduction:
      'You’ll look after children in their own home, keeping their days safe, steady and full of things to talk about at dinner.',
    duties: [
      'Plan play, reading and time outdoors to suit each child',
      'Prepare children’s meals and snacks',
      'Keep to the family’s routines for naps, baths and homework',
      'Get children to school and activities',
      'Tidy up together and tell parents how the day went',
    ],
    requirements: [
      'Experience caring for children',
      'Warmth, patience and consistent limits',
      'A level head in an emergency',
      'Respect for a family’s privacy and way of doing things',
    ],
    questions: [
      createYesNoQuestion('Do you have current pediatric CPR and first aid certification?'),
      createRequiredExperienceQuestion('childcare'),
    ],
  },
  {
    title: 'Tutor',
    aliases:
      'sat instructor, test prep instructor, math instructor, reading instructor, academic coach, esl teacher, esl instructor',
    keywords: 'teach math reading english esl academic tutoring',
    introduction:
      'You’ll find the point where a student got lost, and work from there until they can do it without you.',
    duties: [
      'Assess what each student knows and set goals together',
      'Prepare lessons and practice that fit those goals',
      'Explain an idea another way when the first doesn’t land',
      'Build study habits and test confidence',
      'Share progress with families in plain words',
    ],
    requirements: [
      'A thorough command of your subject',
      'Patience with mistakes and long pauses',
      'The skill of asking before telling',
      'Reliability in keeping every session',
    ],
    questions: [
      createTextQuestion('Which subjects and levels can you teach?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Veterinary Assistant',
    aliases: 'vet assistant, vet tech, veterinary technician',
    keywords: 'vet veterinarian animal hospital',
    introduction:
      'You’ll help our veterinarians treat patients who can’t say where it hurts, and reassure the people who love them.',
    duties: [
      'Hold and comfort animals during exams',
      'Record weights, symptoms and histories',
      'Set up for procedures and sterilize instruments',
      'Watch over, feed and clean up after recovering patients',
      'Go over home care instructions with owners',
    ],
    requirements: [
      'Low-stress handling of dogs and cats',
      'A strong stomach and a soft voice',
      'Precision in following medical instructions',
      'Compassion for owners facing hard decisions',
    ],
    questions: [createExperienceQuestion('animal care'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Pet Care Attendant',
    aliases: 'dog walker, pet sitter, dog sitter, dog handler, kennel attendant',
    keywords: 'dog walker sitter kennel boarding',
    introduction: 'You’ll keep the animals in our care safe, exercised and content until their people come back.',
    duties: [
      'Walk dogs and supervise play',
      'Feed each pet according to its owner’s instructions',
      'Wash bowls, bedding and runs',
      'Report limps, coughs or changes in appetite',
      'Give owners an update on how their pet did',
    ],
    requirements: [
      'The ability to read a dog’s body language',
      'Unfailing care with gates, doors and leashes',
      'Tolerance for noise, hair and wet weather',
      'Calm, kind handling of excited animals',
    ],
    questions: [createExperienceQuestion('pet care'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Case Manager',
    aliases: 'caseworker, social worker',
    keywords: 'advocate outreach',
    introduction:
      'You’ll help people work out what they need, find it and stay with it, at a point when that is hard to do alone.',
    duties: [
      'Meet clients and assess their needs and strengths',
      'Agree on a service plan with reachable steps',
      'Connect people with housing, health and other services',
      'Check in regularly and respond when a crisis comes',
      'Keep timely, objective case notes',
    ],
    requirements: [
      'Training or a background in human services',
      'Knowledge of local resources',
      'Respect for each client’s own choices',
      'Healthy professional boundaries',
    ],
    questions: [
      createExperienceQuestion('case management'),
      createTextQuestion('Which communities have you worked with?'),
    ],
  },
  {
    title: 'Camp Counselor',
    aliases: 'camp leader, camp staff, camp instructor, recreation leader',
    keywords: 'youth recreation activity activities',
    introduction:
      'You’ll lead a group of kids through days that they’ll want to tell someone about, and make sure nobody is left out.',
    duties: [
      'Run games, crafts and outdoor activities',
      'Count heads at every transition',
      'Help children settle disagreements',
      'Treat scrapes and report every incident',
      'Release each child only to an approved adult',
    ],
    requirements: [
      'Enthusiasm that lasts until pickup',
      'Constant attention to safety',
      'A spare game for when the plan falls through',
      'Conduct that you’d be glad to see children copy',
    ],
    questions: [createExperienceQuestion('youth program'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Sports Instructor',
    aliases:
      'coach, coaches, swim instructor, swim teacher, tennis instructor, dance instructor, dance teacher, gymnastics instructor, gymnastics teacher, martial arts instructor',
    keywords: 'swim tennis dance gymnastics soccer ski sailing martial',
    introduction: 'You’ll teach the sport that you love to people who are new to it, and keep the keen ones improving.',
    duties: [
      'Plan lessons that build one skill at a time',
      'Demonstrate technique and give specific feedback',
      'Group students by ability and track their progress',
      'Check the space and equipment before each lesson',
      'Tell students and families what comes next',
    ],
    requirements: [
      'Solid skill in the activity that you’ll teach',
      'Patience with nervous beginners',
      'The presence to keep a group safe and focused',
      'Any teaching or safety certificate that the activity calls for',
    ],
    questions: [createTextQuestion('Which activities and levels can you teach?'), createExperienceQuestion('coaching')],
  },
  {
    title: 'Lifeguard',
    keywords: 'aquatics',
    introduction:
      'You’ll watch the water so that everyone else can relax in it, and stop most accidents before they start.',
    duties: [
      'Scan your zone without a break in attention',
      'Enforce the rules kindly and consistently',
      'Perform rescues and give first aid',
      'Check rescue equipment and the deck before opening',
      'Take part in drills and write up incidents',
    ],
    requirements: [
      'A current lifeguard certification with CPR',
      'Strong, confident swimming',
      'The ability to stay focused in heat and noise',
      'Decisiveness when seconds count',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current lifeguard certification?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Household Assistant',
    aliases: 'family assistant, household manager',
    keywords: 'errand',
    introduction:
      'You’ll keep a busy home running by taking care of the errands, appointments and small chores that otherwise pile up.',
    duties: [
      'Shop for groceries and run errands',
      'Keep the family calendar and book appointments',
      'Meet repair people and accept deliveries',
      'Handle laundry, tidying and simple meals',
      'Help with school runs and pet care as needed',
    ],
    requirements: [
      'A valid driver’s license',
      'Discretion about a family’s private life',
      'An eye for what needs doing before being asked',
      'Willingness to complete a background check',
    ],
    questions: [
      createYesNoQuestion('Do you have a valid driver’s license?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
];
