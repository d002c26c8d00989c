import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  type JobTemplate,
} from './job-template';

export const RETAIL_TEMPLATES: JobTemplate[] = [
  {
    title: 'Sales Associate',
    aliases: 'retail associate, retail sales, salesperson',
    keywords: 'retail shop store assistant floor bookseller',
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
    aliases: 'gas station attendant',
    keywords: 'register checkout till clerk counter store',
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
    title: 'Store Manager',
    keywords: 'retail shop boutique',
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
    title: 'Stock Associate',
    aliases: 'stocker, inventory clerk, produce clerk, grocery clerk',
    keywords: 'stocking inventory stockroom grocery',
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
    title: 'Assistant Manager',
    aliases: 'assistant general manager, assistant store manager',
    keywords: 'trainee department floor',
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
  {
    title: 'Warehouse Worker',
    aliases:
      'warehouse associate, warehouseman, material handler, package handler, picker, packer, shipping clerk, receiving clerk, warehouse clerk, warehouse assistant, unloader',
    keywords:
      'warehousing associate material handler package shipping receiving freight loader dock fulfillment sorter',
    introduction:
      'You’ll make sure that what leaves our warehouse is what the customer ordered, and that it arrives in one piece.',
    duties: [
      'Receive inbound freight and note shortages or damage',
      'Scan goods into the right bin locations',
      'Pull orders from pick lists and double-check quantities',
      'Box, label and palletize outgoing shipments',
      'Keep aisles and the loading dock clear',
    ],
    requirements: [
      'Accuracy that holds up at a steady pace',
      'Comfort with a handheld scanner',
      'Alertness around forklifts and dock edges',
      'The ability to move freight, with or without accommodation',
    ],
    questions: [createExperienceQuestion('warehouse'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Warehouse Manager',
    aliases: 'warehouse supervisor, warehouse lead',
    keywords: 'supervisor logistics distribution',
    introduction:
      'You’ll be responsible for orders going out on time, counts that match the shelves and a crew that goes home safe.',
    duties: [
      'Plan each day’s receiving, picking and shipping',
      'Train and direct the warehouse crew',
      'Run cycle counts and track down discrepancies',
      'Book carriers and follow up on freight claims',
      'Inspect racking and equipment and enforce safe practice',
    ],
    requirements: [
      'Experience leading a warehouse team',
      'Fluency with inventory software',
      'Ideas for a layout that saves steps',
      'A steady head when a truck is early and an order is late',
    ],
    questions: [
      createRequiredExperienceQuestion('warehouse leadership'),
      createTextQuestion('Which inventory systems have you used?'),
    ],
  },
  {
    title: 'Merchandiser',
    keywords: 'visual display signage merchandising',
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
    aliases: 'demonstrator, promoter',
    keywords: 'promotion promotional demo sampling canvasser street',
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
    aliases: 'floral designer',
    keywords: 'floral designer flower',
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
    title: 'Teller',
    aliases: 'banking associate',
    keywords: 'bank banker union',
    introduction: 'You’ll handle people’s money with care, and know many of them by name before long.',
    duties: [
      'Process deposits, withdrawals and loan payments',
      'Verify identity before every transaction',
      'Balance your drawer to the cent',
      'Notice signs of fraud and raise them quietly',
      'Introduce services that would be of real use to the customer',
    ],
    requirements: [
      'Speed and accuracy in counting cash',
      'The discipline to follow procedure with a line waiting',
      'Discretion about people’s finances',
      'A patient way of explaining a hold or a charge',
    ],
    questions: [createExperienceQuestion('cash handling'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Service Advisor',
    aliases: 'service writer',
    keywords: 'writer dealership',
    introduction:
      'You’ll translate between our customers and our technicians, so that people understand what they’re paying for and why.',
    duties: [
      'Hear out each concern and write a clear repair order',
      'Price parts and labor and get approval before work begins',
      'Book appointments to match the shop’s capacity',
      'Call with updates before the customer has to ask',
      'Walk through the invoice at pickup',
    ],
    requirements: [
      'Enough mechanical knowledge to ask the right questions',
      'Honesty about which repairs are urgent',
      'The ability to keep many open jobs straight',
      'Calm when delivering an expensive estimate',
    ],
    questions: [createExperienceQuestion('service desk'), createTextQuestion('Which shop software have you used?')],
  },
  {
    title: 'Rental Agent',
    aliases: 'rental associate, rental clerk',
    keywords: 'storage reservation',
    introduction:
      'You’ll match customers with the right rental, send them off knowing the terms, and check everything carefully when it comes back.',
    duties: [
      'Quote rates and take bookings by phone and at the counter',
      'Write up agreements and explain deposits',
      'Record the condition of each rental, going out and coming in',
      'Follow up on late returns and overdue accounts',
      'Keep the availability calendar accurate',
    ],
    requirements: [
      'A friendly, clear way of explaining terms',
      'Accuracy with contracts and payments',
      'Comfort with booking software',
      'Calm when a charge is disputed',
    ],
    questions: [createTextQuestion('Which days and times can you work?'), createTextQuestion('When could you start?')],
  },
];
