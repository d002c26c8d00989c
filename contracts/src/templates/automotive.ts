import {
  createExperienceQuestion,
  createRequiredExperienceQuestion,
  createTextQuestion,
  createYesNoQuestion,
  type JobTemplate,
} from './job-template';

export const AUTOMOTIVE_TEMPLATES: JobTemplate[] = [
  {
    title: 'Auto Mechanic',
    aliases:
      'mechanic, auto technician, automotive technician, mecanico, smog technician, automotive service technician, master technician, dealership technician',
    keywords: 'automotive auto brake transmission smog',
    introduction:
      'You’ll find out what is really wrong with a vehicle, fix it right the first time and help us keep our customers’ trust.',
    duties: [
      'Diagnose engine, electrical and drivability problems',
      'Repair brakes, steering, suspension and cooling systems',
      'Carry out scheduled maintenance and inspections',
      'Road test vehicles before and after a repair',
      'Write up findings and parts so that customers get an accurate estimate',
    ],
    requirements: [
      'Hands-on repair experience across several makes',
      'Confidence with scan tools and service manuals',
      'Honesty about what needs doing now and what can wait',
      'A valid driver’s license and safe habits around lifts and fluids',
    ],
    questions: [
      createRequiredExperienceQuestion('auto repair'),
      createTextQuestion('Which certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Lube and Tire Technician',
    aliases:
      'lube technician, tire technician, oil changer, oil change, tire installer, tire changer, tire service, lube attendant',
    keywords: 'lube tire',
    introduction:
      'You’ll handle the routine service that keeps our customers’ cars on the road, quickly and with nothing left loose.',
    duties: [
      'Drain and refill oil and replace filters',
      'Mount, balance, rotate and patch tires',
      'Torque wheels and plugs to specification',
      'Check fluids, lights, wipers and batteries',
      'Tell the advisor about wear that you notice',
    ],
    requirements: [
      'An interest in cars and basic tool skills',
      'The discipline to follow a checklist every time',
      'The ability to lift wheels safely',
      'A valid driver’s license',
    ],
    questions: [createExperienceQuestion('automotive'), createYesNoQuestion('Do you have a valid driver’s license?')],
  },
  {
    title: 'Diesel Mechanic',
    aliases:
      'diesel technician, truck mechanic, fleet mechanic, heavy equipment mechanic, trailer mechanic, heavy duty mechanic, forklift mechanic, equipment mechanic, bus mechanic, forklift technician, trailer technician, trailer repair, truck technician, fleet technician',
    keywords: 'diesel',
    introduction:
      'You’ll keep trucks and heavy machines working, because each one in the shop is a job that isn’t getting done.',
    duties: [
      'Diagnose engine and emissions faults with scan tools',
      'Repair air brakes, hydraulics and drivelines',
      'Carry out preventive service and required inspections',
      'Make roadside and jobsite repairs',
      'Record parts and labor for each unit',
    ],
    requirements: [
      'Experience on trucks or heavy equipment',
      'Your own hand tools',
      'The ability to read wiring and hydraulic diagrams',
      'A valid driver’s license',
    ],
    questions: [
      createRequiredExperienceQuestion('heavy vehicle repair'),
      createYesNoQuestion('Do you have your own tools?'),
    ],
  },
  {
    title: 'Auto Body Technician',
    aliases:
      'auto painter, automotive painter, body man, auto body, body technician, collision technician, body shop prepper, car painter, paint prepper, prepper, auto body repair technician, body repair technician, collision repair technician',
    keywords: 'collision dent bodyshop',
    introduction: 'You’ll take a damaged vehicle and return it with no sign that anything ever happened.',
    duties: [
      'Tear down damaged areas and document what is hidden',
      'Straighten, repair or replace panels',
      'Fill, block and prime for refinishing',
      'Follow the manufacturer’s structural repair procedures',
      'Reassemble and check gaps, lights and sensors',
    ],
    requirements: [
      'Hands-on collision repair experience',
      'An eye and a hand for a true body line',
      'Skill with steel, aluminum and plastics',
      'Careful use of respirators and shop chemicals',
    ],
    questions: [
      createRequiredExperienceQuestion('auto body'),
      createTextQuestion('Which certifications do you hold, if any?'),
    ],
  },
  {
    title: 'Bicycle Mechanic',
    aliases: 'bike mechanic, bike technician, bicycle technician, bike assembler',
    keywords: 'bike bicycle',
    introduction: 'You’ll send every bike out shifting crisply and stopping surely.',
    duties: [
      'Assess repairs with the rider and give an estimate',
      'Adjust gears, bleed brakes and true wheels',
      'Service bearings and replace worn drivetrains',
      'Build new bikes from the box',
      'Test ride your work before it leaves',
    ],
    requirements: [
      'Experience on many kinds of bikes',
      'Careful use of a torque wrench',
      'Plain explanations for new riders',
      'An orderly bench',
      'Familiarity with hydraulic brakes and electric drives',
    ],
    questions: [createRequiredExperienceQuestion('bicycle repair'), createTextQuestion('When could you start?')],
  },
  {
    title: 'Small Engine Mechanic',
    aliases:
      'small engine, motorcycle mechanic, motorcycle technician, marine mechanic, boat mechanic, powersports technician, marine technician',
    keywords: 'outboard powersports',
    introduction: 'You’ll bring hard-used engines back to life for owners who are eager to have them running again.',
    duties: [
      'Test spark, fuel and compression to find the fault',
      'Rebuild carburetors and service fuel injection',
      'Replace belts, blades, clutches and pumps',
      'Prepare machines for storage and for the season',
      'Look up parts and write clear repair notes',
    ],
    requirements: [
      'Experience with two-stroke and four-stroke engines',
      'Basic electrical diagnosis',
      'Your own hand tools',
      'Patience with seized fasteners',
    ],
    questions: [createRequiredExperienceQuestion('engine repair'), createYesNoQuestion('Do you have your own tools?')],
  },
  {
    title: 'Vehicle Accessory Installer',
    aliases:
      'car audio installer, aftermarket installer, window tinter, wrap installer, graphics installer, upfitter, car stereo installer, tint installer',
    keywords: 'aftermarket tint',
    introduction: 'You’ll fit the extras that make a vehicle its owner’s own, so neatly that they look factory made.',
    duties: [
      'Check each vehicle and note its condition before you begin',
      'Remove and refit trim without a mark',
      'Mount and wire audio, cameras, lights and racks',
      'Clean surfaces and apply film or graphics',
      'Test everything and show the customer how it works',
    ],
    requirements: [
      'A grasp of vehicle wiring',
      'Patience and a light touch with finishes',
      'Your own hand tools',
      'A valid driver’s license',
    ],
    questions: [
      createExperienceQuestion('vehicle installation'),
      createYesNoQuestion('Do you have a valid driver’s license?'),
    ],
  },
];
