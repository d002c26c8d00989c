import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const ANIMALS_TEMPLATES: JobTemplate[] = [
  {
    title: 'Pet Care Attendant',
    aliases:
      'dog walker, pet sitter, dog sitter, dog handler, kennel attendant, kennel assistant, kennel technician, dog daycare, doggie daycare, animal care, pet care, dog walking, animal caretaker, dog attendant, dog hiker, dog wrangler, pet attendant, dog companion',
    keywords: 'dog kennel pet doggy doggie canine cat',
    introduction: 'You’ll keep the animals in our care safe, exercised and content until their people come back.',
    duties: [
      'Walk dogs and supervise play',
      'Feed each pet according to its owner’s instructions',
      'Wash bowls, bedding and runs',
      'Report limps, coughs or changes in appetite',
      'Give owners an update on how their pet did',
    ],
    requirements: [
      'The ability to read a dog’s body language',
      'Unfailing care with gates, doors and leashes',
      'Tolerance for noise, hair and wet weather',
      'Calm, kind handling of excited animals',
    ],
    questions: [createExperienceQuestion('pet care'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Pet Groomer',
    aliases: 'groomer, dog bather, bather',
    keywords: 'grooming',
    introduction:
      'You’ll send pets home clean, comfortable and looking their best, and treat each one as kindly as its owner would.',
    duties: [
      'Agree on the style with the owner and check the coat and skin',
      'Bathe, dry, brush and de-shed coats of all kinds',
      'Clip and scissor to breed patterns or the owner’s wishes',
      'Trim nails, clean ears and mention anything that a vet should see',
      'Disinfect tables, tubs and tools between appointments',
    ],
    requirements: [
      'Grooming experience or formal training',
      'Gentle, confident handling of nervous animals',
      'The ability to read stress signals and pause when a pet needs it',
      'Tact when you explain matting or coat care to an owner',
    ],
    questions: [createExperienceQuestion('grooming'), createTextQuestion('Which breeds are you most confident with?')],
  },
  {
    title: 'Dog Trainer',
    aliases: 'pet trainer, obedience instructor, canine trainer, dog training',
    keywords: 'dog obedience',
    introduction: 'You’ll teach dogs good manners, and teach their owners how to keep them.',
    duties: [
      'Assess each dog’s temperament and history',
      'Run puppy, obedience and private sessions',
      'Shape behavior with rewards and good timing',
      'Coach owners through practice at home',
      'Recognize fear or aggression that needs a specialist',
    ],
    requirements: [
      'Experience training dogs other than your own',
      'A fluent reading of canine body language',
      'Humane methods',
      'As much patience with people as with pets',
    ],
    questions: [
      createRequiredExperienceQuestion('dog training'),
      createTextQuestion('Which training methods do you use?'),
    ],
  },
  {
    title: 'Veterinary Assistant',
    aliases: 'vet assistant, vet tech, veterinary technician, rvt',
    keywords: 'vet veterinary animal',
    introduction:
      'You’ll help our veterinarians treat patients who can’t say where it hurts, and reassure the people who love them.',
    duties: [
      'Hold and comfort animals during exams',
      'Record weights, symptoms and histories',
      'Set up for procedures and sterilize instruments',
      'Watch over, feed and clean up after recovering patients',
      'Go over home care instructions with owners',
    ],
    requirements: [
      'Low-stress handling of dogs and cats',
      'A strong stomach and a soft voice',
      'Precision in following medical instructions',
      'Compassion for owners facing hard decisions',
    ],
    questions: [createExperienceQuestion('animal care'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Veterinarian',
    aliases: 'dvm',
    introduction: 'You’ll be the family doctor for our patients, from their first vaccines through old age.',
    duties: [
      'Examine animals and work up their symptoms',
      'Read radiographs and laboratory results',
      'Perform routine surgery and dentistry',
      'Discuss options and costs honestly with owners',
      'Keep medical records and guide the technicians',
    ],
    requirements: [
      'A veterinary degree and a current license',
      'Sound surgical skills',
      'Gentle handling',
      'Compassion in end-of-life conversations',
    ],
    questions: [
      createYesNoQuestion('Do you have a current veterinary license?'),
      createRequiredExperienceQuestion('clinical'),
    ],
  },
  {
    title: 'Kennel Manager',
    aliases:
      'kennel supervisor, dog daycare manager, pet care manager, boarding manager, animal care manager, animal care supervisor',
    keywords: 'kennel dog pet animal',
    introduction:
      'You’ll answer for the health and happiness of every animal that stays with us, and for the team that looks after them.',
    duties: [
      'Schedule and train the attendants',
      'Assess new dogs and decide on play groups',
      'Check vaccination records, feeding charts and medications',
      'Enforce cleaning routines that stop illness from spreading',
      'Call owners and the vet when something is wrong',
    ],
    requirements: [
      'Experience caring for groups of animals',
      'A record of leading a team',
      'Knowledge of pet first aid',
      'Honest, calm conversations with owners',
    ],
    questions: [createRequiredExperienceQuestion('animal care'), createTextQuestion('When could you start?')],
  },
];
