import { create } from 'zustand';
import { onSignOut } from '../../../store/useSessionStore';

// Each keeps its content when it closes, so that its sheet does not empty while sliding away.
export const useReportStore = create(() => ({
  open: null,
  report: null,
  outcome: null,
}));

/** Takes `{ target, groupId?, messageId?, subject? }`, where `subject` is 'note' for a group's note. */
export const openReport = report =>
  useReportStore.setState({ open: 'report', report });

/** Takes `{ kind, sharedSeats }`, where `kind` is 'reported', 'blocked' or 'both'. */
export const showOutcome = outcome =>
  useReportStore.setState({ open: 'outcome', outcome });

export const closeSheet = () => useReportStore.setState({ open: null });

onSignOut(() => useReportStore.setState(useReportStore.getInitialState()));
