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
    aliases: 'cna, nursing assistant, nurse aide, patient care technician',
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
    title: 'Nurse',
    aliases: 'rn, lpn, lvn, registered nurse',
    keywords: 'nursing',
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
    title: 'Nurse Practitioner',
    aliases: 'physician assistant, fnp, np',
    introduction: 'You’ll have your own panel of patients and the time to get to know them.',
    duties: [
      'Take histories and perform examinations',
      'Order and interpret tests',
      'Diagnose and prescribe within your scope of practice',
      'Manage chronic conditions and preventive care',
      'Consult and refer when a case calls for it',
    ],
    requirements: [
      'A current advanced practice license',
      'National board certification',
      'Sound clinical judgment',
      'Charts closed promptly',
      'A way of explaining choices that patients understand',
    ],
    questions: [
      createYesNoQuestion('Do you have a current advanced practice license?'),
      createRequiredExperienceQuestion('clinical'),
    ],
  },
  {
    title: 'Medical Assistant',
    aliases: 'chiropractic assistant, cma, clinical assistant, back office assistant, medical scribe',
    keywords: 'clinic',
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
    title: 'Phlebotomist',
    aliases: 'phlebotomy technician',
    keywords: 'phlebotomy',
    introduction: 'You’ll make a blood draw quick, safe and far easier than the patient expected.',
    duties: [
      'Confirm each patient’s identity and orders',
      'Collect blood by venipuncture and finger stick',
      'Label tubes in front of the patient',
      'Spin, store and pack specimens for the laboratory',
      'Look after anyone who feels faint',
    ],
    requirements: [
      'Phlebotomy certification where it is required',
      'Skill with difficult veins',
      'Strict infection control',
      'A reassuring manner',
      'Knowledge of tube types and the order of draw',
    ],
    questions: [createYesNoQuestion('Do you have a phlebotomy certificate?'), createExperienceQuestion('phlebotomy')],
  },
  {
    title: 'Dental Assistant',
    aliases: 'rda, orthodontic assistant',
    keywords: 'dental chairside orthodontic',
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
    title: 'Dental Hygienist',
    aliases: 'hygienist, rdh',
    keywords: 'hygiene',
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
    title: 'Dentist',
    aliases: 'dds, dmd, orthodontist',
    introduction: 'You’ll look after whole families’ teeth, with a team that keeps your day running on time.',
    duties: [
      'Examine patients and read their radiographs',
      'Explain findings and agree on a treatment plan',
      'Restore, extract and treat within your training',
      'Manage pain and ease anxiety',
      'Direct assistants and refer complex cases',
    ],
    requirements: [
      'A dental degree and a current license',
      'A gentle, precise hand',
      'Conservative, honest treatment planning',
      'Complete clinical notes',
    ],
    questions: [
      createYesNoQuestion('Do you have a current dental license?'),
      createRequiredExperienceQuestion('clinical'),
    ],
  },
  {
    title: 'Pharmacy Technician',
    aliases: 'pharmacy clerk, pharmacy assistant',
    keywords: 'pharmacy cpht',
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
  {
    title: 'Lab Technician',
    aliases:
      'lab assistant, laboratory technician, laboratory assistant, specimen collector, specimen processor, specimen technician',
    keywords: 'laboratory lab specimen',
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
    aliases: 'optometric assistant, optometric technician, optical sales, optical assistant, ophthalmic technician',
    keywords: 'optical optometric eyewear optometry',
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
    title: 'Emergency Medical Technician',
    aliases: 'emt, paramedic',
    keywords: 'ambulance',
    introduction: 'You’ll care for patients on the way to where they need to be, calmly and by protocol.',
    duties: [
      'Assess patients and give emergency care within your scope',
      'Lift, secure and monitor them during transport',
      'Drive the ambulance safely',
      'Hand over to the receiving staff and complete each report',
      'Check and restock the vehicle before every shift',
    ],
    requirements: [
      'A current state certification',
      'A clean driving record',
      'The strength to lift a stretcher with a partner',
      'Clear thinking under stress',
    ],
    questions: [createYesNoQuestion('Do you have a current EMT certification?'), createExperienceQuestion('ambulance')],
  },
  {
    title: 'Imaging Technologist',
    aliases:
      'x ray technician, radiologic technologist, radiology technician, sonographer, ultrasound technician, mri technologist',
    keywords: 'radiology ultrasound xray',
    introduction: 'You’ll produce the clear images that a diagnosis depends on, and put patients at ease while you do.',
    duties: [
      'Confirm each order and screen the patient for risks',
      'Explain the exam and position the patient',
      'Choose settings that give a good image safely',
      'Review image quality before the patient leaves',
      'Run equipment checks and keep exam records',
    ],
    requirements: [
      'Current certification in your modality',
      'A sound knowledge of anatomy',
      'Gentleness with people in pain',
      'Strict safety habits',
    ],
    questions: [
      createYesNoQuestion('Do you have a current imaging certification?'),
      createRequiredExperienceQuestion('medical imaging'),
    ],
  },
  {
    title: 'Dietitian',
    aliases: 'nutritionist, nutrition counselor, health coach, weight loss counselor, nutrition coach',
    keywords: 'nutrition',
    introduction: 'You’ll help people change how they eat in ways that they can keep up.',
    duties: [
      'Assess each client’s diet, health history and goals',
      'Write meal plans that suit their condition, culture and budget',
      'Teach label reading, shopping and simple cooking',
      'Follow progress and adjust the plan',
      'Share notes with the rest of the care team',
    ],
    requirements: [
      'Training in nutrition and any license that your state requires',
      'Advice grounded in evidence',
      'Encouragement without judgment',
      'Clear written materials',
    ],
    questions: [
      createRequiredExperienceQuestion('nutrition counseling'),
      createTextQuestion('Which credentials do you hold?'),
    ],
  },
];
