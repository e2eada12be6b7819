import { useState } from 'react';
import { useNow } from '@/hooks/use-now';

/** The seconds left, and a function that starts the countdown again. */
export function useCountdown(
  initialDurationSec: number,
): [number, (durationSec: number) => void] {
  const nowMs = useNow(1000);
  const [period, setPeriod] = useState({
    startMs: nowMs,
    durationSec: initialDurationSec,
  });
  const elapsedSec = Math.max(0, Math.floor((nowMs - period.startMs) / 1000));
  return [
    Math.max(0, period.durationSec - elapsedSec),
    (durationSec) => setPeriod({ startMs: Date.now(), durationSec }),
  ];
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
