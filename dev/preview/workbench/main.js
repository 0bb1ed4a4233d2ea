import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Clock } from './Clock';
import { Mailbox } from './Mailbox';
import { Phone } from './Phone';
import { TestCards } from './TestCards';

const POLL_MS = 1000;

const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: POLL_MS, retry: false } },
});

createRoot(document.getElementById('workbench')).render(
  <QueryClientProvider client={queryClient}>
    <main>
      {['A', 'B', 'C'].map(name => (
        <Phone key={name} name={name} />
      ))}
    </main>
    <aside aria-label="Tool panel">
      <header>
        <h1>Genchi</h1>
        <a href="/console/" target="_blank" rel="noreferrer">
          Operator console
        </a>
      </header>
      <Mailbox />
      <TestCards />
      <Clock />
    </aside>
  </QueryClientProvider>,
);
