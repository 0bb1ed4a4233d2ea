export const AddToCalendarButton = () => null;
