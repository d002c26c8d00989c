import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const KITCHEN_TEMPLATES: JobTemplate[] = [
  {
    title: 'Line Cook',
    aliases: 'cook, chef de partie',
    keywords: 'grill saute fry breakfast short order',
    introduction:
      'You’ll run a station during service and send out plates that look and taste the same on the busiest night as on the quietest.',
    duties: [
      'Set up and stock your station before service',
      'Cook dishes to our recipes, portions and plating',
      'Time your tickets with the rest of the line so each table eats together',
      'Follow allergy notes exactly and check holding temperatures',
      'Label, date and rotate food, then break down and clean your station',
    ],
    requirements: [
      'Experience on a grill, sauté or fry station',
      'Solid knife skills and clean working habits',
      'A level head and clear communication when tickets pile up',
      'Working knowledge of food safety rules',
    ],
    questions: [
      createRequiredExperienceQuestion('professional kitchen'),
      createYesNoQuestion('Do you have a current food handler card?'),
    ],
  },
  {
    title: 'Prep Cook',
    aliases:
      'kitchen helper, kitchen help, kitchen staff, kitchen assistant, kitchen worker, kitchen crew, kitchen prep, food prep, kitchen team, garde manger',
    keywords: 'kitchen food preparation',
    introduction:
      'Good service starts long before the first order, and you’ll be the one who makes sure the line has everything it needs.',
    duties: [
      'Wash, peel, chop and portion ingredients from the prep list',
      'Make stocks, sauces and dressings in batches from our recipes',
      'Label, date and store everything so the oldest stock is used first',
      'Check deliveries for quality and put them away',
      'Keep boards, knives, slicers and the walk-in clean and safe',
    ],
    requirements: [
      'Safe, steady knife work',
      'Accuracy when you weigh, measure and scale a recipe',
      'The habit of speaking up before an ingredient runs out',
      'An interest in learning how a professional kitchen works',
    ],
    questions: [
      createExperienceQuestion('food preparation'),
      createYesNoQuestion('Do you have a current food handler card?'),
    ],
  },
  {
    title: 'Dishwasher',
    aliases: 'kitchen porter, steward, dishwashing',
    keywords: 'dishwashing dish kitchen porter utility',
    introduction:
      'The whole kitchen depends on clean plates and pans arriving on time, and you’ll be the person who makes that happen.',
    duties: [
      'Scrape, rack and wash dishes, glasses and cutlery',
      'Scrub pots, pans and kitchen tools and return them to their stations',
      'Check the machine’s temperature and sanitizer levels',
      'Sweep and mop floors, and take out trash and recycling',
      'Help put away deliveries and lend a hand with simple prep',
    ],
    requirements: [
      'Reliability, because the team is counting on you',
      'A steady pace in a warm, busy room',
      'Care with knives, glass and cleaning chemicals',
      'The ability to move full racks and bins, with or without accommodation',
    ],
    questions: [createTextQuestion('Which days and times can you work?'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Baker',
    aliases: 'pastry cook, pastry chef, pastry assistant',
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
    title: 'Sous Chef',
    keywords: 'culinary',
    introduction:
      'You’ll be second in command in our kitchen, running service and making sure that the food is right whoever cooks it.',
    duties: [
      'Run the pass and step onto any station that falls behind',
      'Write prep lists and taste everything before service',
      'Teach cooks our recipes and technique',
      'Check deliveries for quality and keep waste down',
      'Take charge of the kitchen when the chef is away',
    ],
    requirements: [
      'Experience on every station of a busy line',
      'A reliable palate and consistent plating',
      'A calm way of correcting people under pressure',
      'Thorough knowledge of food safety and allergens',
    ],
    questions: [
      createRequiredExperienceQuestion('kitchen leadership'),
      createTextQuestion('Which cuisines do you know best?'),
    ],
  },
  {
    title: 'Head Chef',
    aliases: 'chef, executive chef, chef de cuisine, exec chef',
    keywords: 'executive cuisine culinary',
    introduction: 'You’ll decide what our food tastes like, and build a kitchen that can deliver it plate after plate.',
    duties: [
      'Create menus that suit our guests and the season',
      'Cost each dish and write recipes that others can follow',
      'Choose suppliers and agree on quality and price',
      'Hire and develop the kitchen team',
      'Lead service and set the standard for cleanliness',
    ],
    requirements: [
      'Experience leading a professional kitchen',
      'A point of view about food, and openness to what guests tell us',
      'A firm grasp of food and labor costs',
      'Respect for everyone in the kitchen, from the dish station up',
    ],
    questions: [
      createRequiredExperienceQuestion('head or sous chef'),
      createTextQuestion('Tell us about a dish that you put on a menu.'),
    ],
  },
  {
    title: 'Kitchen Manager',
    aliases: 'kitchen supervisor, chef manager, food service manager',
    keywords: 'boh supervisor cafeteria',
    introduction:
      'You’ll keep our kitchen staffed, stocked and ready for inspection, so that the cooks can concentrate on cooking.',
    duties: [
      'Set par levels, place orders and count inventory',
      'Schedule and train cooks and dishwashers',
      'Keep temperature logs and cleaning routines up to date',
      'Watch portions, waste and ticket times',
      'Arrange equipment repairs and cover a station in a rush',
    ],
    requirements: [
      'Experience supervising a commercial kitchen',
      'A food safety manager certificate, where one is required',
      'Comfort with invoices and food cost figures',
      'Fairness and consistency in holding people to a standard',
    ],
    questions: [
      createYesNoQuestion('Do you hold a food safety manager certificate?'),
      createRequiredExperienceQuestion('kitchen management'),
    ],
  },
  {
    title: 'Butcher',
    aliases: 'meat cutter',
    keywords: 'meat cutter fishmonger',
    introduction:
      'You’ll turn whole cuts into a case that people stop to look at, and tell them how to cook what they buy.',
    duties: [
      'Break down, bone, trim and tie meat with little waste',
      'Grind, season and prepare sausages and ready-to-cook items',
      'Cut to order and suggest alternatives',
      'Weigh, wrap, date and rotate everything in the case',
      'Take apart and sanitize saws, slicers and blocks',
    ],
    requirements: [
      'Confident, safe knife and band saw skills',
      'Knowledge of cuts and how each is best cooked',
      'Strict habits around temperature and cross-contact',
      'Comfort working in a cold room',
    ],
    questions: [createExperienceQuestion('meat cutting'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Cake Decorator',
    keywords: 'pastry decorating dessert',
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
];
