import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { CopyButton } from './CopyButton';

const SHOWN = 30;

const Mail = ({ to, subject, text }) => {
  const code = text.match(/\b\d{6}\b/)?.[0];
  return (
    <li>
      <details>
        <summary>
          <b>{to}</b>
          <span>{subject}</span>
        </summary>
        <p>{text}</p>
      </details>
      {code && <CopyButton text={code} />}
    </li>
  );
};

export const Mailbox = () => {
  const { data: mails = [], isError } = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await axios.get('/dev/mail')).data.items,
  });
  return (
    <section className="mailbox">
      <h2>Mailbox</h2>
      <p>
        {isError
          ? 'The server is not answering.'
          : 'Sign in with any address. Click a code to copy it.'}
      </p>
      <ul>
        {mails.slice(0, SHOWN).map((mail, at) => (
          <Mail key={mails.length - at} {...mail} />
        ))}
      </ul>
    </section>
  );
};
