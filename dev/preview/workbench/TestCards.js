import { TEST_CARDS } from '../../../test/stand-ins/testCards';
import { CopyButton } from './CopyButton';

const BEHAVIOURS = {
  works: 'Works',
  refusedWhenSaved: 'Refused when saved',
  declinesAtJoin: 'Declines at join',
  asksFor3DSecure: '3-D Secure',
  refundIsSlow: 'Refund is slow',
  refundFails: 'Refund fails',
};

export const TestCards = () => (
  <section>
    <h2>Test cards</h2>
    <ul>
      {Object.entries(TEST_CARDS).map(([name, number]) => (
        <li key={name}>
          {BEHAVIOURS[name]}
          <CopyButton text={number} />
        </li>
      ))}
    </ul>
  </section>
);
