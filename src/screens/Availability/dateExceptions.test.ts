import {
  addException,
  createDaysOff,
  listExceptions,
  removeException,
} from './dateExceptions';
import { ALL_DAY } from './weeklyRules';

const TODAY = '2027-06-12';

function buildRules(...dates: string[]) {
  return dates.map((date) => ({ ...ALL_DAY, available: false, date }));
}

test('consecutive dates form one exception', () => {
  const rules = buildRules('2027-06-30', '2027-07-01', '2027-07-03');

  expect(listExceptions(rules, TODAY)).toEqual([
    createDaysOff({ from: '2027-06-30', to: '2027-07-01' }),
    createDaysOff({ from: '2027-07-03', to: '2027-07-03' }),
  ]);
});

test('past dates are not listed', () => {
  expect(listExceptions(buildRules('2027-06-11'), TODAY)).toEqual([]);
});

test('adding overlapping dates stores each date once', () => {
  const daysOff = createDaysOff({ from: '2027-07-01', to: '2027-07-02' });

  expect(addException(buildRules('2027-07-01'), daysOff, TODAY)).toEqual(
    buildRules('2027-07-01', '2027-07-02'),
  );
});

test('adding dates drops the dates before yesterday', () => {
  const daysOff = createDaysOff({ from: TODAY, to: TODAY });

  expect(
    addException(buildRules('2027-06-10', '2027-06-11'), daysOff, TODAY),
  ).toEqual(buildRules('2027-06-11', TODAY));
});

test('removing days off keeps a rule with other hours on those dates', () => {
  const extraHours = {
    available: true,
    date: TODAY,
    endTime: '17:00',
    startTime: '09:00',
  };
  const daysOff = createDaysOff({ from: TODAY, to: TODAY });

  expect(removeException([...buildRules(TODAY), extraHours], daysOff)).toEqual([
    extraHours,
  ]);
});
