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
    keywords: 'coffee cafe espresso boba',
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
    aliases:
      'server, waiter, waitress, wait staff, waitperson, waiting staff, front of house, foh, mesero, mesera, cocktail server, dining room attendant, dining staff, room service, in room dining, cocktailer, beverage cart, drink server',
    keywords: 'restaurant serving dining cocktail',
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
    aliases: 'mixologist, bartending, beertender, barkeep, cantinero',
    keywords: 'bar cocktail pub tavern',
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
    aliases: 'host, hostess, greeter, maitre d',
    keywords: 'seating maitre hosting',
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
    aliases:
      'busboy, bus person, server assistant, back server, back waiter, bus staff, bussing, assistant server, support server, polisher, bus girl, garrotero, waiter assistant, assistant waiter',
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
    aliases: 'bar assistant, bar porter',
    keywords: 'bar',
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
    title: 'Sommelier',
    aliases: 'wine steward, wine director, wine captain',
    introduction:
      'You’ll look after our wine list and help each table find a bottle that suits both the food and the budget.',
    duties: [
      'Recommend wines and pairings at the table',
      'Open, decant and serve each bottle at the right temperature',
      'Taste with suppliers and keep the list current',
      'Count the cellar and store it in good order',
      'Teach the servers about new pours',
    ],
    requirements: [
      'Broad knowledge of regions, grapes and producers',
      'A way of describing wine that puts guests at ease',
      'Experience in table service',
      'The legal age to serve alcohol',
    ],
    questions: [
      createRequiredExperienceQuestion('wine service'),
      createTextQuestion('Which wine certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Catering Assistant',
    aliases:
      'banquet server, catering server, event server, catering staff, banquet captain, banquet staff, catering lead, catering attendant, catering captain, caterer, event staff, banquet attendant, event captain, catering help',
    keywords: 'banquet catering catered',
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
  {
    title: 'Tasting Room Associate',
    aliases: 'tasting room host, wine educator, tasting room, wine pourer, wine club associate',
    keywords: 'wine winery taproom tasting',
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
