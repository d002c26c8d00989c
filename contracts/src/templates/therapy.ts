import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const THERAPY_TEMPLATES: JobTemplate[] = [
  {
    title: 'Behavior Technician',
    aliases:
      'behavior therapist, behavior interventionist, aba therapist, aba tutor, rbt, autism therapist, behavior specialist, behavior aide, behavior support, behavior instructor, aba instructor, behavior tutor, behavior coach, aba technician, behavior intervention',
    keywords: 'aba autism autistic behavior interventionist',
    introduction:
      'You’ll work one to one with children who have autism or related needs, practicing the skills that make their days easier.',
    duties: [
      'Run sessions from a plan written by a behavior analyst',
      'Teach communication, play and daily living skills in small steps',
      'Respond to challenging behavior as the plan describes',
      'Record data on every goal during the session',
      'Show caregivers what to practice between visits',
    ],
    requirements: [
      'Patience, consistency and a playful manner',
      'Comfort with close supervision and feedback',
      'Energy to play on the floor and keep up outdoors',
      'Willingness to complete a background check',
    ],
    questions: [
      createTextQuestion('Which behavior certifications do you hold, if any?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Behavior Analyst',
    aliases:
      'bcba, aba supervisor, aba program manager, aba program supervisor, behavior consultant, behavior supervisor, bcaba',
    keywords: 'aba autism behavior',
    introduction: 'You’ll design each client’s behavior program and coach the people who carry it out.',
    duties: [
      'Conduct functional and skills assessments',
      'Write treatment plans with goals that matter to the family',
      'Observe and supervise technicians in sessions',
      'Graph the data and change what isn’t working',
      'Train parents and write progress reports',
    ],
    requirements: [
      'Board certification in behavior analysis',
      'Experience supervising direct staff',
      'Ethical, compassionate practice',
      'Plain language with families',
    ],
    questions: [
      createYesNoQuestion('Are you board certified in behavior analysis?'),
      createRequiredExperienceQuestion('applied behavior analysis'),
    ],
  },
  {
    title: 'Speech Therapist',
    aliases: 'speech pathologist, speech language pathologist, slp, speech language therapist',
    keywords: 'speech',
    introduction:
      'You’ll help clients speak, understand and be understood, from the first assessment to the day that they no longer need you.',
    duties: [
      'Assess speech, language, fluency and swallowing',
      'Write treatment plans with measurable goals',
      'Practice sounds, words and conversation with each client',
      'Coach families on practice at home',
      'Document progress and prepare discharge reports',
    ],
    requirements: [
      'A speech-language pathology license that is valid here',
      'Skill with standardized assessments',
      'Ideas for keeping practice enjoyable',
      'Clear, timely clinical writing',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current speech-language pathology license?'),
      createRequiredExperienceQuestion('clinical'),
    ],
  },
  {
    title: 'Speech Therapy Assistant',
    aliases: 'slpa, slp assistant, speech language pathology assistant, speech assistant',
    introduction: 'You’ll give clients the regular practice that turns a speech plan into everyday communication.',
    duties: [
      'Run sessions from the supervising clinician’s plan',
      'Practice sounds, vocabulary and social language through play',
      'Prepare picture cards and communication devices',
      'Record responses for every goal',
      'Tell your supervisor about progress and plateaus',
    ],
    requirements: [
      'The assistant license that your state requires',
      'A good ear for speech sounds',
      'Inventiveness in holding a child’s attention',
      'Accurate session data',
    ],
    questions: [
      createYesNoQuestion('Do you have a current assistant license?'),
      createExperienceQuestion('speech therapy'),
    ],
  },
  {
    title: 'Occupational Therapist',
    aliases: 'ot, otr l',
    keywords: 'occupational',
    introduction:
      'You’ll help clients manage the everyday tasks that matter to them, whether that is holding a pencil or cooking a meal again.',
    duties: [
      'Evaluate motor, sensory and daily living skills',
      'Agree on practical goals with clients and families',
      'Lead sessions built around real activities',
      'Recommend adaptive equipment and changes at home',
      'Keep treatment notes and progress reports current',
    ],
    requirements: [
      'An occupational therapy license that is valid here',
      'Inventiveness in adapting a task to a person',
      'Safe transfer and handling technique',
      'Ease in working with other clinicians',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current occupational therapy license?'),
      createRequiredExperienceQuestion('clinical'),
    ],
  },
  {
    title: 'Physical Therapist',
    aliases: 'physiotherapist, dpt',
    introduction:
      'You’ll help our patients get back to the work, sports and everyday movement that pain has taken from them.',
    duties: [
      'Evaluate strength, mobility and function',
      'Build treatment plans around each patient’s goals',
      'Provide manual therapy and guided exercise',
      'Teach home programs that fit real life',
      'Document outcomes and update referring providers',
    ],
    requirements: [
      'A current physical therapy license',
      'Clinical reasoning grounded in evidence',
      'The ability to motivate through a slow recovery',
      'Clear direction for assistants and aides',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current physical therapy license?'),
      createTextQuestion('Which conditions do you treat most often?'),
    ],
  },
  {
    title: 'Physical Therapy Aide',
    aliases: 'rehab aide, physical therapist aide, rehab technician, physical therapy technician, therapy aide',
    introduction: 'You’ll keep our clinic moving and cheer patients through the exercises that get them better.',
    duties: [
      'Bring patients back and set up their equipment',
      'Count repetitions as the therapist directs',
      'Prepare heat and ice packs',
      'Wipe down tables and keep linens washed',
      'Help with scheduling when the desk is busy',
    ],
    requirements: [
      'An interest in movement and recovery',
      'An encouraging manner',
      'Care to stay within your instructions',
      'Energy for a day on your feet',
    ],
    questions: [createExperienceQuestion('clinic or fitness'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Mental Health Counselor',
    aliases:
      'psychotherapist, psychologist, family therapist, clinician, mft, lcsw, therapist, mental health therapist, art therapist, substance abuse counselor, addiction counselor, lmft, lpc',
    keywords: 'counseling psychotherapy mentalhealth',
    introduction:
      'You’ll carry your own caseload and give each client a steady, confidential setting in which to work on what troubles them.',
    duties: [
      'Complete intake interviews and assessments',
      'Provide individual, family or group therapy',
      'Review treatment goals with each client',
      'Assess risk and act on our crisis procedures',
      'Write session notes and take part in case consultation',
    ],
    requirements: [
      'A counseling license or registration that is valid here',
      'A graduate degree in counseling, psychology or social work',
      'Sound professional boundaries',
      'Respect for clients of every background',
    ],
    questions: [
      createTextQuestion('Which license or registration do you hold?'),
      createRequiredExperienceQuestion('counseling'),
    ],
  },
  {
    title: 'Clinical Supervisor',
    aliases:
      'clinical director, clinical manager, nurse manager, nursing director, nursing supervisor, clinical program manager',
    keywords: 'clinical nursing nurse',
    introduction: 'You’ll answer for the quality of our care, and help each clinician do their best work.',
    duties: [
      'Hold regular supervision and case reviews',
      'Assign caseloads and approve care plans',
      'Audit charts against licensing and payer standards',
      'Advise on emergencies and ethical questions',
      'Hire and train clinical staff',
    ],
    requirements: [
      'A current clinical license',
      'Experience supervising practitioners',
      'Knowledge of the regulations in your field',
      'Calm, fair judgment',
    ],
    questions: [
      createYesNoQuestion('Do you have a current clinical license?'),
      createRequiredExperienceQuestion('clinical supervision'),
    ],
  },
];
