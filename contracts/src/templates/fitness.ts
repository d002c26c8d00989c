import {
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const FITNESS_TEMPLATES: JobTemplate[] = [
  {
    title: 'Massage Therapist',
    aliases: 'masseuse, masseur, lmt, cmt',
    keywords: 'massage bodywork',
    introduction:
      'You’ll help our clients move more easily and leave calmer than they arrived, with treatments fitted to each person.',
    duties: [
      'Review health history and goals before each session',
      'Give relaxation and deep tissue massage, adjusting pressure to feedback',
      'Recognize when massage isn’t advisable and refer clients on',
      'Write session notes and suggest simple aftercare',
      'Change linens and reset the room between appointments',
    ],
    requirements: [
      'A current massage license, where one is required',
      'A solid grounding in anatomy and body mechanics',
      'Clear professional boundaries and careful draping',
      'A calm presence and the habit of listening before you begin',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current massage license?'),
      createTextQuestion('Which techniques are you trained in?'),
    ],
  },
  {
    title: 'Personal Trainer',
    aliases: 'fitness coach, fitness trainer, strength coach, personal training',
    keywords: 'fitness gym',
    introduction:
      'You’ll help people get stronger than they thought they could, at a pace that keeps them coming back.',
    duties: [
      'Assess movement, health history and goals',
      'Write programs and adjust them as clients progress',
      'Demonstrate exercises and correct form',
      'Lead individual and small group sessions',
      'Rerack, wipe down and check the equipment',
    ],
    requirements: [
      'A recognized training or teaching certification',
      'Current CPR certification',
      'The skill to adapt a workout around an injury',
      'Encouragement for beginners as well as athletes',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current fitness certification?'),
      createTextQuestion('Which kinds of training do you specialize in?'),
    ],
  },
  {
    title: 'Group Fitness Instructor',
    aliases:
      'fitness instructor, yoga instructor, yoga teacher, pilates instructor, zumba instructor, spin instructor, barre instructor, group exercise, fitness teacher, exercise instructor',
    keywords: 'yoga pilates zumba barre aerobics cycling fitness',
    introduction:
      'You’ll lead classes that people plan their week around, whether it is their first or their hundredth.',
    duties: [
      'Plan sequences and music for each class',
      'Cue clearly and demonstrate each movement',
      'Offer easier and harder options and ask about injuries',
      'Greet students by name and stay for questions',
      'Set out and wipe down props and equipment',
    ],
    requirements: [
      'A teaching certificate in your format',
      'A current CPR card',
      'A presence that holds a room',
      'Punctuality for every class',
    ],
    questions: [
      createRequiredExperienceQuestion('class teaching'),
      createTextQuestion('Which formats are you certified to teach?'),
    ],
  },
];
