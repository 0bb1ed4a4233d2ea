// Who may use each route and socket event. A new one fails the walk until it is stated here.

/** Let in. The request may still be refused for what it holds. */
export const IN = 'in';

const ANYONE = {
  signedOut: IN,
  notSignedUp: IN,
  stranger: IN,
  member: IN,
  formerMember: IN,
  blocked: IN,
  suspended: IN,
  operator: IN,
};

export const ROLES = Object.keys(ANYONE);

const except = (rule, code, ...roles) => ({
  ...rule,
  ...Object.fromEntries(roles.map(role => [role, code])),
});

const OUTSIDERS = ['stranger', 'formerMember', 'operator'];

const SIGNED_IN = except(ANYONE, 'unauthorized', 'signedOut');
const SIGNED_UP = except(SIGNED_IN, 'signup_required', 'notSignedUp');
const IN_GOOD_STANDING = except(SIGNED_UP, 'suspended', 'suspended');
const NOT_ACROSS_A_BLOCK = except(IN_GOOD_STANDING, 'not_found', 'blocked');
const INSIDERS = except(NOT_ACROSS_A_BLOCK, 'not_found', ...OUTSIDERS);
const SEATED = except(NOT_ACROSS_A_BLOCK, 'not_in_group', ...OUTSIDERS);
const OPERATORS = except(
  SIGNED_IN,
  'forbidden',
  ...ROLES.filter(role => !['signedOut', 'operator'].includes(role)),
);

const under = (rule, names) => names.map(name => [name, rule]);

export const ROUTE_RULES = new Map([
  ...under(ANYONE, [
    'GET /health',
    'GET /health/live',
    'GET /company',
    'POST /auth/code',
    'POST /auth/verify',
    'GET /avatars/:id',
    'GET /share/events/:id',
    'GET /share/groups/:id',
    'GET /share/banner.png',
    'POST /payments/webhook',
    'GET /calendar/:id',
    'GET /console',
    'GET /console/*',
    'GET /console/assets/:file',
  ]),
  ...under(SIGNED_IN, [
    'POST /auth/sign-out',
    'DELETE /me',
    'GET /artists',
    'GET /me/card',
    'POST /me/card/setup',
    'POST /me/card/confirm',
  ]),
  ['POST /me', except(SIGNED_IN, 'suspended', 'suspended')],
  ...under(SIGNED_UP, [
    'GET /me',
    'GET /me/notices',
    'POST /me/notices/read',
    'GET /me/payments',
    'GET /me/sanction',
    'GET /me/deletion',
  ]),
  ...under(IN_GOOD_STANDING, [
    'PATCH /me',
    'PUT /me/avatar',
    'DELETE /me/avatar',
    'GET /me/groups',
    'GET /me/channels',
    'POST /me/sanction/acknowledge',
    'GET /discovery',
    'GET /events',
    'GET /events/:id',
    'GET /events/:id/groups',
    'PUT /events/:id/watch',
    'DELETE /events/:id/watch',
    'POST /listing-requests',
    'POST /groups',
    'GET /blocks',
    'POST /blocks',
    'DELETE /blocks/:id',
    'POST /reports',
  ]),
  ...under(NOT_ACROSS_A_BLOCK, [
    'GET /users/:id',
    'GET /groups/:id',
    'POST /groups/:id/join',
  ]),
  // A former member's leave is taken as a repeat.
  ['POST /groups/:id/leave', except(SEATED, IN, 'formerMember')],
  ['POST /groups/:id/cancel', except(SEATED, 'not_starter', 'member')],
  ...under(INSIDERS, [
    'POST /groups/:id/pay',
    'POST /reservations/:id/complete',
    'DELETE /reservations/:id',
    'GET /channels/:id/messages',
    'GET /groups/:id/meetup',
    'PUT /groups/:id/meetup/spot-me',
    'PUT /groups/:id/meetup/arrival',
    'POST /groups/:id/calendar-link',
  ]),
  ['PUT /groups/:id/meetup/spot', except(INSIDERS, 'not_starter', 'member')],
  ...under(OPERATORS, [
    'GET /operator/artists',
    'POST /operator/artists',
    'GET /operator/listing-requests',
    'POST /operator/listing-requests/:id/decline',
    'GET /operator/payments',
    'GET /operator/users/:id/payments',
    'POST /operator/payments/:id/refund',
    'POST /operator/payments/:id/resolve',
    'GET /operator/overview',
    'GET /operator/audit',
    'GET /operator/cases',
    'GET /operator/reports',
    'GET /operator/reports/:id',
    'GET /operator/users/:id/reports',
    'POST /operator/users/:id/dismiss',
    'POST /operator/users/:id/warn',
    'POST /operator/users/:id/suspend',
    'POST /operator/users/:id/ban',
    'POST /operator/users/:id/lift',
    'DELETE /operator/reports/:id/messages/:messageId',
    'DELETE /operator/reports/:id/note',
    'DELETE /operator/users/:id/avatar',
    'GET /operator/users',
    'GET /operator/users/:id',
    'GET /operator/users/:id/history',
    'GET /operator/refused-words',
    'POST /operator/refused-words',
    'DELETE /operator/refused-words/:id',
    'POST /operator/events/import',
    'GET /operator/events/template',
    'GET /operator/events',
    'POST /operator/events',
    'POST /operator/events/:id/copy',
    'GET /operator/events/:id',
    'PATCH /operator/events/:id',
    'POST /operator/events/:id/cancel',
    'GET /operator/me',
  ]),
]);

export const SOCKET_RULES = new Map([
  ...under(IN_GOOD_STANDING, ['leave_channel', 'unwatch_group']),
  ['watch_group', NOT_ACROSS_A_BLOCK],
  ...under(INSIDERS, ['join_channel', 'message', 'read_channel']),
]);
