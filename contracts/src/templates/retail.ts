import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const RETAIL_TEMPLATES: JobTemplate[] = [
  {
    title: 'Sales Associate',
    aliases:
      'retail associate, retail sales, salesperson, store associate, sales clerk, store clerk, retail clerk, sales staff, retail staff, bookseller, counter sales, sales floor, showroom assistant, retail assistant, sales people, fashion stylist, beauty advisor, shop clerk, store attendant, market sales, vendedor, wine sales associate, wine clerk, gallery assistant, gallery associate, shop associate, floor staff, retail representative, retail team, retail position, counter clerk, retail help, hardware clerk, cell phone sales, fashion consultant, sales crew',
    keywords: 'retail shop store boutique showroom apparel clothing jewelry',
    introduction: 'You’ll help people find what they came in for, and often something they didn’t know we had.',
    duties: [
      'Greet customers, ask what they need and suggest products that suit them',
      'Learn our range well enough to compare items and answer questions',
      'Ring up sales, returns and exchanges accurately',
      'Restock shelves, check price labels and keep displays inviting',
      'Prepare special orders and let customers know when they arrive',
    ],
    requirements: [
      'Real enjoyment in talking with people',
      'The judgment to know when to help and when to let someone browse',
      'Comfort with a register and basic arithmetic',
      'The initiative to find a useful task when the store is quiet',
    ],
    questions: [createExperienceQuestion('retail'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Cashier',
    aliases: 'gas station attendant, checker, cajero, cajera, gas attendant, fuel attendant',
    keywords: 'register checkout',
    introduction:
      'You’ll be the last person our customers see on each visit, so you’ll make checkout quick, accurate and friendly.',
    duties: [
      'Scan and bag purchases with care',
      'Take cash, card and mobile payments and give correct change',
      'Apply discounts and process returns according to store policy',
      'Count your drawer at the start and end of each shift',
      'Answer quick questions and keep the checkout area tidy and stocked',
    ],
    requirements: [
      'Honesty and accuracy with money',
      'A polite, patient manner, even with a line waiting',
      'An eye for a wrong price or a damaged item',
      'Willingness to learn our register and ask when you’re unsure',
    ],
    questions: [createExperienceQuestion('cash handling'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Stock Associate',
    aliases:
      'stocker, inventory clerk, produce clerk, grocery clerk, stock clerk, stock person, produce assistant, produce associate, grocery associate, courtesy clerk, bagger, stock assistant',
    keywords: 'stock stocking stockroom grocery produce backroom',
    introduction:
      'You’ll keep products moving from the delivery door to the shelf, so that customers find what they need and our counts are right.',
    duties: [
      'Unload deliveries and check them against packing slips',
      'Label, sort and store products so anyone can find them',
      'Fill shelves and rotate dated goods',
      'Pick and pack orders for pickup or shipping',
      'Help with inventory counts and report damaged or missing items',
    ],
    requirements: [
      'Attention to product codes and quantities',
      'Safe habits with ladders, box cutters and pallet jacks',
      'The ability to move cartons, with or without accommodation',
      'A liking for a tidy stockroom and a finished list',
    ],
    questions: [createExperienceQuestion('stockroom or warehouse'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Merchandiser',
    keywords: 'merchandising merchandise',
    introduction: 'You’ll arrange our products so that shoppers notice them, understand them and pick them up.',
    duties: [
      'Build window, table and end cap displays',
      'Reset shelves to the layout plan',
      'Put up signs and prices for each promotion',
      'Move slow sellers and give space to what is selling',
      'Record finished displays and report gaps in stock',
    ],
    requirements: [
      'An eye for color, balance and sight lines',
      'The ability to follow a planogram and adapt it',
      'Safe use of step ladders and simple tools',
      'The discipline to finish a reset on your own',
    ],
    questions: [createExperienceQuestion('merchandising'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Brand Ambassador',
    aliases:
      'demonstrator, promoter, product ambassador, wine ambassador, promotional model, demo specialist, demo representative, brand representative, street team, promo representative, promotions representative, promotional staff, pitch person',
    keywords: 'promotion promotional demo sampling ambassador',
    introduction: 'You’ll introduce people to what we make, face to face, and give them a reason to remember it.',
    duties: [
      'Set up an inviting table at stores and events',
      'Start conversations with people passing by',
      'Demonstrate the product and hand out samples',
      'Answer questions truthfully and point people to where they can buy',
      'Send us a short recap of what you heard and sold',
    ],
    requirements: [
      'Ease in approaching strangers',
      'Good humor after a string of no thank yous',
      'The ability to learn a product story and tell it your own way',
      'A dependable way to get to each venue',
    ],
    questions: [
      createExperienceQuestion('promotion or sales'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Florist',
    aliases: 'floral designer, floral assistant',
    keywords: 'floral flower',
    introduction:
      'You’ll arrange flowers for the happiest and hardest days of our customers’ lives, and for plenty of ordinary ones.',
    duties: [
      'Design bouquets and arrangements to a budget',
      'Condition incoming stems and look after the cooler',
      'Advise on flowers for weddings, sympathy and gifts',
      'Write up orders with the right card and address',
      'Wrap and secure arrangements for delivery',
    ],
    requirements: [
      'Knowledge of flowers, their seasons and how long they last',
      'A feel for color, shape and texture',
      'Speed and neatness ahead of a holiday',
      'Gentleness with customers who are grieving',
    ],
    questions: [createExperienceQuestion('floral design'), createTextQuestion('Where can we see photos of your work?')],
  },
  {
    title: 'Market Vendor',
    aliases: 'farmers market, market seller, farm stand attendant, farmers market sales',
    introduction: 'You’ll be our whole shop on market days, from the first tent pole to the last sale.',
    duties: [
      'Load the van and set up the stall before the market opens',
      'Arrange an abundant display and refill it as it sells',
      'Offer samples and tell shoppers how our goods are made',
      'Take cash and card payments and tally the day',
      'Pack down and report what sold out and what came back',
    ],
    requirements: [
      'An outgoing manner with a passing crowd',
      'Quick mental arithmetic',
      'Willingness to work outdoors in any weather',
      'The ability to lift crates and a canopy',
    ],
    questions: [createExperienceQuestion('selling'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Donation Attendant',
    aliases: 'donation processor, donation sorter, thrift store associate, donation ambassador',
    keywords: 'donation thrift',
    introduction:
      'You’ll be the first to thank the people who give to us, and you’ll turn what they bring into stock for the store.',
    duties: [
      'Greet donors and unload their cars',
      'Explain kindly what we can’t accept',
      'Write donation receipts',
      'Sort goods by kind and condition, then price them',
      'Clear the drop-off area and recycle what we can’t sell',
    ],
    requirements: [
      'A gracious way with the public',
      'An eye for what will sell',
      'The ability to lift boxes and small furniture',
      'Dependability when you work alone',
    ],
    questions: [createExperienceQuestion('retail'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Personal Shopper',
    aliases: 'grocery shopper, order shopper',
    introduction:
      'You’ll shop for customers who can’t come in, choosing each item as if it were going to your own kitchen.',
    duties: [
      'Work through each list by the quickest path in the store',
      'Pick ripe produce and check dates',
      'Message the customer about substitutions',
      'Bag cold, fragile and heavy goods separately',
      'Hand over orders on time and confirm they are complete',
    ],
    requirements: [
      'Good judgment about fresh food',
      'Ease with a phone app and a scanner',
      'A brisk pace through a whole shift',
      'Polite, clear messages',
    ],
    questions: [createExperienceQuestion('grocery'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Store Manager',
    aliases: 'retail manager, shop manager, store supervisor, retail supervisor, store director, store leader',
    keywords: 'retail shop boutique store grocery showroom',
    introduction:
      'You’ll take charge of the store from day to day: the team, the stock, the numbers and how it feels to walk in the door.',
    duties: [
      'Hire, train and coach the team, and write the schedule',
      'Lead by example on the floor and resolve customer problems',
      'Order stock, run counts and keep losses low',
      'Track sales and costs, and tell the owner what you would change',
      'Oversee opening, closing, cash handling and store safety',
    ],
    requirements: [
      'Experience leading people in retail or hospitality',
      'Confidence reading a sales report and acting on it',
      'A fair, direct way of giving feedback',
      'The organization to keep small tasks from slipping on a busy day',
    ],
    questions: [
      createRequiredExperienceQuestion('management'),
      createTextQuestion('What is the largest team you have led?'),
    ],
  },
  {
    title: 'Assistant Manager',
    aliases:
      'assistant general manager, assistant store manager, management trainee, manager trainee, manager in training, department manager, agm, assistant gm, assistant business manager',
    introduction:
      'You’ll be the manager’s right hand, turning the week’s plan into what actually happens on the floor.',
    duties: [
      'Set the day’s priorities and follow up on them',
      'Show new hires how we do things',
      'Find cover when someone calls out',
      'Handle returns and complaints that need a decision',
      'Run the business when the manager is away',
    ],
    requirements: [
      'Experience as a lead or supervisor',
      'An instinct for what customers need',
      'Comfort with schedules, cash reports and stock counts',
      'The follow-through to finish what was started',
    ],
    questions: [
      createRequiredExperienceQuestion('supervisory'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
];
