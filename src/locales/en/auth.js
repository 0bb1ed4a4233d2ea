export const auth = {
  email: {
    title: 'Your email',
    lead: "New or returning, we'll send you a {{digits}}-digit code. There's no password to remember.",
    label: 'Email address',
    hint: 'Other members never see it.',
    send: 'Send code',
  },
  code: {
    title: 'Enter the code',
    lead: 'We sent it to {{email}}. It works for {{lifetimeMinutes}} minutes.',
    label: 'Sign-in code',
    submit: 'Continue',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'We sent a new code.',
    spam: "Can't find it? Check your spam folder.",
  },
};
