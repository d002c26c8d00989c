import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const EDUCATION_TEMPLATES: JobTemplate[] = [
  {
    title: 'School Teacher',
    aliases:
      'teacher, elementary teacher, high school teacher, middle school teacher, kindergarten teacher, grade teacher, math teacher, science teacher, english teacher, history teacher, pe teacher, physical education teacher, classroom teacher, credentialed teacher, maestro, social studies, high school instructor, language arts teacher, english language arts',
    keywords: 'kindergarten elementary faculty chemistry biology physics humanities credentialed grade',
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
    title: 'Substitute Teacher',
    aliases: 'substitute, sub teacher, guest teacher, relief teacher',
    introduction: 'You’ll step into a classroom on short notice and make it a day of real learning.',
    duties: [
      'Teach from the plans that the regular teacher leaves',
      'Take attendance and keep to the class routines',
      'Set expectations early and manage behavior calmly',
      'Cover recess, lunch and dismissal duties',
      'Leave a note on what was finished and who needed help',
    ],
    requirements: [
      'Any permit that the school requires',
      'Adaptability across ages and subjects',
      'A confident presence with a new group',
      'Willingness to complete a background check',
    ],
    questions: [
      createExperienceQuestion('classroom'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'Special Education Teacher',
    aliases:
      'sped teacher, education specialist, resource specialist, learning specialist, special teacher, special needs teacher, resource teacher, special education instructor, educational therapist, special day class, inclusion specialist, special education',
    keywords: 'sped specialeducation',
    introduction: 'You’ll find the way that each student learns, and build their school day around it.',
    duties: [
      'Assess students and write individual education plans',
      'Adapt lessons and teach them in small groups',
      'Direct the aides who support your students',
      'Track progress toward each goal',
      'Lead plan meetings with families and therapists',
    ],
    requirements: [
      'A special education credential',
      'Knowledge of disability law in schools',
      'Skill in positive behavior support',
      'Timely, thorough paperwork',
    ],
    questions: [
      createYesNoQuestion('Do you have a special education credential?'),
      createRequiredExperienceQuestion('teaching'),
    ],
  },
  {
    title: 'Teacher Aide',
    aliases:
      'assistant teacher, classroom aide, instructional aide, paraeducator, paraprofessional, school shadow, special education aide, educational assistant, shadow aide, inclusion aide, special education assistant teacher, teacher aid, special education teaching assistant, ta, classroom teacher aide, para educator',
    keywords: 'instructional',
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
    title: 'School Monitor',
    aliases:
      'lunch monitor, yard duty, playground monitor, campus supervisor, noon duty, bus monitor, lunch supervisor, yard supervisor, recess coach, playground supervisor, bus aide, campus monitor',
    keywords: 'recess playground',
    introduction: 'You’ll look after students in the parts of the school day that happen outside the classroom.',
    duties: [
      'Watch over arrival, lunch, recess and dismissal',
      'Remind students of the rules before trouble starts',
      'Help children work out quarrels and join in',
      'Walk anyone who is hurt to the office',
      'Report bullying, hazards and unknown visitors',
    ],
    requirements: [
      'Alertness in a noisy crowd',
      'A firm, friendly voice',
      'Willingness to be outdoors',
      'Readiness to complete a background check',
    ],
    questions: [
      createExperienceQuestion('child supervision'),
      createYesNoQuestion('Are you willing to complete a background check?'),
    ],
  },
  {
    title: 'School Principal',
    aliases:
      'assistant principal, vice principal, head of school, school director, dean of students, academic director, education director, campus director, school administrator, elementary principal, academic dean, school head',
    keywords: 'academic education school',
    introduction: 'You’ll lead our teachers and shape a school where students are known and expected to do well.',
    duties: [
      'Hire teachers, observe lessons and give feedback',
      'Guide the curriculum and review student results',
      'Handle discipline fairly and consistently',
      'Keep families informed and hear their concerns',
      'Manage the calendar, the budget and accreditation',
    ],
    requirements: [
      'Classroom teaching experience',
      'A record of leading other educators',
      'Any credential that the school requires',
      'Clear speaking and writing',
    ],
    questions: [
      createRequiredExperienceQuestion('school leadership'),
      createTextQuestion('Which credentials do you hold?'),
    ],
  },
  {
    title: 'Academic Advisor',
    aliases:
      'college counselor, guidance counselor, academic counselor, school counselor, college admissions counselor, college advisor, student advisor, education counselor, educational consultant, college consultant, admissions consultant, college essay, education advisor, college coordinator, college and career, student advising, college coach, college planning, student services advisor, post secondary counselor, education consultant',
    keywords: 'advising guidance',
    introduction:
      'You’ll help students work out where they want to go next, and which courses, applications and deadlines will get them there.',
    duties: [
      'Meet students to discuss their goals and progress',
      'Plan course choices that meet graduation requirements',
      'Guide college, scholarship and job applications',
      'Spot students who are falling behind and arrange support',
      'Run workshops for students and their families',
    ],
    requirements: [
      'Experience advising or teaching students',
      'Current knowledge of admissions and financial aid',
      'Attentive listening',
      'Willingness to complete a background check',
    ],
    questions: [createRequiredExperienceQuestion('student advising'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Admissions Coordinator',
    aliases:
      'registrar, enrollment coordinator, enrollment counselor, admissions counselor, admissions assistant, admissions representative, admissions director, admissions advisor, enrollment specialist, admissions associate, student recruitment, student recruiter, admissions recruiter, admissions manager',
    keywords: 'enrollment admissions',
    introduction:
      'You’ll guide students and families from their first question to their first day, and help them decide whether we are the right fit.',
    duties: [
      'Answer inquiries promptly and follow up on each one',
      'Lead tours and information sessions',
      'Collect applications, transcripts and forms',
      'Arrange interviews and placement assessments',
      'Keep enrollment records and reports accurate',
    ],
    requirements: [
      'A warm manner with people making a big decision',
      'Experience in a school office, sales or customer service',
      'Order in tracking many applications at once',
      'Discretion with student records',
    ],
    questions: [
      createTextQuestion('Tell us about a time that you guided someone through a decision.'),
      createTextQuestion('When could you start?'),
    ],
  },
  {
    title: 'Education Coordinator',
    aliases:
      'curriculum developer, curriculum coordinator, curriculum designer, instructional designer, curriculum specialist, curriculum writer, academic coordinator, instructional coach, education manager, education program manager, education program coordinator',
    keywords: 'curriculum',
    introduction: 'You’ll design what our instructors teach, and improve it by watching how it works in a real class.',
    duties: [
      'Set learning goals and map them across each course',
      'Write lesson plans, activities and assessments',
      'Train instructors on new material',
      'Observe classes and review student work',
      'Keep the library of materials current',
    ],
    requirements: [
      'Teaching experience',
      'Clear instructional writing',
      'Knowledge of the relevant standards',
      'Openness to revising your own work',
    ],
    questions: [
      createRequiredExperienceQuestion('teaching or curriculum'),
      createTextQuestion('Which subjects and ages do you know best?'),
    ],
  },
  {
    title: 'Financial Aid Advisor',
    aliases: 'financial aid, bursar, student accounts, financial aid coordinator',
    introduction:
      'You’ll help students work out how to afford their studies, and make sure that they understand what they sign.',
    duties: [
      'Guide families through aid applications',
      'Verify documents and prepare award letters',
      'Explain grants, loans and payment plans',
      'Post disbursements and reconcile student accounts',
      'Keep files ready for a program review',
    ],
    requirements: [
      'Knowledge of student aid rules',
      'Accuracy with figures and deadlines',
      'Tact in conversations about money',
      'Care with confidential records',
    ],
    questions: [createRequiredExperienceQuestion('student finance'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Test Proctor',
    aliases: 'proctor, test administrator, exam invigilator, test center administrator',
    keywords: 'exam proctoring',
    introduction: 'You’ll give every candidate the same quiet, fair conditions in which to do their best.',
    duties: [
      'Check identification and seat each candidate',
      'Read the instructions exactly as written',
      'Time each section and watch the room',
      'Provide approved accommodations',
      'Secure the materials and report any irregularity',
    ],
    requirements: [
      'Sustained attention in a silent room',
      'Firmness about rules',
      'A calming manner',
      'Basic computer skills',
      'Care with sealed and confidential materials',
    ],
    questions: [createExperienceQuestion('proctoring or teaching'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Library Assistant',
    aliases: 'librarian, library clerk, library technician',
    keywords: 'library',
    introduction: 'You’ll help readers find what they came for, and keep the collection where the catalog says it is.',
    duties: [
      'Check items in and out and manage holds',
      'Shelve returns and read the shelves for strays',
      'Help people search the catalog and databases',
      'Label, cover and mend books',
      'Set up displays and reading programs',
    ],
    requirements: [
      'A liking for order',
      'Patience with every kind of question',
      'Respect for readers’ privacy',
      'Ease with computers',
      'The ability to push a full cart and reach high and low shelves',
    ],
    questions: [createExperienceQuestion('library'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Student Services Coordinator',
    aliases:
      'student services, student engagement, student affairs, student life, student support, student success, student coordinator, student retention, school coordinator, attendance clerk, attendance specialist, attendance coordinator, student services manager',
    introduction:
      'You’ll be where students and their families go with a question, and you’ll notice who has stopped coming.',
    duties: [
      'Welcome new students and run their orientation',
      'Keep schedules, attendance and student records current',
      'Follow up on absences and find out what is in the way',
      'Refer students to tutoring, housing or counseling',
      'Organize clubs, trips and campus events',
    ],
    requirements: [
      'Experience in a school or college',
      'An approachable manner with people from many backgrounds',
      'Care with confidential records',
      'Good organization at the start of term',
    ],
    questions: [createExperienceQuestion('education'), createTextQuestion('When could you start?')],
  },
];
