/** The card processor's published test numbers. */
export const TEST_CARDS = {
  works: '4242424242424242',
  refusedWhenSaved: '4000000000000002',
  declinesAtJoin: '4000000000000341',
  asksFor3DSecure: '4000002760003184',
  refundIsSlow: '4000000000007726',
  refundFails: '4000000000005126',
};
