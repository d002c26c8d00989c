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
    aliases:
      'cook, chef de partie, cocinero, cocinera, line chef, grill master, back of house, boh, heart of house, line staff, saute, station chef, griller, cosinero, cosinera',
    keywords: 'grill fry cocina cooking wok broiler',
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
      'kitchen helper, kitchen help, kitchen staff, kitchen worker, kitchen crew, kitchen prep, food prep, kitchen team, garde manger, prep person, prep worker, prep staff, prep chef, cook assistant, chef assistant, assistant cook, salad prep, pantry cook, food preparer, food preparation, kitchen position, ayudante de cocina, preparador, kitchen hand, prep position, sushi helper, pantry chef, culinary aide, culinary staff, culinary intern',
    keywords: 'kitchen prep pantry commissary',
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
    aliases:
      'kitchen porter, dishwashing, lavaplatos, lavavajillas, lavaloza, pot washer, kitchen utility, dish machine operator, utility worker, kitchen steward, porter dishwasher, dishwasher porter',
    keywords: 'dish porter steward',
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
    title: 'Sous Chef',
    aliases: 'chef tournant',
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
    aliases: 'chef, executive chef, chef de cuisine, culinary director',
    keywords: 'cuisine',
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
    title: 'Personal Chef',
    aliases: 'private chef, family chef, household cook, family cook, private cook',
    introduction:
      'You’ll cook for one household, learning what each person loves and building the week’s meals around it.',
    duties: [
      'Agree on menus that fit the household’s tastes and diets',
      'Shop for ingredients and keep the pantry in order',
      'Cook meals to serve fresh or to reheat later',
      'Prepare dinners for guests and celebrations',
      'Leave the kitchen cleaner than you found it',
    ],
    requirements: [
      'Professional cooking experience across several cuisines',
      'Knowledge of allergies and special diets',
      'Discretion in a private home',
      'The ability to plan and work alone',
    ],
    questions: [
      createRequiredExperienceQuestion('professional cooking'),
      createTextQuestion('Which cuisines do you cook best?'),
    ],
  },
  {
    title: 'Sushi Chef',
    aliases: 'sushi cook, sushi maker, sushi roller, sushi man',
    keywords: 'sushi sashimi nigiri',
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
    aliases: 'pizza cook, pizza chef, pizzaiolo, pizzero, pizza making',
    keywords: 'pizzeria pizza',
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
    title: 'Butcher',
    aliases: 'meat cutter, meat clerk, fishmonger, fish cutter, carnicero, meat counter',
    keywords: 'meat butchery',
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
];
