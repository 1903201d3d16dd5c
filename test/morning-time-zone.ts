const LOCAL_HOUR = 9;

/**
 * Returns a time zone without daylight saving in which it is now morning. A test against the real server cannot set
 * the clock, so it uses this zone: the local date then stays the same for the whole run.
 */
export function getMorningTimeZone(): string {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc zone's name is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}
