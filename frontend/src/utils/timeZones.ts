export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "America/New York" */
export const zoneInWords = (zone: string) => zone.replaceAll('_', ' ');
