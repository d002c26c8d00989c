import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const FOOD_TEMPLATES: JobTemplate[] = [
  {
    title: 'Barista',
    keywords: 'coffee cafe espresso counter',
    introduction:
      'You’ll be the first person many of our customers talk to each day, and the reason their coffee tastes right every time.',
    duties: [
      'Dial in the grinder, pull espresso and steam milk to a consistent standard',
      'Brew filter coffee, tea and cold drinks from our recipes',
      'Take orders, answer menu questions and handle payments',
      'Keep the line moving in a rush without cutting corners',
      'Clean the machine and restock the bar as you go',
    ],
    requirements: [
      'A warm manner and a good memory for faces and orders',
      'Care with allergens and food safety',
      'Comfort working at a quick pace in a small space',
      'Espresso experience, or a real interest in learning the craft',
    ],
    questions: [createExperienceQuestion('coffee bar'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Line Cook',
    keywords: 'chef kitchen grill saute restaurant',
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
      createExperienceQuestion('professional kitchen'),
      createYesNoQuestion('Do you have a current food handler card?'),
    ],
  },
  {
    title: 'Prep Cook',
    keywords: 'chef kitchen helper restaurant catering',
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
    title: 'Restaurant Server',
    keywords: 'waiter waitress waitstaff host dining front house',
    introduction:
      'You’ll look after a section of tables from the first hello to the check, and give guests a reason to come back.',
    duties: [
      'Welcome guests, explain the menu and make honest recommendations',
      'Take accurate orders and pass allergy details to the kitchen',
      'Serve food and drinks promptly and check in at the right moments',
      'Settle checks and handle card and cash payments',
      'Reset tables and share the side work that keeps the dining room ready',
    ],
    requirements: [
      'A friendly, attentive way with people',
      'The ability to keep track of several tables at once',
      'Calm and tact when something needs to be put right',
      'Willingness to learn our dishes and what goes into them',
    ],
    questions: [createExperienceQuestion('table service'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Bartender',
    keywords: 'bar cocktail mixologist pub barback drinks',
    introduction:
      'You’ll set the mood at the bar, make drinks quickly and well, and see that every guest has a good and safe visit.',
    duties: [
      'Mix classic and house cocktails to recipe, and pour beer and wine',
      'Help guests choose, and keep up with drink tickets from the floor',
      'Check identification and refuse service when it’s the right call',
      'Prepare juices, syrups and garnishes, and change kegs',
      'Manage tabs, balance your drawer and leave the bar clean and stocked',
    ],
    requirements: [
      'A working knowledge of spirits, beer and wine',
      'Speed and accuracy when the bar is full',
      'Good judgment and an easy way with conversation',
      'The legal age and any permit required to serve alcohol here',
    ],
    questions: [
      createExperienceQuestion('bartending'),
      createYesNoQuestion('Are you legally allowed to serve alcohol here?'),
    ],
  },
  {
    title: 'Dishwasher',
    keywords: 'kitchen porter steward busser utility',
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
    keywords: 'bakery pastry bread cake dough',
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
    questions: [createExperienceQuestion('baking'), createTextQuestion('What do you most like to bake?')],
  },
];
