import {
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const SPECIALTY_FOOD_TEMPLATES: JobTemplate[] = [
  {
    title: 'Sushi Chef',
    keywords: 'sashimi nigiri',
    introduction:
      'You’ll work the sushi bar in full view of our guests, turning carefully handled fish and rice into clean, consistent plates.',
    duties: [
      'Break down, portion and store whole fish',
      'Cook and season the rice for each service',
      'Make nigiri, sashimi and rolls to order',
      'Talk guests at the bar through the day’s selection',
      'Keep temperature logs and a spotless station',
    ],
    requirements: [
      'Experience behind a sushi bar',
      'Precise knife work and well-kept knives',
      'A thorough knowledge of raw fish safety',
      'Speed that does not spoil the presentation',
    ],
    questions: [
      createRequiredExperienceQuestion('sushi'),
      createYesNoQuestion('Do you have a current food handler card?'),
    ],
  },
  {
    title: 'Pizza Maker',
    aliases: 'pizza cook, pizza chef, pizzaiolo',
    keywords: 'pizzeria',
    introduction:
      'You’ll run the bench and the oven, sending out pies with an even crust and the right toppings however long the tickets get.',
    duties: [
      'Mix, portion and proof the dough',
      'Stretch and top each pie to our recipes',
      'Manage the oven and turn pies for an even bake',
      'Prepare sauce, cheese and toppings before the rush',
      'Cut, box and check orders against the ticket',
    ],
    requirements: [
      'Quick hands and a feel for dough',
      'Comfort working beside a hot oven',
      'Attention to allergy notes and special orders',
      'Clean habits at a floury, busy station',
    ],
    questions: [
      createTextQuestion('Which kinds of oven have you worked with, if any?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Tasting Room Associate',
    aliases: 'tasting room host, wine educator',
    keywords: 'wine winery taproom brewery',
    introduction:
      'You’ll pour for our visitors, tell the story behind each glass, and help them choose something to take home and come back for.',
    duties: [
      'Welcome visitors and lead them through a tasting',
      'Describe how each drink is made and what it goes with',
      'Sell bottles and sign up club members',
      'Check identification and serve responsibly',
      'Polish glassware and restock the bar and shelves',
    ],
    requirements: [
      'The legal minimum age to serve alcohol',
      'Curiosity about what we make',
      'An easy way with both beginners and enthusiasts',
      'The ability to carry a full case',
    ],
    questions: [
      createYesNoQuestion('Are you old enough to serve alcohol here?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
];
