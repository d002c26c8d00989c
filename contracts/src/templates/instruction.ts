import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const INSTRUCTION_TEMPLATES: JobTemplate[] = [
  {
    title: 'Tutor',
    aliases:
      'sat instructor, test prep instructor, math instructor, reading instructor, academic coach, sat teacher, act instructor, writing instructor, test prep teacher, english instructor, grader, reading specialist, learning center assistant, academic instructor, writing coach, sat act, learning coach, homework coach, learning center instructor, academic mentor, study skills, learning skills, sat math teacher, grading assistant, intervention specialist, academic intervention, academic support',
    keywords: 'tutoring math mathematics reading sat gmat gre lsat algebra calculus testprep literacy writing',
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
    title: 'Language Teacher',
    aliases:
      'esl teacher, esl instructor, spanish teacher, french teacher, mandarin teacher, chinese teacher, german teacher, japanese teacher, italian teacher, hebrew teacher, portuguese teacher, korean teacher, arabic teacher, russian teacher, language instructor, spanish instructor, mandarin instructor, french instructor, chinese instructor, teach english, english teacher abroad, teach abroad, teach overseas',
    keywords: 'esl tesol tefl toefl efl esol abroad overseas korea china japan',
    introduction:
      'You’ll get students speaking from the first lesson, and give them the confidence to keep going outside class.',
    duties: [
      'Place students by level and set goals with them',
      'Plan lessons in speaking, listening, reading and writing',
      'Lead conversation, games and role play',
      'Correct grammar and pronunciation with tact',
      'Bring the culture into class and report on progress',
    ],
    requirements: [
      'Fluency in the language that you teach',
      'Experience with learners at several levels',
      'Clear explanations of grammar',
      'Energy that draws out a shy student',
    ],
    questions: [
      createRequiredExperienceQuestion('language teaching'),
      createTextQuestion('Which languages do you teach?'),
    ],
  },
  {
    title: 'Music Teacher',
    aliases:
      'music instructor, piano teacher, piano instructor, guitar teacher, guitar instructor, violin teacher, voice teacher, drum teacher, vocal coach, musician teacher, music director, choir director, musical director, choral director',
    keywords: 'music piano guitar violin voice vocal drum cello ukulele singing flute',
    introduction:
      'You’ll take students from their first notes to pieces that they are proud to perform, at a pace that keeps them practicing.',
    duties: [
      'Give private and small group lessons',
      'Choose repertoire that suits each student’s level and taste',
      'Teach technique, reading, rhythm and listening',
      'Set practice goals and review them with families',
      'Prepare students for recitals, auditions and exams',
    ],
    requirements: [
      'Strong playing or singing in the styles that you teach',
      'Experience teaching beginners',
      'An encouraging way of correcting mistakes',
      'A dependable lesson schedule',
    ],
    questions: [
      createTextQuestion('Which instruments do you teach?'),
      createRequiredExperienceQuestion('music teaching'),
    ],
  },
  {
    title: 'Art Teacher',
    aliases:
      'art instructor, teaching artist, ceramics instructor, drawing instructor, painting instructor, drama teacher, theater teacher, acting teacher',
    keywords: 'art ceramics pottery drawing painting drama theater acting craft',
    introduction: 'You’ll share your own craft with students and help each of them make work that is really theirs.',
    duties: [
      'Plan projects that build technique step by step',
      'Demonstrate, then coach students as they try',
      'Lead kind, useful critiques',
      'Prepare materials and keep the studio safe',
      'Organize a showing of student work for families and friends',
    ],
    requirements: [
      'An active creative practice',
      'Experience teaching a group',
      'Encouragement for beginners',
      'Examples of your work to share',
    ],
    questions: [createRequiredExperienceQuestion('teaching'), createTextQuestion('Where can we see your work?')],
  },
  {
    title: 'Dance Teacher',
    aliases: 'dance instructor, ballet teacher, ballet instructor, choreographer',
    keywords: 'dance ballet ballroom hiphop salsa',
    introduction: 'You’ll teach sound technique and pass on the pleasure of moving to music.',
    duties: [
      'Plan warm-ups and combinations for each level',
      'Demonstrate steps and correct alignment safely',
      'Choreograph pieces and choose their music',
      'Rehearse students for recitals and showcases',
      'Advise each dancer on when to move up',
    ],
    requirements: [
      'Strong training in your styles',
      'The ability to break a step down',
      'Musicality',
      'Warmth toward beginners',
      'Knowledge of how to keep growing bodies free of injury',
    ],
    questions: [createExperienceQuestion('dance teaching'), createTextQuestion('Which styles do you teach?')],
  },
  {
    title: 'Swim Instructor',
    aliases: 'swim teacher, swim coach, swimming instructor, water safety instructor',
    keywords: 'swim swimming',
    introduction:
      'You’ll take swimmers from their first bubbles to confident strokes, teaching a skill that may save their lives.',
    duties: [
      'Teach small groups and private lessons from in the water',
      'Build floating, breathing and strokes in order',
      'Keep every student within sight and reach',
      'Coax fearful beginners at their own pace',
      'Record skills and tell families what comes next',
    ],
    requirements: [
      'Strong swimming in all the basic strokes',
      'A CPR card, or readiness to earn one',
      'Playfulness and patience',
      'Comfort with long stretches in the pool',
    ],
    questions: [createExperienceQuestion('swim teaching'), createYesNoQuestion('Do you have a current CPR card?')],
  },
  {
    title: 'Sports Instructor',
    aliases:
      'coach, tennis instructor, gymnastics instructor, gymnastics teacher, martial arts instructor, soccer teacher, riding instructor, tennis pro, golf pro, ski instructor, assistant coach, golf coach, tennis coach, soccer coach, basketball coach, sports coach',
    keywords:
      'sport tennis gymnastics soccer ski sailing martial basketball baseball volleyball hockey karate taekwondo boxing surf golf horseback tumbling lacrosse climbing athletic',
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
    title: 'Enrichment Instructor',
    aliases:
      'enrichment teacher, science instructor, chess instructor, stem instructor, stem teacher, chess teacher, chess coach, cooking teacher, cooking instructor, coding instructor, robotics instructor, lego instructor, technology instructor, engineering instructor, chef instructor, debate teacher, debate coach, play teacher',
    keywords: 'enrichment stem steam science chess robotics lego coding engineering',
    introduction:
      'You’ll bring a subject that you love to groups of children, with hands-on classes that they talk about on the way home.',
    duties: [
      'Run project-based classes from our lesson plans',
      'Demonstrate each step, then help children try it themselves',
      'Bring, set out and pack up the class materials',
      'Keep a mixed group safe, busy and involved',
      'Take attendance and hand children over at pickup',
    ],
    requirements: [
      'Real skill in the subject that you would teach',
      'Experience leading groups of children',
      'A lively, clear way of explaining things',
      'Willingness to complete a background check',
    ],
    questions: [
      createTextQuestion('Which subjects could you teach?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Outdoor Educator',
    aliases:
      'naturalist, outdoor instructor, environmental educator, nature instructor, garden teacher, wilderness instructor, garden instructor, museum educator, environmental science educator, outdoor education',
    keywords: 'nature wilderness archery',
    introduction: 'You’ll take groups out of the classroom and help them notice the living world around them.',
    duties: [
      'Lead hikes, field studies and hands-on lessons',
      'Teach about local plants, animals and habitats',
      'Check weather, routes and gear before each outing',
      'Manage the group’s safety on the trail',
      'Adapt each program to the age of the group',
    ],
    requirements: [
      'Knowledge of natural history',
      'Experience leading children outdoors',
      'Current first aid training',
      'Good cheer in the rain',
    ],
    questions: [
      createRequiredExperienceQuestion('outdoor teaching'),
      createYesNoQuestion('Do you have current first aid training?'),
    ],
  },
  {
    title: 'Vocational Instructor',
    aliases:
      'adult education teacher, cosmetology instructor, adjunct instructor, nursing instructor, culinary instructor, cna instructor, clinical instructor, career instructor, trade instructor, adult education instructor, culinary arts instructor, ged instructor, college instructor, lecturer, adjunct faculty',
    keywords:
      'vocational adjunct cosmetology esthetics phlebotomy pharmacy medical dental nursing cna hvac welding construction automotive massage accounting culinary electrician plumbing',
    introduction: 'You’ll teach adults the trade that you know, and prepare them to be hired in it.',
    duties: [
      'Teach theory and supervise hands-on practice',
      'Show how the work is done on a real job',
      'Assess skills against the licensing or course standard',
      'Keep attendance and grade records',
      'Coach students toward exams and first interviews',
    ],
    requirements: [
      'Several years of work in the field',
      'Any license that the subject requires',
      'Respect for adults returning to study',
      'Clear demonstrations',
    ],
    questions: [createRequiredExperienceQuestion('industry'), createTextQuestion('Which subjects could you teach?')],
  },
  {
    title: 'First Aid Instructor',
    aliases: 'cpr instructor, safety instructor, bls instructor',
    keywords: 'cpr',
    introduction: 'You’ll teach ordinary people what to do in the minutes before help arrives.',
    duties: [
      'Lead certification classes at our site and at workplaces',
      'Demonstrate compressions, rescue breaths and defibrillator use',
      'Coach each student through hands-on practice',
      'Test skills and submit the class roster',
      'Clean and restock manikins and training kits',
    ],
    requirements: [
      'A current instructor certification, or eligibility for one',
      'A clear, reassuring teaching style',
      'The ability to kneel and to carry equipment',
      'Reliable transportation',
    ],
    questions: [createExperienceQuestion('teaching'), createYesNoQuestion('Do you have a current CPR card?')],
  },
  {
    title: 'Referee',
    aliases: 'umpire, sports official, scorekeeper',
    introduction: 'You’ll keep games fair and safe, so that the players can get on with enjoying them.',
    duties: [
      'Inspect the field and the equipment before play',
      'Make prompt calls and signal them clearly',
      'Keep the score and the clock',
      'Settle protests and calm the sidelines',
      'Report results, injuries and ejections to the league',
    ],
    requirements: [
      'A sure knowledge of the rules',
      'The fitness to keep up with play',
      'An even temper when a call is unpopular',
      'Any certification that the league requires',
    ],
    questions: [createExperienceQuestion('officiating'), createTextQuestion('Which sports can you officiate?')],
  },
];
