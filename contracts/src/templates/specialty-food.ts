import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  type JobTemplate,
} from './job-template';

export const SPECIALTY_FOOD_TEMPLATES: JobTemplate[] = [
  {
    title: 'Baker',
    aliases: 'pastry cook, pastry assistant, donut maker, bagel maker, panadero, bakery assistant, dough mixer',
    keywords: 'bakery pastry bread dough baking',
    introduction:
      'You’ll turn flour, water and time into the breads and pastries that our customers make a special trip for.',
    duties: [
      'Scale, mix, shape and proof doughs from our formulas',
      'Load and watch the ovens, and judge when each batch is done',
      'Fill, glaze and finish pastries for the display case',
      'Plan your bakes around the production list and special orders',
      'Keep allergens apart, rotate ingredients and clean mixers and benches',
    ],
    requirements: [
      'Experience baking in quantity, at work or in training',
      'Precision with weights, temperatures and timing',
      'A feel for how dough changes with the weather',
      'Pride in making the last tray as good as the first',
    ],
    questions: [createRequiredExperienceQuestion('baking'), createTextQuestion('What do you most like to bake?')],
  },
  {
    title: 'Pastry Chef',
    aliases: 'executive pastry chef, pastry sous chef, patissier, chocolatier',
    introduction:
      'You’ll decide what ends every meal here, and lead the production that gets it to the plate or the display case.',
    duties: [
      'Develop desserts and pastries that change with the seasons',
      'Laminate doughs, temper chocolate and make creams and ices',
      'Write and cost recipes so that others can repeat them',
      'Plan daily production and order specialty ingredients',
      'Train the pastry cooks and check their finishing',
    ],
    requirements: [
      'Experience running a pastry station or bakery',
      'Precise classical technique',
      'An eye for plating and color',
      'Careful handling of allergens',
    ],
    questions: [
      createRequiredExperienceQuestion('pastry'),
      createTextQuestion('Which dessert of yours are you proudest of?'),
    ],
  },
  {
    title: 'Cake Decorator',
    aliases: 'pastelero, pastelera, decorador',
    keywords: 'cake decorating pasteles',
    introduction:
      'You’ll make the centerpiece of our customers’ celebrations, and keep our display case worth a second look.',
    duties: [
      'Level, fill, stack and frost cakes',
      'Pipe borders, flowers and lettering',
      'Work with fondant, ganache and color',
      'Talk through custom designs and confirm every spelling',
      'Box finished orders so that they travel safely',
    ],
    requirements: [
      'Clean, even piping and smooth finishes',
      'A good sense of color and proportion',
      'The planning to have every order ready for pickup',
      'Care with allergens and labeling',
    ],
    questions: [
      createExperienceQuestion('cake decorating'),
      createTextQuestion('Where can we see photos of your work?'),
    ],
  },
  {
    title: 'Cellar Worker',
    aliases:
      'cellar assistant, cellar hand, cellar work, harvest intern, cellar master, assistant winemaker, cellar technician',
    keywords: 'cellar winemaking crush barrel',
    introduction:
      'You’ll do the hands-on work between the harvest and the bottle, where a clean hose matters as much as a good grape.',
    duties: [
      'Sort, crush and press fruit as it arrives',
      'Rack, top and blend wine to the work order',
      'Clean and sanitize tanks, barrels, pumps and lines',
      'Pull samples and record sugar and temperature',
      'Help on the bottling line and stack finished cases',
    ],
    requirements: [
      'Comfort with wet, cold and physical work',
      'Exactness in following a written work order',
      'Respect for chemical and confined space rules',
      'Curiosity about how wine is made',
    ],
    questions: [createExperienceQuestion('cellar'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Brewer',
    aliases: 'brewery assistant, brewmaster, distiller',
    keywords: 'brewery brewing distillery',
    introduction: 'You’ll take each batch from grain to keg, and make sure that the next one tastes just like it.',
    duties: [
      'Mill, mash, lauter and boil to the recipe',
      'Pitch yeast and track gravity through fermentation',
      'Clean vessels and lines in place between batches',
      'Carbonate, keg and can the finished product',
      'Keep batch logs and count raw materials',
    ],
    requirements: [
      'Brewing experience, at work or at home',
      'Uncompromising sanitation habits',
      'The ability to move full kegs and grain sacks safely',
      'A palate that notices an off flavor',
    ],
    questions: [createRequiredExperienceQuestion('brewing'), createTextQuestion('Which styles have you brewed?')],
  },
];
