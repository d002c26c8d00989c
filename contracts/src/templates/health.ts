import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const HEALTH_TEMPLATES: JobTemplate[] = [
  {
    title: 'Certified Nursing Assistant',
    aliases: 'cna, nursing assistant, nurse aide, nurse assistant',
    keywords: 'nurse aide patient',
    introduction:
      'You’ll give the hands-on daily care that matters most to the people we look after, and be the first to notice when something changes.',
    duties: [
      'Help with bathing, dressing, toileting and meals',
      'Take and record vital signs, intake and output',
      'Reposition and transfer people using safe techniques',
      'Answer calls promptly and report concerns to the nurse',
      'Follow infection control procedures and chart the care you give',
    ],
    requirements: [
      'Current nursing assistant certification',
      'A gentle, respectful manner with people and their families',
      'Accurate observation and record keeping',
      'The teamwork to hand over clearly and help a colleague who needs it',
    ],
    questions: [
      createYesNoQuestion('Is your nursing assistant certification current?'),
      createExperienceQuestion('patient care'),
    ],
  },
  {
    title: 'Dental Assistant',
    aliases: 'rda, orthodontic assistant',
    keywords: 'dentist chairside orthodontic',
    introduction:
      'You’ll keep appointments running smoothly and help every patient, including the nervous ones, feel at ease in the chair.',
    duties: [
      'Prepare treatment rooms and set out instruments',
      'Assist chairside during exams and procedures',
      'Take X-rays and impressions as your credentials allow',
      'Sterilize instruments and follow infection control procedures',
      'Update charts, explain aftercare and keep supplies in stock',
    ],
    requirements: [
      'Dental assisting training or experience',
      'Any registration that the role requires locally',
      'Steady hands and the ability to anticipate the next step',
      'A reassuring manner and strict care with patients’ private information',
    ],
    questions: [
      createRequiredExperienceQuestion('dental assisting'),
      createYesNoQuestion('Are you certified to take dental X-rays?'),
    ],
  },
  {
    title: 'Medical Assistant',
    aliases: 'phlebotomist, chiropractic assistant',
    keywords: 'cma clinical clinic',
    introduction:
      'You’ll keep our clinic running on time and help each patient feel looked after from the moment they’re called in.',
    duties: [
      'Room patients and record vitals, history and medications',
      'Prepare instruments and assist with exams',
      'Collect and label specimens within your scope of practice',
      'Follow up on referrals, refills and results',
      'Disinfect and restock exam rooms',
    ],
    requirements: [
      'Medical assistant training or equivalent experience',
      'Accuracy in electronic health records',
      'Strict regard for patient confidentiality',
      'A calming way with anxious people',
    ],
    questions: [
      createYesNoQuestion('Have you completed medical assistant training?'),
      createExperienceQuestion('clinical'),
    ],
  },
  {
    title: 'Nurse',
    aliases: 'rn, lpn, lvn',
    keywords: 'registered licensed practical vocational nursing',
    introduction:
      'You’ll bring clinical judgment and kindness to our patients, and be the first to notice when something changes.',
    duties: [
      'Monitor patients and carry out their plans of care',
      'Give medications and treatments within the scope of your license',
      'Escalate changes in condition promptly',
      'Teach patients and families how to manage at home',
      'Chart care completely and hand off clearly',
    ],
    requirements: [
      'A current nursing license that is valid here',
      'Current basic life support certification',
      'The ability to set priorities among competing needs',
      'Willingness to speak up for a patient',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current nursing license?'),
      createTextQuestion('Which license do you hold, and in which settings have you worked?'),
    ],
  },
  {
    title: 'Dental Hygienist',
    keywords: 'rdh hygiene',
    introduction:
      'You’ll give thorough, gentle cleanings and help our patients take better care of their teeth between visits.',
    duties: [
      'Review health histories and chart periodontal findings',
      'Scale, root plane and polish',
      'Take radiographs and apply fluoride and sealants',
      'Point out areas of concern to the dentist',
      'Coach patients on home care without lecturing',
    ],
    requirements: [
      'A current dental hygiene license',
      'A light touch and attention to patient comfort',
      'Rigorous infection control',
      'The ability to stay on schedule and keep complete notes',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current dental hygiene license?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Pharmacy Technician',
    keywords: 'prescription cpht',
    introduction:
      'You’ll help our pharmacist get the right medicine to the right person, with a friendly word at the counter.',
    duties: [
      'Enter prescriptions and confirm patient details',
      'Count, measure and label for the pharmacist’s check',
      'Resolve rejected claims and request refills',
      'Shelve orders and pull expired stock',
      'Refer clinical questions to the pharmacist',
    ],
    requirements: [
      'Pharmacy technician registration, where it is required',
      'Exactness with names, strengths and quantities',
      'Discretion with health information',
      'Patience with people who feel unwell',
    ],
    questions: [
      createYesNoQuestion('Are you registered or certified as a pharmacy technician?'),
      createExperienceQuestion('pharmacy'),
    ],
  },
  {
    title: 'Physical Therapist',
    keywords: 'physiotherapist therapy dpt rehab',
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
    title: 'Lab Technician',
    keywords: 'laboratory specimen',
    introduction:
      'You’ll produce results that other people base decisions on, by doing each test the same careful way.',
    duties: [
      'Log and label samples as they arrive',
      'Prepare reagents and run tests to written procedures',
      'Calibrate instruments and run controls',
      'Record results and flag any that are out of range',
      'Dispose of waste safely and keep benches clean',
    ],
    requirements: [
      'Laboratory coursework or hands-on training',
      'Precise pipetting and measurement',
      'Records that would stand up to an audit',
      'The honesty to report a spoiled run',
    ],
    questions: [createExperienceQuestion('laboratory'), createTextQuestion('Which instruments have you worked with?')],
  },
  {
    title: 'Optician',
    keywords: 'optical optometric eyewear',
    introduction: 'You’ll turn a prescription into glasses that our patients see well in and enjoy wearing.',
    duties: [
      'Recommend frames and lenses for each prescription and budget',
      'Take pupil distances and fitting heights',
      'Place lab orders and verify them when they return',
      'Fit, adjust and repair eyewear',
      'Show patients how to care for glasses and contacts',
    ],
    requirements: [
      'An optician’s license, where one is required',
      'Knowledge of lens designs and coatings',
      'Nimble hands with small tools',
      'An honest opinion on what suits a face',
    ],
    questions: [
      createExperienceQuestion('optical'),
      createTextQuestion('Which optical certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Pharmacist',
    keywords: 'pharmd rph',
    introduction:
      'You’ll be the last check on every prescription, and the health professional whom our neighbors find easiest to ask.',
    duties: [
      'Verify prescriptions for dose, interactions and allergies',
      'Counsel patients on new medicines',
      'Resolve questions with prescribers',
      'Oversee controlled substance records',
      'Direct the technicians’ work through the day',
    ],
    requirements: [
      'A current pharmacist license that is valid here',
      'Concentration despite constant interruptions',
      'Up-to-date clinical knowledge',
      'The ability to explain a medicine in everyday words',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current pharmacist license?'),
      createExperienceQuestion('community pharmacy'),
    ],
  },
];
