import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const FINANCE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Bookkeeper',
    aliases: 'bookkeeping, quickbooks specialist',
    keywords: 'quickbooks',
    introduction: 'You’ll keep our books accurate and current, so that we always know where the business stands.',
    duties: [
      'Record and categorize income and expenses',
      'Reconcile bank and card accounts',
      'Send invoices, follow up on late payments and schedule bills',
      'Prepare payroll and sales tax figures on time',
      'Close each month, explain the reports to the owner and get records ready for the accountant',
    ],
    requirements: [
      'Bookkeeping experience, ideally in a small business',
      'Fluency with accounting software and spreadsheets',
      'The persistence to find out why two numbers don’t match',
      'Complete discretion with financial and employee information',
    ],
    questions: [
      createRequiredExperienceQuestion('bookkeeping'),
      createTextQuestion('Which accounting software have you used?'),
    ],
  },
  {
    title: 'Accounting Clerk',
    aliases:
      'accounting assistant, accounting associate, accounting specialist, finance assistant, accounts payable, accounts receivable, account clerk, accounting coordinator, accounting technician, finance associate, accounting administrator, accounting admin, accounting support, finance coordinator, accounts assistant, finance clerk, accounting intern, finance administrator, audit clerk, fiscal assistant, cash receipts, accounting student, accounting position, cash application, ap clerk, ar clerk, ap specialist, ar specialist, accounts payable analyst, accounts receivable analyst, accounting office, accounting help',
    keywords: 'payable receivable ap ar',
    introduction: 'You’ll keep the money moving in and out correctly, one invoice at a time.',
    duties: [
      'Match vendor bills to orders and code them',
      'Prepare payment runs for approval',
      'Apply customer payments and make deposits',
      'Reconcile statements and answer vendor questions',
      'File the backup and help with the month-end close',
    ],
    requirements: [
      'Experience with payables or receivables',
      'Fast, accurate entry of figures',
      'Working knowledge of accounting software',
      'The habit of querying what looks wrong',
    ],
    questions: [
      createRequiredExperienceQuestion('accounting'),
      createTextQuestion('Which accounting software have you used?'),
    ],
  },
  {
    title: 'Billing Specialist',
    aliases:
      'billing, invoicing, billing clerk, billing coordinator, billing analyst, billing supervisor, billing manager',
    keywords: 'invoice',
    introduction: 'You’ll send invoices that are right the first time, so that customers have no reason to delay.',
    duties: [
      'Turn time sheets, orders and contracts into invoices',
      'Check rates, discounts and sales tax',
      'Submit bills in the form that each customer requires',
      'Research disputes and issue credits',
      'Report on unbilled work at month end',
    ],
    requirements: [
      'Experience preparing invoices',
      'A sharp eye for a wrong figure',
      'Good spreadsheet skills',
      'Courtesy in explaining a charge',
    ],
    questions: [
      createRequiredExperienceQuestion('billing'),
      createTextQuestion('Which billing systems have you used?'),
    ],
  },
  {
    title: 'Collections Specialist',
    aliases:
      'collections, debt collector, collector, credit analyst, credit specialist, credit manager, credit administrator, credit clerk',
    keywords: 'credit',
    introduction: 'You’ll bring overdue accounts up to date while keeping the customer’s goodwill.',
    duties: [
      'Review the aging report and decide whom to call',
      'Contact customers and find out what is holding up payment',
      'Agree on payment plans and see that they are kept',
      'Check credit before terms are extended',
      'Record each contact and recommend next steps',
    ],
    requirements: [
      'A firm, respectful telephone manner',
      'Knowledge of fair collection rules',
      'Skill in negotiation',
      'Exact notes',
    ],
    questions: [createExperienceQuestion('collections'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Payroll Specialist',
    aliases:
      'payroll, payroll clerk, payroll administrator, payroll manager, payroll supervisor, payroll accountant, payroll analyst',
    introduction: 'You’ll make sure that every paycheck is right and arrives on the day it should.',
    duties: [
      'Collect and check timecards',
      'Enter new hires, rate changes and deductions',
      'Run each payroll and reconcile it to the ledger',
      'File payroll taxes and year-end forms',
      'Answer employees’ questions about their pay',
    ],
    requirements: [
      'Experience running payroll',
      'Knowledge of overtime and withholding rules',
      'Strict confidentiality',
      'Respect for a deadline that cannot move',
    ],
    questions: [
      createRequiredExperienceQuestion('payroll'),
      createTextQuestion('Which payroll systems have you used?'),
    ],
  },
  {
    title: 'Accountant',
    aliases: 'cpa, accounting professional, accounting analyst, accounting consultant, general ledger, contador',
    keywords: 'accounting gl',
    introduction:
      'You’ll make sure that the numbers are right, and explain what they mean to the people who have to act on them.',
    duties: [
      'Close the books each month and post adjusting entries',
      'Prepare financial statements and explain variances',
      'Prepare tax filings and meet their deadlines',
      'Build budgets and cash forecasts',
      'Keep workpapers that someone else could follow',
    ],
    requirements: [
      'An accounting qualification or equivalent experience',
      'Strong spreadsheet skills',
      'Up-to-date knowledge of the tax rules for small businesses',
      'The independence to question a figure',
    ],
    questions: [
      createExperienceQuestion('accounting'),
      createTextQuestion('Which accounting credentials do you hold, if any?'),
    ],
  },
  {
    title: 'Tax Preparer',
    aliases:
      'tax manager, tax senior, tax professional, enrolled agent, tax accountant, tax associate, tax advisor, tax specialist, tax reviewer, tax staff, tax preparation, tax supervisor, tax analyst, tax director, tax cpa',
    keywords: 'tax',
    introduction: 'You’ll prepare returns that claim all that our clients are due and stand up to a second look.',
    duties: [
      'Interview clients and gather their documents',
      'Prepare and review individual and business returns',
      'Research unusual items',
      'File returns, extensions and estimates on time',
      'Answer agency notices and suggest plans for next year',
    ],
    requirements: [
      'Experience with professional tax software',
      'Current knowledge of federal and state rules',
      'A preparer identification number',
      'Accuracy at the height of the season',
    ],
    questions: [
      createRequiredExperienceQuestion('tax preparation'),
      createTextQuestion('Which tax credentials do you hold, if any?'),
    ],
  },
  {
    title: 'Auditor',
    aliases:
      'audit senior, audit manager, audit associate, audit staff, audit supervisor, assurance associate, audit analyst',
    keywords: 'audit',
    introduction:
      'You’ll test whether the books tell the truth, and explain what you find to the people who rely on them.',
    duties: [
      'Plan fieldwork around the areas of greatest risk',
      'Walk through and test internal controls',
      'Sample transactions and confirm balances',
      'Write workpapers that a reviewer can follow',
      'Draft reports and discuss findings with management',
    ],
    requirements: [
      'A degree in accounting',
      'Knowledge of auditing standards',
      'Professional skepticism',
      'Tact when asking for evidence',
    ],
    questions: [
      createRequiredExperienceQuestion('audit'),
      createTextQuestion('Which accounting credentials do you hold, if any?'),
    ],
  },
  {
    title: 'Controller',
    aliases:
      'accounting manager, accounting supervisor, comptroller, finance manager, finance director, accounting director, cfo, chief financial officer, head of finance, vp finance, accounts payable manager, accounts payable supervisor, accounts receivable manager, ap manager, ap supervisor, accounts receivable supervisor, accounting department manager, finance officer',
    keywords: 'accounting finance financial fiscal budget revenue',
    introduction: 'You’ll own our financial records and give the owners numbers that they can make decisions on.',
    duties: [
      'Lead the accounting staff and review their work',
      'Run the monthly close and issue the statements',
      'Manage cash, budgets and bank relationships',
      'Set approval rules and other internal controls',
      'Coordinate the annual audit and tax filings',
    ],
    requirements: [
      'An accounting degree or equivalent experience',
      'A record of supervising a close',
      'Command of accounting standards',
      'Plain explanations for people outside finance',
    ],
    questions: [
      createRequiredExperienceQuestion('accounting management'),
      createTextQuestion('Which accounting systems have you run?'),
    ],
  },
  {
    title: 'Financial Analyst',
    aliases:
      'budget analyst, fpa, investment analyst, revenue analyst, pricing analyst, commission analyst, treasury analyst, cost analyst, fiscal analyst, financial planning analysis',
    keywords: 'finance financial budget forecasting investment treasury',
    introduction:
      'You’ll turn our numbers into forecasts and plain recommendations, so that we make decisions knowing what they will cost.',
    duties: [
      'Build and maintain the budget and cash forecast',
      'Explain the gaps between plan and results',
      'Model prices, hires and investments before we commit',
      'Prepare reports for owners and lenders',
      'Check the source data with our bookkeeping staff',
    ],
    requirements: [
      'Advanced spreadsheet skills',
      'A firm grasp of financial statements',
      'Experience with budgets or financial models',
      'The ability to sum up an analysis in a few sentences',
    ],
    questions: [createRequiredExperienceQuestion('financial analysis'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Financial Advisor',
    aliases:
      'financial planner, paraplanner, financial representative, wealth management, financial consultant, financial professional, investment advisor, wealth manager, financial planning assistant',
    keywords: 'wealth',
    introduction:
      'You’ll help clients decide what they want their money to do, and build and maintain a plan that gets them there.',
    duties: [
      'Gather each client’s goals, accounts and comfort with risk',
      'Prepare retirement, savings and estate plans',
      'Recommend investments and explain their costs',
      'Hold regular reviews and rebalance portfolios',
      'Keep advice records that satisfy our regulators',
    ],
    requirements: [
      'The registrations required to advise clients here',
      'Experience with financial planning software',
      'Plain explanations of complicated products',
      'A habit of putting the client’s interest first',
    ],
    questions: [
      createTextQuestion('Which licenses and certifications do you hold?'),
      createRequiredExperienceQuestion('financial planning'),
    ],
  },
  {
    title: 'Medical Biller',
    aliases:
      'biller, medical billing, medical coder, dental biller, insurance biller, insurance billing, patient account, insurance verification, dental billing, authorization specialist',
    introduction:
      'You’ll see that the practice is reimbursed for the care that it gives, and that patients understand what they owe and why.',
    duties: [
      'Check visit codes and submit clean claims',
      'Verify coverage and request prior authorizations',
      'Post remittances and patient payments',
      'Work denials and appeals until they are settled',
      'Explain statements and arrange payment plans',
    ],
    requirements: [
      'Knowledge of procedure and diagnosis codes',
      'Experience with practice management software',
      'Persistence on the phone with payers',
      'Care with confidential patient records',
    ],
    questions: [
      createRequiredExperienceQuestion('medical billing'),
      createTextQuestion('Which billing systems have you used?'),
    ],
  },
  {
    title: 'Loan Processor',
    aliases:
      'mortgage processor, loan assistant, loan specialist, loan administrator, loan servicing, loan coordinator, loan closer, loan officer assistant, loan funder, funding assistant',
    keywords: 'mortgage lending loan',
    introduction:
      'You’ll take each loan file from application to closing, keeping it complete and keeping the borrower informed along the way.',
    duties: [
      'Collect and verify income, asset and credit documents',
      'Order appraisals, title reports and payoffs',
      'Submit complete files to underwriting',
      'Clear conditions before their deadlines',
      'Schedule the closing with everyone involved',
    ],
    requirements: [
      'Experience with loan files and disclosures',
      'An eye for a missing page or a mismatched figure',
      'Order in a pipeline of many open files',
      'Discretion with borrowers’ finances',
    ],
    questions: [
      createRequiredExperienceQuestion('loan processing'),
      createTextQuestion('Which loan software have you used?'),
    ],
  },
  {
    title: 'Loan Officer',
    aliases: 'mortgage banker, loan originator, mortgage broker, loan consultant, loan agent, mortgage consultant',
    introduction: 'You’ll help borrowers choose a loan that they can live with, and stay with them until it closes.',
    duties: [
      'Build referrals from agents and past clients',
      'Review income, credit and goals with each borrower',
      'Compare programs and explain their full cost',
      'Take applications and issue disclosures on time',
      'Keep everyone informed through underwriting',
    ],
    requirements: [
      'The lending license that your state requires',
      'Knowledge of loan guidelines',
      'A network, or the drive to build one',
      'Honest advice',
    ],
    questions: [createYesNoQuestion('Do you have a current lending license?'), createExperienceQuestion('lending')],
  },
  {
    title: 'Escrow Officer',
    aliases:
      'escrow assistant, escrow processor, title officer, transaction coordinator, closing coordinator, title closer',
    keywords: 'escrow',
    introduction:
      'You’ll bring each property sale to a close with every document signed and every dollar accounted for.',
    duties: [
      'Open files and calendar the contract’s deadlines',
      'Order title reports and clear what they turn up',
      'Prepare settlement statements',
      'Arrange signings and verify wiring instructions',
      'Record documents and send out the final file',
    ],
    requirements: [
      'Experience with real estate transactions',
      'Exactness with funds',
      'Neutrality between the parties',
      'Calm at the end of the month',
    ],
    questions: [createRequiredExperienceQuestion('real estate closing'), createTextQuestion('When could you start?')],
  },
];
