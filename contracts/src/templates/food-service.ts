import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const FOOD_SERVICE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Barista',
    keywords: 'coffee cafe espresso',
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
    questions: [
      createRequiredExperienceQuestion('coffee bar'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Restaurant Server',
    aliases: 'server, waiter, waitress, waitresses, wait staff, waitperson',
    keywords: 'waitstaff wait staff serving front house',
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
    aliases: 'mixologist',
    keywords: 'bar cocktail pub drinks',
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
    title: 'Restaurant Host',
    aliases: 'host, hostess, hostesses, greeter, maitre d',
    keywords: 'seating reservations maitre',
    introduction:
      'You’ll be the first hello and the last goodbye for our guests, and you’ll set the pace of the whole dining room.',
    duties: [
      'Welcome guests and seat them so that no section is swamped',
      'Take reservations and to-go orders by phone and in person',
      'Quote honest wait times and keep the waitlist moving',
      'Tell servers about allergies, celebrations and access needs',
      'Keep menus clean and the entrance tidy',
    ],
    requirements: [
      'A warm manner when the lobby is full',
      'A good memory for faces and table numbers',
      'Tact with a guest who has waited longer than expected',
      'A clear, friendly phone voice',
    ],
    questions: [createExperienceQuestion('restaurant'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Busser',
    aliases: 'busboy, bus person, server assistant, back server, back waiter',
    keywords: 'bussing table',
    introduction:
      'You’ll turn a table that has just been left into one that is ready for the next party, quickly and without fuss.',
    duties: [
      'Clear plates and glasses as guests finish with them',
      'Wipe, sanitize and reset tables and chairs',
      'Pour water and bring bread or extra napkins',
      'Sort dirty dishes for the dish station',
      'Restock service stations and sweep up spills right away',
    ],
    requirements: [
      'An eye for the table that is about to leave',
      'The ability to move full bus tubs, with or without accommodation',
      'Courtesy when working around guests',
      'Willingness to pitch in before anyone asks',
    ],
    questions: [createTextQuestion('Which days and times can you work?'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Food Runner',
    aliases: 'runner, expo, expediter, expeditor',
    keywords: '',
    introduction:
      'You’ll be the link between the kitchen and the dining room, getting each plate to the right seat while it’s still hot.',
    duties: [
      'Check each dish against the ticket before it leaves the pass',
      'Carry plates to the right seat and name them as you set them down',
      'Keep allergy orders separate and clearly marked',
      'Add sauces, garnishes and the right utensils',
      'Relay guests’ requests to their server or the kitchen',
    ],
    requirements: [
      'A quick memory for dishes and seat numbers',
      'Steady hands with a loaded tray',
      'A clear voice in a loud kitchen',
      'The confidence to speak up when a plate looks wrong',
    ],
    questions: [createExperienceQuestion('restaurant'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Barback',
    keywords: 'bar porter',
    introduction: 'You’ll keep the bar stocked and clean so that our bartenders never have to step away from a guest.',
    duties: [
      'Keep ice wells, coolers and the back bar full',
      'Cut fruit, press juice and refill syrups',
      'Collect, wash and polish glassware',
      'Change kegs and put away beverage deliveries',
      'Break down the bar and scrub mats and drains at close',
    ],
    requirements: [
      'The habit of noticing what will run out next',
      'Care when moving fast in a narrow space',
      'The ability to move kegs and cases, with or without accommodation',
      'Eligibility to handle alcohol under local law',
    ],
    questions: [
      createYesNoQuestion('Are you legally allowed to handle alcohol here?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Restaurant Manager',
    aliases:
      'restaurant general manager, cafe manager, bar manager, floor manager, foh manager, front of house manager, dining room manager, beverage manager, dining room supervisor',
    keywords: 'foh dining cafe bar food beverage hospitality management',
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
    title: 'Shift Lead',
    aliases: 'shift leader, shift supervisor, shift manager, key holder',
    keywords: 'leader supervisor keyholder key holder team manager',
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
    title: 'Counter Crew Member',
    aliases:
      'crew member, counter help, counter person, counter staff, counter server, counter service, sandwich maker, deli clerk, food service worker, cafeteria worker, scooper, snack bar attendant, food service assistant, cheesemonger, deli server',
    keywords: 'fast food service worker team deli sandwich attendant concession smoothie juice ice cream',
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
    title: 'Catering Assistant',
    aliases: 'banquet server, catering server, event server, catering staff, banquet captain',
    keywords: 'banquet caterer event staff',
    introduction:
      'You’ll help bring our food to weddings, meetings and parties, and make it look effortless in someone else’s space.',
    duties: [
      'Pack food and equipment against the event sheet',
      'Set up buffets, linens and place settings',
      'Pass trays, serve courses and refresh platters',
      'Hold food at safe temperatures on the road and on site',
      'Pack down and leave the venue as we found it',
    ],
    requirements: [
      'Punctuality, because an event can’t start late',
      'A polished, discreet manner with guests',
      'Resourcefulness in an unfamiliar kitchen',
      'The ability to move tables and hot boxes, with or without accommodation',
    ],
    questions: [
      createExperienceQuestion('catering or serving'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
];
