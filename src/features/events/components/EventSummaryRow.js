export const EventSummaryRow = () => null;
