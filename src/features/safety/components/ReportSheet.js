export const ReportSheet = () => null;
