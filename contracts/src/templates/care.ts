import { createExperienceQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const CARE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Caregiver',
    keywords: 'home health aide hha senior elder companion carer pca',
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
      createExperienceQuestion('caregiving'),
      createYesNoQuestion('Do you have current CPR and first aid certification?'),
    ],
  },
  {
    title: 'Certified Nursing Assistant',
    keywords: 'cna nurse aide patient',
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
    title: 'Childcare Teacher',
    keywords: 'daycare preschool nursery nanny early education',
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
      createExperienceQuestion('childcare'),
      createYesNoQuestion('Do you have current pediatric CPR and first aid certification?'),
    ],
  },
  {
    title: 'Dental Assistant',
    keywords: 'dentist clinic chairside medical',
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
      createExperienceQuestion('dental assisting'),
      createYesNoQuestion('Are you certified to take dental X-rays?'),
    ],
  },
];
