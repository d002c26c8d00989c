import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const COUNTERS_TEMPLATES: JobTemplate[] = [
  {
    title: 'Teller',
    aliases: 'banking associate, bank clerk, bank client services, member service teller',
    keywords: 'bank',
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
    title: 'Personal Banker',
    aliases: 'banker, new accounts representative, financial service representative, relationship banker',
    keywords: 'banking',
    introduction: 'You’ll be the person our customers ask for by name when they open an account or need to borrow.',
    duties: [
      'Open personal and business accounts and verify identity',
      'Ask about each customer’s plans and suggest what fits',
      'Take loan and card applications',
      'Resolve fees, disputes and lost cards',
      'Follow up with new customers and refer them to specialists',
    ],
    requirements: [
      'Experience in banking or consultative sales',
      'Care with regulations and confidential records',
      'Plain explanations of rates and terms',
      'A record of earning trust',
    ],
    questions: [createRequiredExperienceQuestion('banking or sales'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Service Advisor',
    aliases: 'service writer, service consultant',
    keywords: 'dealership',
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
    title: 'Parts Counter Associate',
    aliases:
      'parts counter, parts advisor, parts specialist, parts clerk, parts sales, parts person, parts manager, parts counter person, auto parts',
    introduction:
      'You’ll find the exact part that a repair is waiting on, for our own technicians and for customers at the counter.',
    duties: [
      'Look up parts by model, serial number or description',
      'Quote prices and order what isn’t on the shelf',
      'Pull parts for repair orders and bill them correctly',
      'Process cores, returns and warranty claims',
      'Check in shipments and keep the bins accurate',
    ],
    requirements: [
      'Enough mechanical knowledge to ask the right question',
      'Speed with electronic catalogs',
      'Patience with a vague description',
      'Accuracy with long part numbers',
    ],
    questions: [createExperienceQuestion('parts counter'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Car Salesperson',
    aliases:
      'car sales, auto sales, automotive sales, vehicle sales, automotive sales associate, auto salesperson, automotive sales consultant, car salesman',
    keywords: 'dealership',
    introduction:
      'You’ll help people choose a vehicle they will be glad to drive for years, and make buying it straightforward.',
    duties: [
      'Greet shoppers on the lot and answer online inquiries',
      'Learn how they drive and show the models that fit',
      'Ride along on test drives and explain the features',
      'Present prices and trade-in offers clearly',
      'Deliver each vehicle and stay in touch afterward',
    ],
    requirements: [
      'A valid driver’s license and a clean record',
      'Persistence in following up',
      'An interest in cars and how they compare',
      'Honesty about numbers',
    ],
    questions: [createExperienceQuestion('sales'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Rental Agent',
    aliases:
      'rental associate, rental clerk, rental sales agent, rental sales associate, rental representative, rental coordinator, rental counter, equipment rental, rental counter person, rental yard, rental counter position',
    keywords: 'rental',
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
  {
    title: 'Self Storage Manager',
    aliases: 'storage manager, storage facility manager, self storage',
    keywords: 'storage',
    introduction:
      'You’ll run our storage property day to day, from renting a unit to making sure that every lock is where it should be.',
    duties: [
      'Show units and help customers pick the right size',
      'Sign leases and sell boxes and locks',
      'Take payments and send late and lien notices on schedule',
      'Walk the property and check doors, gates and cameras',
      'Sweep out vacated units and arrange repairs',
    ],
    requirements: [
      'Experience in sales or customer service',
      'Comfort working alone',
      'Firm courtesy about overdue rent',
      'Basic computer and upkeep skills',
    ],
    questions: [createRequiredExperienceQuestion('customer service'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Copy Center Associate',
    aliases:
      'copy operator, print associate, copy clerk, reprographics, print center, copy center, production print operator',
    keywords: 'copy',
    introduction: 'You’ll turn customers’ files into finished flyers, booklets and plans, often while they wait.',
    duties: [
      'Take print orders and advise on paper and finish',
      'Check files for size, margins and color before printing',
      'Run digital presses, copiers and wide format printers',
      'Cut, fold, bind and laminate finished work',
      'Clear jams and keep toner and paper stocked',
    ],
    requirements: [
      'Ease with common document formats',
      'An eye for a crooked page',
      'The ability to juggle several deadlines',
      'A helpful manner at the counter',
    ],
    questions: [createExperienceQuestion('print shop'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Budtender',
    aliases: 'dispensary associate, cannabis consultant',
    keywords: 'dispensary cannabis',
    introduction: 'You’ll help adult customers choose products that suit them, and keep every sale within the law.',
    duties: [
      'Check identification and purchase limits',
      'Explain product types, strength and onset in plain words',
      'Suggest options without making medical claims',
      'Record each sale in the tracking system and count your drawer',
      'Keep cases stocked, labeled and locked',
    ],
    requirements: [
      'Eligibility for any permit that the state requires',
      'Product knowledge and a wish to keep learning',
      'Patience with first-time customers',
      'Exactness with cash and inventory',
    ],
    questions: [
      createExperienceQuestion('retail'),
      createYesNoQuestion('Are you eligible for a dispensary worker permit?'),
    ],
  },
  {
    title: 'Dealership Finance Manager',
    aliases: 'fi manager, automotive finance manager, auto finance manager, finance and insurance manager',
    introduction:
      'You’ll turn an agreed sale into a funded deal, and make sure that the buyer understands every line of it.',
    duties: [
      'Take credit applications and place them with lenders',
      'Present terms and optional protection plans honestly',
      'Prepare contracts and the required disclosures',
      'Clear lender conditions so that deals fund quickly',
      'Keep deal files complete for audit',
    ],
    requirements: [
      'Experience in vehicle sales or lending',
      'Knowledge of consumer credit rules',
      'Speed and accuracy with figures',
      'Good relationships with lenders',
    ],
    questions: [createRequiredExperienceQuestion('vehicle finance'), createTextQuestion('When could you start?')],
  },
];
