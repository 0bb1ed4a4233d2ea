export const EventCard = () => null;
