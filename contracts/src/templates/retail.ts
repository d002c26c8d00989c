import { createExperienceQuestion, createTextQuestion, createYesNoQuestion, type JobTemplate } from './job-template';

export const RETAIL_TEMPLATES: JobTemplate[] = [
  {
    title: 'Sales Associate',
    keywords: 'retail shop store assistant floor salesperson',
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
    questions: [
      createYesNoQuestion('Have you handled cash in a previous job?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Store Manager',
    keywords: 'retail shop supervisor lead assistant manager',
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
    questions: [createExperienceQuestion('management'), createTextQuestion('What is the largest team you have led?')],
  },
  {
    title: 'Stock Associate',
    keywords: 'warehouse stocker inventory receiving picker packer',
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
];
