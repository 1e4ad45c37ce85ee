import { NO_ACCESS } from '@/lib/access/process-access';
import { describeAccess, summarizeAccess } from '@/lib/security/descriptions';

it('names every hidden field', () => {
  expect(describeAccess({ ...NO_ACCESS, create: true, read: 'own' }, ['Salary', 'Bonus', 'IBAN'])).toBe(
    'Members can submit records and see only their own. They never see Salary, Bonus and IBAN.',
  );
});

it('says that act extends read own to assigned records', () => {
  expect(describeAccess({ ...NO_ACCESS, read: 'own', act: true })).toBe(
    'Members see only their own records and those assigned to them. They can act on their tasks.',
  );
});

it('does not claim that a field is hidden from an admin', () => {
  expect(describeAccess({ ...NO_ACCESS, admin: true }, ['Salary'])).toBe(
    'Members manage this process and see every record and field.',
  );
});

it('omits hidden fields for a role without access', () => {
  expect(describeAccess(NO_ACCESS, ['Salary'])).toBe('Members do not see this process.');
});

it('distinguishes create without read from no access', () => {
  expect(summarizeAccess({ ...NO_ACCESS, create: true })).toBe('Submit only');
});
