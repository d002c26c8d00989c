import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const WAREHOUSE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Warehouse Worker',
    aliases:
      'warehouse associate, warehouseman, material handler, package handler, picker, packer, shipping clerk, receiving clerk, warehouse clerk, warehouse assistant, unloader, order puller, order selector, warehouse staff, warehouse help, warehouse person, dock worker, shipper, receiver, loader, yard worker, warehouse laborer, sorter, shipping assistant, shipping associate, shipping coordinator, warehouse labor, yard attendant, distribution associate, distribution coordinator, warehouse operative, yard hand',
    keywords: 'warehouse warehousing shipping receiving freight dock fulfillment packing almacen lumber',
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
    title: 'Forklift Operator',
    aliases: 'forklift driver, lift operator, reach truck',
    keywords: 'forklift',
    introduction:
      'You’ll move heavy loads through busy aisles without a scratch on the product, the racking or anyone nearby.',
    duties: [
      'Inspect your truck before each shift',
      'Load and unload trailers with the wheels chocked',
      'Put pallets away and bring them down from height',
      'Rewrap or restack loads that aren’t stable',
      'Record every move so that stock can be found',
    ],
    requirements: [
      'Experience on a sit-down or stand-up forklift',
      'An understanding of load limits and balance',
      'Constant awareness of people on foot',
      'The honesty to report even a small bump',
    ],
    questions: [
      createYesNoQuestion('Have you completed forklift operator training?'),
      createRequiredExperienceQuestion('forklift'),
    ],
  },
  {
    title: 'Inventory Specialist',
    aliases:
      'inventory control, inventory counter, inventory coordinator, inventory auditor, inventory associate, inventory analyst, inventory taker',
    keywords: 'inventory',
    introduction: 'You’ll make sure that what our system says we have is what is really on the shelf.',
    duties: [
      'Count sections on a rotating schedule',
      'Trace each difference to a receipt, a transfer or a sale',
      'Post adjustments with the reason',
      'Keep item numbers, labels and locations correct',
      'Report slow, damaged and expiring stock',
    ],
    requirements: [
      'Accuracy through long counts',
      'Ease with scanners and spreadsheets',
      'Persistence in tracking down a discrepancy',
      'Comfort on a step ladder',
    ],
    questions: [createExperienceQuestion('inventory'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Warehouse Manager',
    aliases:
      'warehouse supervisor, warehouse lead, shipping manager, shipping supervisor, logistics manager, receiving manager, distribution manager, inventory manager, dock supervisor',
    keywords: 'warehouse logistics distribution shipping receiving fulfillment inventory',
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
    title: 'Recycling Attendant',
    aliases:
      'recycling sorter, recycling specialist, recycler, recycling worker, scale attendant, recycling technician',
    keywords: 'recycling scrap recycle',
    introduction: 'You’ll keep useful material out of the landfill by seeing that each load ends up in the right pile.',
    duties: [
      'Direct customers and help them unload',
      'Sort metal, paper, glass and plastic by grade',
      'Pull out batteries and other hazards',
      'Weigh loads and write tickets',
      'Feed the baler and keep the yard swept',
    ],
    requirements: [
      'Stamina for dusty, physical work',
      'A quick eye for different materials',
      'Constant use of gloves and eye protection',
      'Courtesy in explaining what we accept',
    ],
    questions: [createExperienceQuestion('yard or warehouse'), createTextQuestion('When could you start?')],
  },
];
