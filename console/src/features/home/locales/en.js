export default {
  allClear: 'Nothing is waiting',
  reports: {
    title: 'Reported members',
    note: 'The oldest has waited {{age}}',
    flagged: '{{number}} flagged',
  },
  payments: {
    title: 'Payments to check',
    note: 'Failed refunds, disputes and delays',
  },
  requests: {
    title: 'Listing requests',
    note: "Events that members couldn't find",
  },
  chart: {
    title: 'Groups in the last {{days}} days',
    empty: 'No groups yet',
    emptyBody: 'Once events are listed, members can start groups for them.',
  },
  series: {
    started: 'Started',
    confirmed: 'Confirmed',
    cancelled: 'Cancelled',
  },
};
