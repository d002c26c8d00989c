import {
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const EDUCATION_TEMPLATES: JobTemplate[] = [
  {
    title: 'School Teacher',
    aliases: 'teacher',
    keywords: 'substitute kindergarten elementary middle grade education teaching faculty',
    introduction:
      'You’ll lead a class of students through the year’s material and make sure that each one keeps up and keeps asking questions.',
    duties: [
      'Plan lessons and units that follow our curriculum',
      'Teach the whole class and adapt the work for different abilities',
      'Set, mark and return assignments with useful feedback',
      'Keep an orderly classroom where everyone is heard',
      'Report on progress to families and colleagues',
    ],
    requirements: [
      'A degree or teaching credential suited to the subject',
      'Experience leading a classroom',
      'Firm, fair and consistent expectations',
      'Willingness to complete a background check',
    ],
    questions: [
      createRequiredExperienceQuestion('classroom teaching'),
      createTextQuestion('Which subjects and grades have you taught?'),
    ],
  },
  {
    title: 'Teacher Aide',
    aliases:
      'teacher assistant, teaching assistant, assistant teacher, classroom aide, classroom assistant, instructional aide, instructional assistant, paraeducator, paraprofessional, school shadow, school aide',
    keywords: 'instructional classroom',
    introduction:
      'You’ll be the second adult in the room, giving students the extra attention that lets them take part in every lesson.',
    duties: [
      'Work through lessons with single students and small groups',
      'Follow each student’s learning or support plan',
      'Prepare materials and set up the room',
      'Supervise arrival, lunch and recess',
      'Note what you observe and share it with the lead teacher',
    ],
    requirements: [
      'Patience with students who need another explanation',
      'Some experience with children in a group',
      'Readiness to follow a teacher’s plan',
      'Willingness to complete a background check',
    ],
    questions: [
      createRequiredExperienceQuestion('classroom'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Music Teacher',
    aliases:
      'music instructor, piano teacher, piano instructor, guitar teacher, guitar instructor, violin teacher, voice teacher, drum teacher',
    keywords: 'piano guitar violin voice vocal drum',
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
    title: 'Enrichment Instructor',
    aliases: 'enrichment teacher, art instructor, science instructor, chess instructor',
    keywords: 'art stem science chess robotics lego coding drama',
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
    title: 'After-School Leader',
    aliases:
      'after school teacher, after school staff, program leader, group leader, youth worker, after school program assistant, after school program staff',
    keywords: 'afterschool homework',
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
    title: 'Childcare Director',
    aliases: 'preschool director, daycare director, center director, preschool site supervisor',
    keywords: 'preschool daycare',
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
];
