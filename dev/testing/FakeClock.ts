import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/database/context';

export class FakeClock implements Clock {
  private timeMs: number;

  constructor(time: string | Date) {
    this.timeMs = new Date(time).getTime();
  }

  now(): Date {
    return new Date(this.timeMs);
  }

  setTime(time: string | Date): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceMinutes(minuteCount: number): void {
    this.timeMs += minuteCount * millisecondsInMinute;
  }

  advanceDays(dayCount: number): void {
    this.timeMs += dayCount * millisecondsInDay;
  }
}
