/** Read before the polyfill replaces `Intl.DateTimeFormat`. */
export const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
