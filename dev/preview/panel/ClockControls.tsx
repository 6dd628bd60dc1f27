import { useMutation, useQuery } from '@tanstack/react-query';
import { DateTime, type DurationLike } from 'luxon';
import type { ReactElement } from 'react';

import type { DevApi } from '../../DevApi';

const CLOCK_POLL_INTERVAL_MS = 10_000;

const CLOCK_STEPS: Record<string, DurationLike> = {
  '+15 min': { minutes: 15 },
  '+1 h': { hours: 1 },
  '+1 day': { days: 1 },
  '+31 days': { days: 31 },
};

interface Props {
  onChange: () => void;
  server: DevApi;
}

export function ClockControls({ onChange, server }: Props): ReactElement {
  const clock = useQuery({
    queryFn: () => server.readClock(),
    queryKey: ['clock'],
    refetchInterval: CLOCK_POLL_INTERVAL_MS,
  });
  const moveClock = useMutation({
    async mutationFn(step: DurationLike | null) {
      const now = DateTime.fromISO(await server.readClock());
      await server.setClock(step === null ? null : now.plus(step).toISO());
      await server.runJobs();
      await clock.refetch();
    },
    onSuccess: onChange,
  });

  return (
    <section>
      <h2>
        Server clock
        {clock.data &&
          ` · ${DateTime.fromISO(clock.data).toFormat('ccc, LLL d, h:mm a')}`}
      </h2>
      <div className="row">
        {Object.entries(CLOCK_STEPS).map(([label, step]) => (
          <button
            key={label}
            onClick={() => moveClock.mutate(step)}
            type="button"
          >
            {label}
          </button>
        ))}
        <button onClick={() => moveClock.mutate(null)} type="button">
          Real time
        </button>
      </div>
      <p>A step freezes the clock and runs the periodic jobs.</p>
      {moveClock.error && <p role="alert">{moveClock.error.message}</p>}
    </section>
  );
}
