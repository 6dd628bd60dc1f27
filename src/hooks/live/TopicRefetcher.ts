import type { Topic } from '@/data';

export const COALESCING_DELAY_MS = 150;

/**
 * Turns a burst of events into few refetches. A topic has one refetch in flight at most: a new one
 * would cancel it, and on a slow network none would ever finish.
 */
export class TopicRefetcher {
  private readonly busyTopics = new Set<Topic>();
  private readonly staleTopics = new Set<Topic>();

  constructor(private readonly refetchTopic: (topic: Topic) => Promise<void>) {}

  markStale(topics: readonly Topic[]): void {
    for (const topic of topics) {
      this.staleTopics.add(topic);
      if (!this.busyTopics.has(topic)) {
        void this.refetchUntilFresh(topic);
      }
    }
  }

  cancelPending(): void {
    this.staleTopics.clear();
  }

  private async refetchUntilFresh(topic: Topic): Promise<void> {
    this.busyTopics.add(topic);
    while (this.staleTopics.has(topic)) {
      await new Promise<void>((resolve) =>
        setTimeout(resolve, COALESCING_DELAY_MS),
      );
      if (this.staleTopics.delete(topic)) {
        await this.refetchTopic(topic);
      }
    }
    this.busyTopics.delete(topic);
  }
}
