import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The current time, precise enough for texts such as "há 5 minutos". */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(() => setNow(new Date())), []);
  return now;
}
