import {
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const THERAPY_TEMPLATES: JobTemplate[] = [
  {
    title: 'Behavior Technician',
    aliases:
      'behavior therapist, behavioral therapist, behavior interventionist, aba therapist, aba tutor, rbt, behavioral tutor, autism therapist',
    keywords: 'aba autism behavioral intervention',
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
    title: 'Speech Therapist',
    aliases: 'speech pathologist, speech language pathologist',
    keywords: 'slp pathology',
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
    title: 'Occupational Therapist',
    keywords: 'sensory',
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
    title: 'Mental Health Counselor',
    aliases: 'psychotherapist, psychologist, family therapist, clinician, mft, lcsw',
    keywords: 'counseling psychotherapy',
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
];
