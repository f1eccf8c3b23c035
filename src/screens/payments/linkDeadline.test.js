import { createDeadlineFormatter } from './linkDeadline';

test("the deadline is a day in the studio's time zone", () => {
  const now = Date.UTC(2027, 0, 9, 20);

  expect(createDeadlineFormatter('Europe/Lisbon')(now)).toBe('16 Jan');
  expect(createDeadlineFormatter('Asia/Tokyo')(now)).toBe('17 Jan');
});

test("an unknown time zone falls back to the phone's", () => {
  const localNoon = new Date(2027, 0, 9, 12).getTime();

  expect(createDeadlineFormatter('America/New_Zone')(localNoon)).toBe('16 Jan');
});
