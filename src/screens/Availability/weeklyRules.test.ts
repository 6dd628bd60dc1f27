import {
  ALL_DAY,
  describeDay,
  getDaySchedule,
  replaceWeekdays,
} from './weeklyRules';

const SUNDAY_NIGHT = {
  available: true,
  endTime: '02:00',
  startTime: '18:00',
  weekday: 7,
};

test('an overnight range on Sunday carries over to Monday', () => {
  expect(describeDay(getDaySchedule([SUNDAY_NIGHT], 1))).toBe('Only 12 – 2 AM');
});

test('an unavailable weekday has no carry-over', () => {
  const rules = [SUNDAY_NIGHT, { ...ALL_DAY, available: false, weekday: 1 }];

  expect(describeDay(getDaySchedule(rules, 1))).toBe('Not available');
});

test('an unavailable part of a day is described as an exception', () => {
  const rules = [
    SUNDAY_NIGHT,
    { available: false, endTime: '20:00', startTime: '19:00', weekday: 7 },
  ];

  expect(describeDay(getDaySchedule(rules, 7))).toBe(
    '6 PM – 2 AM next day, except 7 – 8 PM',
  );
});

test('replacing weekdays keeps other weekdays and dated rules', () => {
  const dayOff = { ...ALL_DAY, available: false, date: '2027-07-10' };
  const rules = [SUNDAY_NIGHT, { ...SUNDAY_NIGHT, weekday: 1 }, dayOff];

  expect(replaceWeekdays(rules, [1, 2], [ALL_DAY])).toEqual([
    SUNDAY_NIGHT,
    dayOff,
    { ...ALL_DAY, available: true, weekday: 1 },
    { ...ALL_DAY, available: true, weekday: 2 },
  ]);
});
