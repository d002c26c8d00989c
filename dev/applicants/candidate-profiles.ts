export interface CandidateProfile {
  name: string;
  phone?: string;
  /** `{title}` and `{company}` stand for the job's own. */
  coverLetter?: string;
  /** Selects the answers to screening questions. */
  yearsOfExperience: number;
  availability: string;
  startDate: string;
  motivation: string;
  resume?: ResumeContent;
}

export interface ResumeContent {
  format: 'pdf' | 'docx';
  summary: string;
  positions: { role: string; employer: string; duration: string; highlights: string[] }[];
  education: string;
  skills: string[];
}

// Every person, employer and school is invented, and 555-01xx numbers are reserved for fiction.
export const CANDIDATE_PROFILES: CandidateProfile[] = [
  {
    name: 'Priya Raman',
    phone: '(303) 555-0142',
    coverLetter:
      'Hello,\n\nI’d love to be considered for the {title} role at {company}. For the past three years I’ve opened a busy neighborhood shop five days a week and trained most of the people who work there now. I’m moving across town and want to stay with a small team where regulars are known by name.\n\nThank you for reading,\nPriya',
    yearsOfExperience: 5,
    availability: 'Weekdays from 5:30 AM, and most Saturdays',
    startDate: 'In two weeks, after my notice',
    motivation: 'I like small teams where you get to know the customers.',
    resume: {
      format: 'pdf',
      summary: 'Shift lead with five years of customer-facing work. Calm in a rush and a patient trainer.',
      positions: [
        {
          role: 'Shift Lead',
          employer: 'Tin Lantern Roasters',
          duration: '3 years',
          highlights: [
            'Opened five days a week and led a team of four through 300 orders a morning',
            'Trained eleven new hires, eight of whom stayed over a year',
            'Cut weekly waste by a fifth with a new ordering sheet',
          ],
        },
        {
          role: 'Counter Associate',
          employer: 'Marlow Street Bakery',
          duration: '2 years',
          highlights: ['Handled catering orders from first call to pickup', 'Balanced the register at close'],
        },
      ],
      education: 'Associate of Arts, Pinewater Community College',
      skills: ['Training', 'Inventory', 'Cash handling', 'Food handler card'],
    },
  },
  {
    name: 'D’Andre Whitfield',
    phone: '+1 720 555 0177',
    yearsOfExperience: 3,
    availability: 'Any day except Wednesday',
    startDate: 'Next Monday',
    motivation: 'I want steady hours close to home, and room to grow.',
    resume: {
      format: 'docx',
      summary: 'Dependable and quick to learn, with three years in retail and stockroom work.',
      positions: [
        {
          role: 'Sales Associate and Keyholder',
          employer: 'Ridgeback Outfitters',
          duration: '2 years',
          highlights: ['Trusted with closing and bank deposits after four months', 'Did not miss a shift in two years'],
        },
        {
          role: 'Stock Clerk',
          employer: 'Fenwick’s Market',
          duration: '1 year',
          highlights: ['Received and shelved deliveries from 4 AM', 'Ran the weekly count for three aisles'],
        },
      ],
      education: 'Diploma, East Hollow High School',
      skills: ['Point of sale', 'Receiving', 'Driver’s license', 'First aid'],
    },
  },
  {
    name: 'Nguyễn Thị An',
    phone: '303.555.0118',
    coverLetter:
      'I grew up working in my family’s restaurant, so a line out the door doesn’t rattle me. I study accounting in the evenings and am looking for daytime hours. {company} is ten minutes from my apartment, and I can come in to talk any day this week.',
    yearsOfExperience: 6,
    availability: 'Every day until 4 PM',
    startDate: 'Right away',
    motivation: 'The daytime hours fit around my evening classes.',
    resume: {
      format: 'pdf',
      summary: 'Six years in a family business, from the front counter to the books.',
      positions: [
        {
          role: 'Front of House and Bookkeeping',
          employer: 'Phở Bến Sông',
          duration: '6 years',
          highlights: [
            'Served a 14-table dining room and the takeout counter',
            'Set up online ordering, now a third of sales',
            'Reconciled daily sales and paid suppliers',
          ],
        },
      ],
      education: 'Accounting certificate (in progress), Pinewater Community College',
      skills: ['Vietnamese and English', 'Spreadsheets', 'Scheduling'],
    },
  },
  {
    name: 'Tyler Brandt',
    coverLetter: 'Hi, saw your ad for {title}. This would be my first job but I work hard and I’m always on time.',
    yearsOfExperience: 0,
    availability: 'Afternoons and weekends',
    startDate: 'Tomorrow',
    motivation: 'I’m saving for a car and want to learn.',
  },
  {
    name: 'María José Ortega',
    phone: '7205550163',
    coverLetter:
      'Dear {company} team,\n\nAfter eight years of managing a hotel’s breakfast service I took two years off to care for my father, and I’m ready to be part of a team again. I’m not looking to be the boss. I enjoy the work itself, and I notice what needs doing.\n\nWarmly,\nMaría José',
    yearsOfExperience: 10,
    availability: 'Monday to Friday, any hours',
    startDate: 'The first of next month',
    motivation: 'I miss looking after people, and I have been your customer for years.',
    resume: {
      format: 'docx',
      summary: 'Hospitality supervisor returning to work, with ten years of guest service.',
      positions: [
        {
          role: 'Breakfast Supervisor',
          employer: 'The Alder House Hotel',
          duration: '8 years',
          highlights: ['Scheduled and coached a team of nine', 'Passed every health inspection without a finding'],
        },
        {
          role: 'Front Desk Agent',
          employer: 'Canyon Gate Inn',
          duration: '2 years',
          highlights: ['Checked in up to 80 guests a night and resolved billing questions'],
        },
      ],
      education: 'Hospitality diploma, Mesa Verde Technical Institute',
      skills: ['Spanish and English', 'Food safety manager certificate', 'Ordering'],
    },
  },
  {
    name: 'Owen O’Neil',
    phone: '(303) 555-0109',
    yearsOfExperience: 1,
    availability: 'Tuesday, Thursday and weekends',
    startDate: 'After exams, in three weeks',
    motivation: 'A friend said it is a kind place to work.',
    resume: {
      format: 'pdf',
      summary: 'Second-year student looking for about 20 hours a week.',
      positions: [
        {
          role: 'Concessions Attendant',
          employer: 'Starling Cinema',
          duration: '1 year',
          highlights: ['Worked the register on sold-out weekends', 'Cleaned and restocked between showings'],
        },
        {
          role: 'Volunteer',
          employer: 'Northside Food Pantry',
          duration: '2 summers',
          highlights: ['Packed and handed out about 120 boxes each Saturday'],
        },
      ],
      education: 'Environmental science (in progress), Front Mesa University',
      skills: ['Cash handling', 'Social media', 'Bike repair'],
    },
  },
  {
    name: 'Amina Yusuf',
    phone: '+17205550151',
    coverLetter:
      'I have spent four years answering 70 calls a day, and I would like to help people face to face. I learn systems quickly and stay friendly with someone who is having a bad day. The {title} role sounds like the change I am looking for.',
    yearsOfExperience: 4,
    availability: 'Full-time, except Friday afternoons',
    startDate: 'In two weeks',
    motivation: 'I would rather help people in person than over a headset.',
    resume: {
      format: 'pdf',
      summary: 'Customer support specialist moving to in-person service.',
      positions: [
        {
          role: 'Customer Support Specialist',
          employer: 'Brightwire Utilities',
          duration: '4 years',
          highlights: [
            'Kept a 96% satisfaction score over 70 calls a day',
            'Wrote the guide that new agents train from',
          ],
        },
      ],
      education: 'Diploma, Larimer Heights High School',
      skills: ['Somali, Arabic and English', 'De-escalation', 'Typing, 75 words a minute'],
    },
  },
  {
    name: 'Łukasz Kowalczyk',
    phone: '303-555-0186',
    yearsOfExperience: 7,
    availability: 'Early mornings are best, any day',
    startDate: 'This week',
    motivation: 'My last employer closed, and I like to keep busy.',
    resume: {
      format: 'docx',
      summary: 'Practical all-rounder: deliveries, repairs and early starts.',
      positions: [
        {
          role: 'Driver and Maintenance Hand',
          employer: 'Hearthstone Wholesale Bread',
          duration: '7 years',
          highlights: ['Delivered to 35 shops before 8 AM with no accidents', 'Serviced mixers, ovens and two vans'],
        },
      ],
      education: 'Mechanical technician diploma',
      skills: ['Polish and English', 'Clean driving record', 'Equipment repair'],
    },
  },
  {
    name: 'Hana Sato',
    phone: '(720) 555-0134',
    coverLetter:
      'I don’t have a résumé handy on my phone, but I ran my own market stall for two seasons: buying, pricing, selling and cleaning up. Happy to bring references.',
    yearsOfExperience: 2,
    availability: 'Weekdays only',
    startDate: 'Any time',
    motivation: 'I want year-round work with people who care about what they make.',
  },
  {
    name: 'Marcus Bell',
    yearsOfExperience: 12,
    availability: 'Up to four days a week, flexible',
    startDate: 'Next week',
    motivation: 'I retired too early and miss having coworkers.',
    resume: {
      format: 'pdf',
      summary: 'Former store manager looking for hands-on work in the neighborhood.',
      positions: [
        {
          role: 'Store Manager',
          employer: 'Quarry Road Hardware',
          duration: '12 years',
          highlights: [
            'Ran a store of 14 employees and 9,000 products',
            'Started a repair clinic that still runs monthly',
          ],
        },
      ],
      education: 'Bachelor of Business, Front Mesa University',
      skills: ['Customer service', 'Purchasing', 'Mentoring'],
    },
  },
];
