export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';

/** The ISO instant of an Istanbul date and time. */
export function toInstant(date, time) {
  return new Date(`${date}T${time}:00+03:00`).toISOString();
}

/** The Istanbul HH:mm of an instant. */
export function toLocalTime(instant) {
  const offsetMs = 3 * 3_600_000;
  return new Date(new Date(instant).getTime() + offsetMs)
    .toISOString()
    .slice(11, 16);
}

export class FixedClock {
  #instant = toInstant(MONDAY, '08:00');

  now() {
    return new Date(this.#instant);
  }

  setTime(date, time) {
    this.#instant = toInstant(date, time);
  }

  advanceSeconds(seconds) {
    this.#instant = new Date(
      this.now().getTime() + seconds * 1000,
    ).toISOString();
  }
}
