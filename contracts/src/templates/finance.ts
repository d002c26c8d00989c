import { createRequiredExperienceQuestion, createTextQuestion, type JobTemplate } from './job-template';

export const FINANCE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Medical Biller',
    aliases: 'biller, medical billing, medical coder',
    keywords: 'coding claims',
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
    title: 'Financial Analyst',
    aliases: 'finance analyst, budget analyst, finance manager',
    keywords: 'finance budget forecasting',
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
    title: 'Loan Processor',
    aliases: 'mortgage processor',
    keywords: 'mortgage lending escrow',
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
    title: 'Purchasing Coordinator',
    aliases: 'buyer, purchasing agent, purchasing assistant',
    keywords: 'procurement buying sourcing',
    introduction:
      'You’ll make sure that we have the materials and products that we need, at a fair price and before anyone runs out of them.',
    duties: [
      'Request quotes and compare suppliers',
      'Raise purchase orders and confirm delivery dates',
      'Set reorder points from stock levels and demand',
      'Chase late, short or damaged shipments',
      'Approve supplier invoices against what was delivered',
    ],
    requirements: [
      'Experience ordering for a business',
      'Confidence in negotiating prices and terms',
      'Accurate work in spreadsheets and inventory systems',
      'A habit of following up until it arrives',
    ],
    questions: [createRequiredExperienceQuestion('purchasing'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Financial Advisor',
    aliases: 'financial planner, paraplanner, financial representative',
    keywords: 'wealth investment',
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
];
