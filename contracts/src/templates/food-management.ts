import {
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const FOOD_MANAGEMENT_TEMPLATES: JobTemplate[] = [
  {
    title: 'Restaurant Manager',
    aliases:
      'restaurant general manager, cafe manager, bar manager, floor manager, foh manager, front of house manager, dining room manager, beverage manager, dining room supervisor, restaurant supervisor, foh supervisor, food and beverage manager, food and beverage director, dining manager, food truck manager, banquet manager, assistant restaurant manager, restaurant assistant manager, steak house manager, restaurant gm',
    keywords:
      'restaurant foh dining cafe bar beverage pizza pizzeria steakhouse steak barbecue bbq grill bistro burger coffee bakery deli banquet pub diner taqueria cantina tavern lounge brewery',
    introduction:
      'You’ll run the floor and the business behind it, so that guests want to come back and staff want to stay.',
    duties: [
      'Lead service from the floor and visit tables',
      'Put things right when a guest is unhappy',
      'Recruit, train and schedule the front of house',
      'Reconcile the day’s sales and watch labor and beverage costs',
      'Keep us in line with health and liquor rules',
    ],
    requirements: [
      'Experience managing or supervising in a restaurant',
      'Composure when the kitchen is behind and the door is busy',
      'A working knowledge of point of sale reports',
      'Readiness to clear a table or run a plate yourself',
    ],
    questions: [
      createRequiredExperienceQuestion('restaurant management'),
      createTextQuestion('What kinds of restaurants have you run?'),
    ],
  },
  {
    title: 'Kitchen Manager',
    aliases:
      'kitchen supervisor, chef manager, boh manager, back of house manager, kitchen lead, assistant kitchen manager, culinary manager, cook supervisor, cook manager',
    keywords: 'kitchen boh commissary culinary',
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
    title: 'Food Service Director',
    aliases:
      'food service manager, dining services director, cafeteria manager, food service supervisor, dietary manager, dining services manager, nutrition services director',
    keywords: 'cafeteria dietary',
    introduction:
      'You’ll run the dining program for people who eat with us every day, and keep it nourishing, varied and within budget.',
    duties: [
      'Plan cycle menus that meet nutrition standards',
      'Hire and schedule cooks and serving staff',
      'Manage purchasing, meal counts and the cost of each meal',
      'Keep every site ready for a health inspection',
      'Ask diners what they think and report to the administration',
    ],
    requirements: [
      'Experience managing institutional or contract dining',
      'A food protection manager certificate',
      'Knowledge of special diets',
      'Confidence with budgets',
    ],
    questions: [
      createRequiredExperienceQuestion('food service management'),
      createYesNoQuestion('Do you have a food protection manager certificate?'),
    ],
  },
  {
    title: 'Tasting Room Manager',
    aliases: 'taproom manager, wine club manager, winery manager, tasting room supervisor',
    keywords: 'winery tasting',
    introduction: 'You’ll run the room where people first meet what we make, and turn visitors into regulars.',
    duties: [
      'Hire and train the pouring staff',
      'Design tastings and manage the reservation book',
      'Grow the club and organize its releases and events',
      'Keep stock, cash and alcohol service rules in order',
      'Report on visitors and sales to the owners',
    ],
    requirements: [
      'Experience leading a hospitality or retail team',
      'Good product knowledge',
      'A record of reaching sales goals',
      'The legal age to serve alcohol',
    ],
    questions: [
      createRequiredExperienceQuestion('tasting room or hospitality'),
      createTextQuestion('When could you start?'),
    ],
  },
];
