export default {
  lead: 'Events that members searched for and did not find. They are told your answer.',
  wish: 'Event',
  whenAndWhere: 'Date and area',
  notGiven: 'Not given',
  askedBy: 'Asked by',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  waiting: 'Waiting',
  actions: 'Actions',
  list: 'List it',
  decline: 'Decline',
  declineTitle: 'Decline this request?',
  declineBody:
    'Those who asked will be told that "{{title}}" won\'t be listed.',
  declined: 'Request declined',
  none: 'No requests are waiting',
  noneHint: 'Members can ask for an event when a search finds nothing.',
};
