// Dates and ages the slow, obvious way, to check the server's own against.
const formats = new Map();

export function wallDate(timeZone, now) {
  if (!formats.has(timeZone)) formats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  return formats.get(timeZone).format(now);
}

const asNumber = (date) => Number(date.replaceAll('-', ''));

export const wallAge = ({ birthDate, timeZone }, now) =>
  Math.floor((asNumber(wallDate(timeZone, now)) - asNumber(birthDate)) / 10_000);
