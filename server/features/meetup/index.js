export const meetup = {};
