import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const SALON_TEMPLATES: JobTemplate[] = [
  {
    title: 'Hair Stylist',
    aliases: 'hairdresser, cosmetologist',
    keywords: 'colorist beauty',
    introduction:
      'You’ll listen to what clients want, tell them honestly what will work, and send them out feeling like themselves on a very good day.',
    duties: [
      'Begin every appointment with a proper consultation',
      'Cut, color and style a range of hair types and textures',
      'Keep formulas and notes so that results can be repeated',
      'Recommend home care and book the next visit',
      'Disinfect your tools and keep your station ready for the next client',
    ],
    requirements: [
      'A current cosmetology license, where one is required',
      'Sound cutting and color technique',
      'The time management to stay on schedule without rushing anyone',
      'Curiosity about new techniques and a generous attitude toward colleagues',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current cosmetology license?'),
      createTextQuestion('Where can we see photos of your work?'),
    ],
  },
  {
    title: 'Barber',
    keywords: 'barbershop haircut fade shave beard',
    introduction: 'You’ll give sharp, consistent cuts and the kind of welcome that turns a walk-in into a regular.',
    duties: [
      'Talk through the cut with each client before you start',
      'Deliver fades, tapers and scissor cuts on all hair types',
      'Shape beards and give razor lineups and hot towel shaves',
      'Balance booked appointments with walk-ins',
      'Disinfect clippers, combs and razors between clients and keep your chair spotless',
    ],
    requirements: [
      'A current barber license, where one is required',
      'Confident clipper, shear and straight razor work',
      'An eye for what suits a face and how a cut will grow out',
      'The sense to know who wants to talk and who wants a quiet half hour',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current barber license?'),
      createTextQuestion('Where can we see photos of your work?'),
    ],
  },
  {
    title: 'Nail Technician',
    aliases: 'manicurist',
    keywords: 'pedicure manicure gel beauty spa',
    introduction: 'You’ll give clients beautiful, long-lasting nails and an appointment that they look forward to.',
    duties: [
      'Perform manicures and pedicures with careful preparation',
      'Apply, fill and safely remove gel, dip and acrylic',
      'Help clients choose shapes, colors and nail art',
      'Recognize nail conditions that should not be treated in a salon',
      'Disinfect tools and foot baths after every client and keep products stocked',
    ],
    requirements: [
      'A current nail or cosmetology license, where one is required',
      'A steady hand and a clean finish',
      'Uncompromising hygiene',
      'A gentle, friendly manner and the ability to keep your appointments on time',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current nail or cosmetology license?'),
      createTextQuestion('Where can we see photos of your work?'),
    ],
  },
  {
    title: 'Massage Therapist',
    keywords: 'spa bodywork lmt wellness masseuse',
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
    title: 'Pet Groomer',
    aliases: 'groomer',
    keywords: 'dog cat grooming bather animal',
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
    title: 'Esthetician',
    keywords: 'aesthetician facial skin lash brow waxing makeup',
    introduction: 'You’ll help clients understand their skin and feel good in it, with treatments chosen for them.',
    duties: [
      'Analyze skin and ask about sensitivities and medications',
      'Give facials and exfoliating treatments',
      'Wax, shape and tint within the scope of your license',
      'Suggest a home routine that the client will really follow',
      'Sanitize implements and record each treatment',
    ],
    requirements: [
      'A current esthetics license, where one is required',
      'Knowledge of ingredients and contraindications',
      'A gentle touch and a discreet manner',
      'Honesty about what a treatment can and can’t do',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current esthetics license?'),
      createTextQuestion('Which treatments are you trained in?'),
    ],
  },
  {
    title: 'Salon Assistant',
    keywords: 'shampoo',
    introduction: 'You’ll keep our stylists on time and our clients comfortable, from the shampoo bowl to the door.',
    duties: [
      'Welcome clients and get them settled',
      'Shampoo, rinse and towel dry, as local rules allow',
      'Set out foils, bowls and tools for the next service',
      'Sweep stations and keep towels washed and folded',
      'Refill the back bar and retail shelves',
    ],
    requirements: [
      'A real interest in hair and beauty',
      'A sense of who will need a hand next',
      'An easy, attentive way with clients',
      'Any permit that shampooing requires locally',
    ],
    questions: [createExperienceQuestion('salon'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Personal Trainer',
    aliases: 'fitness instructor, fitness coach, yoga instructor, yoga teacher, pilates instructor',
    keywords: 'fitness gym coach yoga pilates training',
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
    title: 'Tailor',
    keywords: 'seamstress alterations sewing dressmaker',
    introduction: 'You’ll make our customers’ clothes fit as though they were made for them.',
    duties: [
      'Pin and mark garments at fittings',
      'Hem, take in, let out and reline',
      'Replace zippers and mend tears invisibly',
      'Explain what an alteration can achieve and when it will be ready',
      'Press each piece before it goes home',
    ],
    requirements: [
      'Skill in both machine and hand sewing',
      'An understanding of fabrics and garment construction',
      'Exact measuring before any cut',
      'Tact and discretion in the fitting room',
    ],
    questions: [
      createExperienceQuestion('alterations'),
      createTextQuestion('Which garments are you most experienced with?'),
    ],
  },
];
