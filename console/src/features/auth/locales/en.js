export default {
  title: 'Sign in',
  lead: "For Genchi's operators. We'll email you a one-time code.",
  email: 'Email address',
  sendCode: 'Send code',
  codeTitle: 'Check your email',
  codeLead: 'We sent a code to {{email}}.',
  code: 'Code',
  signIn: 'Sign in',
  startOver: 'Get a new code',
};
