import type { Clock } from '@/lib/sync/clock';

export class ManualClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<{ dueTime: number; callback: () => void }>();

  getTime() {
    return this.time;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    this.time += durationMs;
    for (const timer of [...this.timers].filter(({ dueTime }) => dueTime <= this.time)) {
      this.timers.delete(timer);
      timer.callback();
    }
  }
}
