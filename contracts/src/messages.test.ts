import { expect, test } from 'vitest';

import { personalizeBody } from './messages';

test('personalizeBody fills each spelling of the placeholder with the literal name', () => {
  expect(personalizeBody('{first name} {FirstName} {{first_name}} [First Name]', "$&' Lee")).toBe("$&' $&' $&' $&'");
});
