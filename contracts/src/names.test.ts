import { expect, test } from 'vitest';

import { getGreetingName, hasSameFirstName } from './names';

test.each([
  ['Sam Rivera', 'Sam'],
  ["D'Andre", "D'Andre"],
  ['李娜', '李娜'],
  ['Rivera, Sam', 'Sam'],
  ['Rivera,Sam', 'Sam'],
  ['Rivera, AJ', 'AJ'],
  ['Rivera, Jr., Sam', 'Sam'],
  ['DE LA CRUZ, MARIA', 'Maria'],
  ['DE LA CRUZ, ANA', 'Ana'],
  ['Van Dyke, Tom', 'Tom'],
  ['Ma. Luisa Reyes', 'Luisa'],
  ['Reyes, Ma. Luisa', 'Luisa'],
  ['Md. Rafiq Islam', 'Rafiq'],
  ['J. Robert Ortiz', 'Robert'],
  ['Sam Rivera, RN', 'Sam'],
  ['Sam Rivera, CPhT, SHRM-CP', 'Sam'],
  ['SAM RIVERA, CNA', 'Sam'],
  ['Sam Rivera, Jr.', 'Sam'],
  ['sam rivera', 'Sam'],
  ['MARY-JANE O’NEIL', 'Mary-Jane'],
  ['TJ MILLER', 'TJ'],
  ['DeShawn Lee', 'DeShawn'],
  ['Dr. Priya Nair', 'Priya'],
  ['Ms. Nair', 'Ms. Nair'],
  ['J. Ortiz', 'J. Ortiz'],
  ['Ortiz, J.', 'Ortiz, J.'],
  [',', ','],
])('getGreetingName(%j) is %j', (fullName, expectedName) => {
  expect(getGreetingName(fullName)).toBe(expectedName);
});

test.each([
  ['DE LA CRUZ, MARIA', 'María de la Cruz', true],
  ['Sam', 'sam rivera', true],
  ['S. Rivera', 'Sam Rivera', true],
  ['Ms. Nair', 'Priya Nair', true],
  ['Ana Rivera', 'Sam Rivera', false],
  ['J. Rivera', 'Sam Rivera', false],
  ['Ma. Luisa Reyes', 'Ma. Teresa Reyes', false],
  ['李娜', '李明', false],
])('hasSameFirstName(%j, %j) is %j', (firstFullName, secondFullName, expectedResult) => {
  expect(hasSameFirstName(firstFullName, secondFullName)).toBe(expectedResult);
});
