/** SQL for a time that is only passed on to a reply. It spares Node reading a Date and writing it out again. */
export const isoTime = column =>
  `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
