import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const HOSPITALITY_TEMPLATES: JobTemplate[] = [
  {
    title: 'Front Desk Agent',
    aliases:
      'front desk, guest service, concierge, night auditor, night audit, innkeeper, desk clerk, desk attendant, desk agent, hotel front desk, guest relations, hotel receptionist, guest attendant, desk staff, hotel clerk, hotel front office, service desk representative, service desk attendant, gym front desk, hospitality associate, gym member services, fitness member services',
    keywords: 'hotel motel guest hostel',
    introduction:
      'You’ll welcome our guests, sort out whatever they need and make arriving and leaving the easiest parts of their visit.',
    duties: [
      'Check guests in and out and settle their accounts',
      'Make and change bookings',
      'Give directions and local recommendations',
      'Pass requests to the right coworker and see that they’re done',
      'Balance the desk and brief the next shift',
    ],
    requirements: [
      'A welcoming manner with tired or hurried people',
      'Quickness in learning a booking system',
      'The initiative to solve a problem on your own',
      'Care with keys, cards and guest information',
    ],
    questions: [
      createExperienceQuestion('front desk or hospitality'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Front Desk Manager',
    aliases:
      'front desk supervisor, guest services manager, guest services supervisor, hotel front office manager, desk supervisor, reservations manager, guest relations manager, hotel front office supervisor, front office guest service supervisor',
    keywords: 'guest concierge',
    introduction: 'You’ll lead the team that gives every guest their first and last impression of us.',
    duties: [
      'Schedule and train the desk staff',
      'Review arrivals, room assignments and special requests each day',
      'Settle billing disputes and complaints in person',
      'Coordinate room status with housekeeping and maintenance',
      'Check the audit reports and answer online reviews',
    ],
    requirements: [
      'Experience at a busy front desk',
      'Knowledge of a reservation system',
      'Poise when the house is oversold',
      'A habit of coaching by example',
    ],
    questions: [
      createRequiredExperienceQuestion('front desk'),
      createTextQuestion('Which reservation systems have you used?'),
    ],
  },
  {
    title: 'Reservations Agent',
    aliases:
      'reservationist, reservation, reservation specialist, reservation coordinator, booking agent, reservation sales agent',
    keywords: 'booking',
    introduction:
      'You’ll be the voice that people hear when they plan a visit, and you’ll turn their questions into a booking.',
    duties: [
      'Answer booking requests by phone and email',
      'Describe the options and quote rates and policies',
      'Enter dates, deposits and special requests exactly',
      'Confirm, change and cancel bookings',
      'Manage the waiting list and group blocks',
    ],
    requirements: [
      'A warm telephone manner',
      'Fast, accurate typing while you talk',
      'A knack for offering an alternative when we are full',
      'Good written English',
    ],
    questions: [createExperienceQuestion('reservations'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Bell Attendant',
    aliases: 'bellman, bellperson, bellhop, bell staff, door attendant, bell captain',
    keywords: 'luggage bell',
    introduction:
      'You’ll be the first to greet our guests and the last to wave them off, and you’ll make sure that their bags are never their problem.',
    duties: [
      'Open doors and unload luggage at the entrance',
      'Show guests to their rooms and point out the amenities',
      'Tag and store bags for early and late travelers',
      'Call taxis and keep the driveway moving',
      'Deliver parcels and requests to rooms',
    ],
    requirements: [
      'A gracious, attentive manner',
      'Strength to lift heavy suitcases all shift',
      'Good knowledge of the neighborhood',
      'Care with other people’s belongings',
    ],
    questions: [createTextQuestion('Which days and times can you work?'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Hotel Manager',
    aliases: 'hotel general manager, motel manager, inn manager, resort manager, lodging manager',
    keywords: 'hotel motel inn resort hostel lodge',
    introduction:
      'You’ll be responsible for the whole property, from the state of the rooms to the rates we charge for them.',
    duties: [
      'Lead the desk, housekeeping and maintenance teams',
      'Set rates and manage availability on booking sites',
      'Inspect rooms and public areas every day',
      'Control labor and supply costs against the budget',
      'Meet guests and act on what their reviews say',
    ],
    requirements: [
      'Experience managing a lodging property or department',
      'An understanding of occupancy and revenue',
      'Readiness to cover any post',
      'High standards of cleanliness',
    ],
    questions: [
      createRequiredExperienceQuestion('hotel management'),
      createTextQuestion('How many rooms did your last property have?'),
    ],
  },
  {
    title: 'Recreation Attendant',
    aliases:
      'club attendant, golf cart attendant, cart attendant, ride operator, ride attendant, arcade attendant, gym attendant, pool attendant, court monitor, park attendant, cart barn, outside services, golf course attendant, game attendant, bowling attendant, photo booth, booth attendant, driving range attendant, range attendant',
    keywords: 'golf bowling arcade trampoline amusement',
    introduction: 'People come here to enjoy themselves, and you’ll have everything ready and safe when they do.',
    duties: [
      'Check in players and visitors and explain the rules',
      'Hand out, collect and clean equipment',
      'Watch the activity and step in when something looks unsafe',
      'Keep start times and lines moving',
      'Set up in the morning and secure everything at closing',
    ],
    requirements: [
      'A cheerful way with people of every age',
      'Alertness through a long stretch',
      'Confidence to enforce a safety rule',
      'Willingness to be on your feet, indoors or out',
    ],
    questions: [createExperienceQuestion('customer service'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Party Host',
    aliases:
      'party attendant, birthday party host, party coordinator, party entertainer, party leader, party staff, face painter, balloon artist, birthday instructor',
    keywords: 'birthday',
    introduction:
      'You’ll run children’s parties from the first hello to the last slice of cake, so that parents can enjoy them too.',
    duties: [
      'Decorate the room and check the details of each booking',
      'Welcome families and give the safety talk',
      'Lead games and keep every child included',
      'Serve food and cake on schedule',
      'Pack up gifts and reset for the next group',
    ],
    requirements: [
      'Energy and a voice that children listen to',
      'A good sense of timing',
      'Tact with parents',
      'Willingness to be silly in front of a crowd',
    ],
    questions: [createExperienceQuestion('childcare or entertainment'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Ticket Agent',
    aliases:
      'box office, ticket seller, ticket taker, usher, visitor services, admissions attendant, ticket sales, ticketing agent, guest experience associate, coat check',
    keywords: 'ticket ticketing theater museum cinema',
    introduction: 'You’ll welcome our visitors at the door and get them to the right place with the right ticket.',
    duties: [
      'Sell tickets and passes at the window and by phone',
      'Scan admissions and sort out booking problems',
      'Direct people to seats, exhibits and accessible routes',
      'Answer questions about what is on',
      'Balance your drawer and help clear the venue',
    ],
    requirements: [
      'A friendly manner with a long line',
      'Accuracy with cash and cards',
      'Calm in a crowd',
      'An interest in what we present',
    ],
    questions: [createExperienceQuestion('customer service'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Membership Coordinator',
    aliases:
      'membership advisor, membership sales, membership representative, membership associate, membership consultant, membership director, membership assistant',
    keywords: 'membership',
    introduction: 'You’ll bring in new members and give the ones we have good reasons to stay.',
    duties: [
      'Give tours and explain the membership options',
      'Enroll new members and set up their billing',
      'Follow up on trials and lapsed accounts',
      'Handle renewals, holds and cancellations',
      'Plan member events and report on retention',
    ],
    requirements: [
      'Experience in sales or customer service',
      'A memory for names and faces',
      'Tidy records in a member database',
      'Ease in asking for a decision',
    ],
    questions: [
      createRequiredExperienceQuestion('sales or customer service'),
      createTextQuestion('When could you start?'),
    ],
  },
  {
    title: 'Travel Agent',
    aliases:
      'travel consultant, travel coordinator, travel advisor, travel specialist, tour coordinator, tour consultant, travel counselor',
    keywords: 'travel',
    introduction:
      'You’ll plan trips that fit each client’s time and budget, and be there when a connection falls through.',
    duties: [
      'Ask what clients want from a trip and propose itineraries',
      'Book flights, lodging, transfers and tours',
      'Explain entry rules and cancellation terms',
      'Collect deposits and send final documents',
      'Rebook travelers when plans are disrupted',
    ],
    requirements: [
      'Good knowledge of geography and destinations',
      'Exactness with names, dates and fares',
      'Experience with booking systems',
      'Resourcefulness under time pressure',
    ],
    questions: [
      createRequiredExperienceQuestion('travel booking'),
      createTextQuestion('Which destinations do you know best?'),
    ],
  },
  {
    title: 'Card Dealer',
    aliases: 'casino dealer, poker dealer, blackjack dealer, table games dealer, gaming associate, croupier',
    keywords: 'casino poker',
    introduction: 'You’ll run a fair, smooth game and keep the table a pleasant place to be.',
    duties: [
      'Shuffle and deal by the house procedure',
      'Exchange chips and settle each bet correctly',
      'Explain the rules to new players',
      'Watch for errors and irregular play and call the floor',
      'Count your tray when you open and close',
    ],
    requirements: [
      'Fast, accurate mental arithmetic',
      'Nimble hands and steady concentration',
      'An even temper with winners and losers',
      'Eligibility for a gaming permit',
    ],
    questions: [createExperienceQuestion('table games'), createYesNoQuestion('Are you eligible for a gaming permit?')],
  },
  {
    title: 'Tour Guide',
    aliases: 'travel guide, tour leader, docent, adventure guide, kayak guide',
    keywords: 'tour excursion',
    introduction:
      'You’ll show visitors a place that you know well, and tell the stories that they’ll repeat when they get home.',
    duties: [
      'Check in each group and give the safety briefing',
      'Lead the route at a pace that suits everyone',
      'Share accurate history and local color',
      'Adapt to weather, closures and questions',
      'Bring everyone back on time and check the gear in',
    ],
    requirements: [
      'A voice that carries and a gift for storytelling',
      'Curiosity about the area',
      'An eye on the person at the back of the group',
      'Fresh energy for a route that you’ve done many times',
    ],
    questions: [
      createExperienceQuestion('guiding or public speaking'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Event Setup Crew',
    aliases:
      'stagehand, event setup, setup crew, tent installer, banquet setup, banquet houseman, party rental, event crew',
    keywords: 'setup tent teardown staging',
    introduction:
      'You’ll arrive at an empty room or field and leave it ready for a crowd, then make it all disappear again.',
    duties: [
      'Pull gear from the list and secure it in the truck',
      'Put up tents, staging, tables and seating to the plan',
      'Run and tape down cables for sound and lighting',
      'Test everything before the doors open',
      'Strike, count and return the equipment',
    ],
    requirements: [
      'The ability to move bulky gear, with or without accommodation',
      'Urgency when the start time can’t move',
      'Care for the venue’s floors and doorways',
      'Good humor about last-minute changes',
    ],
    questions: [createExperienceQuestion('event setup'), createTextQuestion('Which days and times can you work?')],
  },
  {
    title: 'Security Guard',
    aliases:
      'security officer, bouncer, doorman, door staff, security staff, loss prevention, patrol officer, door host, security agent, door person',
    keywords: 'security patrol guard',
    introduction: 'You’ll keep our people and property safe, mostly by being present, observant and easy to talk to.',
    duties: [
      'Patrol the premises and check doors and gates',
      'Control entry and sign in visitors',
      'Watch cameras and respond to alarms',
      'Defuse conflicts and call emergency services when needed',
      'Write factual incident reports',
    ],
    requirements: [
      'A guard license, where one is required',
      'Alertness through quiet stretches',
      'The self-control to settle things with words',
      'Equal courtesy toward everyone who comes in',
    ],
    questions: [
      createYesNoQuestion('Do you hold a current security guard license?'),
      createTextQuestion('Which days and times can you work?'),
    ],
  },
  {
    title: 'Disc Jockey',
    aliases: 'dj, karaoke host, emcee, trivia host',
    keywords: 'karaoke',
    introduction: 'You’ll read the room, choose what plays next and keep the occasion moving from start to finish.',
    duties: [
      'Agree on the music and the running order beforehand',
      'Set up and test speakers, microphones and lights',
      'Mix a set that suits the crowd and take requests',
      'Make announcements and pronounce every name correctly',
      'Keep to volume limits and pack down afterward',
    ],
    requirements: [
      'Wide knowledge of popular music',
      'Confidence on a microphone',
      'The ability to fix a sound problem quickly',
      'Reliable transportation for the equipment',
    ],
    questions: [createRequiredExperienceQuestion('live event'), createTextQuestion('Where can we hear your work?')],
  },
];
