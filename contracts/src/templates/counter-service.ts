import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const COUNTER_SERVICE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Counter Crew Member',
    aliases:
      'crew member, counter help, counter person, counter staff, counter server, counter service, sandwich maker, deli clerk, food service worker, cafeteria worker, scooper, snack bar attendant, food service assistant, cheesemonger, deli server, team member, restaurant team member, restaurant crew, counter attendant, counter associate, counter worker, counter position, sandwich artist, deli associate, deli worker, deli counter, deli staff, food service, juicer, concession worker, concession attendant, food counter, salad maker, counter assistant, order taker, bakery associate, bakery clerk, cafe associate, cafe attendant, cafe staff, cafe worker, bakery counter, food handler, front counter, cheese counter, cheese clerk, kiosk attendant, drive thru, restaurant crew member, taquero, pizza crew member',
    keywords:
      'counter deli sandwich concession smoothie juice cream yogurt cafeteria burger gelato cheese salad cupcake',
    introduction:
      'You’ll take orders, put them together and hand them over with a smile, keeping the line moving at our busiest.',
    duties: [
      'Take orders at the counter and read them back',
      'Assemble food and drinks to the recipe',
      'Pack takeout and delivery orders with nothing missing',
      'Refill ingredients, cups and condiments',
      'Wipe down the counter and seating between rushes',
    ],
    requirements: [
      'Friendliness that lasts through a rush',
      'Careful hand washing and glove habits',
      'Willingness to switch stations as the day demands',
      'Attention to special requests and allergies',
    ],
    questions: [
      createYesNoQuestion('Do you have a current food handler card?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Takeout Specialist',
    aliases: 'to go specialist, to go server, carryout, takeout, curbside attendant',
    keywords: 'curbside togo',
    introduction:
      'You’ll run our pickup orders, so that a meal eaten at home is as complete and as hot as one served at the table.',
    duties: [
      'Take orders by phone and accept them from delivery apps',
      'Quote pickup times that the kitchen can meet',
      'Check every bag for sides, sauces and utensils',
      'Hand orders to customers and couriers and take payment',
      'Keep containers and bags stocked at your station',
    ],
    requirements: [
      'A clear, friendly telephone voice',
      'Care in checking an order against its ticket',
      'Composure when several people arrive at once',
      'A quick memory for the menu',
    ],
    questions: [createExperienceQuestion('restaurant'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Dietary Aide',
    aliases: 'diet aide, dietary server, dietary worker, nutrition assistant, tray aide',
    keywords: 'dietary dietetico',
    introduction:
      'Meals are a high point of the day for the people in our care, and you’ll see that each one gets the right tray.',
    duties: [
      'Assemble trays to match each diet card',
      'Prepare snacks, drinks and modified textures',
      'Serve meals and offer choices with a kind word',
      'Tell the nursing staff when someone isn’t eating',
      'Clear the dining room and sanitize carts and dishes',
    ],
    requirements: [
      'Exactness about allergies and special diets',
      'Patience with people who need more time',
      'Clean working habits',
      'The stamina to stay on your feet through a meal service',
    ],
    questions: [
      createExperienceQuestion('food service'),
      createYesNoQuestion('Do you have a current food handler card?'),
    ],
  },
  {
    title: 'Shift Lead',
    aliases:
      'shift leader, shift supervisor, shift manager, key holder, restaurant shift lead, lead team member, shift runner',
    introduction:
      'You’ll work alongside the team and be the person they turn to when the manager isn’t in the building.',
    duties: [
      'Open up or lock up, following the checklist',
      'Assign positions and make sure that everyone gets their breaks',
      'Approve refunds and settle customer complaints',
      'Count the registers and prepare the deposit',
      'Leave clear notes for whoever leads the next shift',
    ],
    requirements: [
      'Experience in food service or retail',
      'Sound judgment about what to decide and when to call',
      'Trustworthiness with keys and cash',
      'A way of giving direction that coworkers respect',
    ],
    questions: [
      createRequiredExperienceQuestion('food service or retail'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Breakfast Attendant',
    aliases: 'breakfast host, buffet attendant, breakfast bar attendant',
    keywords: 'buffet',
    introduction: 'You’ll start our guests’ day with hot coffee, a full buffet and a friendly good morning.',
    duties: [
      'Brew coffee and set out hot and cold dishes before opening',
      'Refill the buffet and check its temperatures',
      'Greet guests and clear tables as they leave',
      'Wash serving pieces and store leftovers safely',
      'Count supplies and list what needs ordering',
    ],
    requirements: [
      'Reliability early in the morning',
      'A sociable manner',
      'The ability to run the room on your own',
      'Basic knowledge of food safety',
    ],
    questions: [
      createExperienceQuestion('food service'),
      createYesNoQuestion('Do you have a current food handler card?'),
    ],
  },
];
