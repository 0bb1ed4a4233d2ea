import { DAY, formatInJapan, HOUR } from '@genchi/domain/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { clockMoves } from '../clockMoves';

const STEPS = {
  '+1 hour': HOUR,
  '+1 day': DAY,
  '+1 week': 7 * DAY,
};

export const Clock = () => {
  const { data: now, refetch } = useQuery({
    queryKey: ['clock'],
    queryFn: async () => Date.parse((await axios.get('/dev/clock')).data.now),
  });
  const move = useMutation({
    mutationFn: instant => axios.post('/dev/clock', { now: new Date(instant) }),
    onSuccess: () => clockMoves.postMessage('moved'),
    onSettled: () => refetch(),
  });

  return (
    <section>
      <h2>Server clock, Japan time</h2>
      <time>{now && formatInJapan(now, 'fullDateTime', 'en')}</time>
      <fieldset disabled={!now || move.isPending}>
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => move.mutate(now + step)}>
            {label}
          </button>
        ))}
        <form action={form => move.mutate(`${form.get('time')}+09:00`)}>
          <input
            type="datetime-local"
            name="time"
            aria-label="New time"
            required
          />
          <button>Set</button>
        </form>
      </fieldset>
      {move.isError && <p role="alert">{move.error.message}</p>}
    </section>
  );
};
