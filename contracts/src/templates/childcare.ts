import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const CHILDCARE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Childcare Teacher',
    aliases:
      'preschool teacher, infant teacher, toddler teacher, daycare teacher, early childhood teacher, ece teacher, pre k teacher, childcare provider, childcare worker, floater teacher, float teacher, year old teacher, nursery teacher, toddler caregiver, infant caregiver, associate teacher, lead teacher, head teacher, head start teacher, early education teacher, maestra, upk teacher, vpk teacher, twos teacher, preschool substitute, early education specialist, preschool kindergarten teacher',
    keywords: 'daycare preschool childcare infant toddler childhood montessori ece prek preescolar headstart nursery',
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
    title: 'Childcare Assistant',
    aliases:
      'preschool assistant, daycare assistant, preschool assistant teacher, preschool teacher assistant, daycare teacher assistant, toddler assistant, infant assistant, early childhood assistant, childcare attendant, kids club, childcare teacher assistant, montessori assistant, nursery attendant, child watch, infant teacher assistant, toddler teacher assistant, preschool teacher aid, ece assistant, montessori assistant teacher, montessori teacher assistant, ece assistant teacher, daycare assistant teacher, kids attendant',
    introduction:
      'You’ll be the extra pair of hands and eyes that lets every small child in the room feel safe and noticed.',
    duties: [
      'Join children in play and help with the teacher’s activities',
      'Serve snacks and settle children for naps',
      'Change diapers and help with handwashing',
      'Keep count of the group indoors and on the playground',
      'Sanitize toys and reset the room',
    ],
    requirements: [
      'Real enjoyment of young children',
      'A gentle voice and plenty of patience',
      'The ability to lift a toddler and sit on the floor',
      'Willingness to complete a background check',
    ],
    questions: [
      createExperienceQuestion('childcare'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'Childcare Director',
    aliases:
      'preschool director, daycare director, center director, preschool site supervisor, preschool assistant director, child development center director, early childhood director, preschool program director, montessori director, childcare assistant director, site supervisor',
    keywords: 'preschool daycare childcare childhood montessori ece infant toddler',
    introduction:
      'You’ll run our center so that children are safe and learning, teachers are supported and families are glad that they chose us.',
    duties: [
      'Keep the center within licensing rules and ready for inspection',
      'Hire, schedule and coach the teaching staff',
      'Oversee the curriculum in every classroom',
      'Give tours and manage enrollment and the waiting list',
      'Track tuition, supplies and the budget',
    ],
    requirements: [
      'The director qualifications that licensing requires here',
      'Experience leading early childhood teachers',
      'Tact in difficult conversations with families',
      'Careful record keeping',
    ],
    questions: [
      createYesNoQuestion('Do you meet the licensing requirements for a director?'),
      createRequiredExperienceQuestion('early childhood leadership'),
    ],
  },
  {
    title: 'Nanny',
    aliases: 'babysitter, au pair, ninera, mother helper, sitter, in home child care, manny, newborn care specialist',
    keywords: 'babysitting baby newborn',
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
    title: 'Household Assistant',
    aliases: 'family assistant, household manager, house manager, estate manager, butler, household help',
    keywords: 'errand household',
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
  {
    title: 'After-School Leader',
    aliases:
      'after school teacher, after school staff, program leader, group leader, youth worker, after school program assistant, after school program staff, after school instructor, after school counselor, after school assistant, extended care, extended day, school age teacher, youth leader, after school program teacher, after school program instructor, youth development, youth program staff, after school caregiver, youth mentor, after care, after school care, after school worker, after school program associate, after school recreation leader, after school program specialist, after school associate',
    keywords: 'afterschool homework youth teen',
    introduction:
      'You’ll look after a group of students between the last bell and pickup, with time for homework, a snack and plenty of play.',
    duties: [
      'Meet students at dismissal and sign them in',
      'Help with homework and reading',
      'Lead games, crafts and outdoor play',
      'Settle disagreements calmly and fairly',
      'Release each child only to an authorized adult',
    ],
    requirements: [
      'Experience with school-age children',
      'Energy for a group at the end of its day',
      'A watchful eye on the playground and indoors',
      'Willingness to complete a background check',
    ],
    questions: [
      createRequiredExperienceQuestion('youth program'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Youth Program Coordinator',
    aliases:
      'after school coordinator, site coordinator, after school director, after school program coordinator, after school program director, after school program manager, youth coordinator, youth director, after school site director, recreation coordinator, recreation supervisor, site director',
    keywords: 'afterschool youth teen recreation',
    introduction:
      'You’ll run one of our youth sites, and be the person whom staff, families and the school all turn to.',
    duties: [
      'Plan the term’s mix of homework time, clubs and play',
      'Schedule and coach the group leaders',
      'Enroll students and keep attendance and ratios in order',
      'Meet the principal and families about concerns',
      'Manage snacks, supplies and emergency plans',
    ],
    requirements: [
      'Experience leading programs for children',
      'Some practice supervising adults',
      'Organized records',
      'Willingness to complete a background check',
    ],
    questions: [
      createRequiredExperienceQuestion('youth program'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'Camp Counselor',
    aliases:
      'camp leader, camp staff, camp instructor, recreation leader, camp teacher, recreation specialist, activity leader, summer counselor, recreation assistant, camp assistant',
    keywords: 'camp recreation',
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
    title: 'Camp Director',
    aliases: 'camp manager, camp coordinator, camp supervisor, camp site director, assistant camp director',
    keywords: 'camp',
    introduction:
      'You’ll set the tone of the whole camp, and see that every child goes home safe and eager to come back.',
    duties: [
      'Hire counselors and lead their training week',
      'Build the daily schedule and plan for rain',
      'Oversee sign-in, medications and emergency drills',
      'Speak with parents about concerns',
      'Manage supplies, transport and the session budget',
    ],
    requirements: [
      'Several seasons of camp or youth work',
      'Experience supervising counselors',
      'Current first aid training',
      'Steady judgment when something goes wrong',
    ],
    questions: [
      createRequiredExperienceQuestion('camp leadership'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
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
];
