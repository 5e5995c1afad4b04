/** Chooses which page or result chunk to send next: prioritised ones first, then round-robin. */
export class ChunkSchedule {
  /** Both sets are in order of insertion, so they act as queues without duplicates. */
  private readonly priorityIndexes = new Set<number>();
  private readonly sentIndexes = new Set<number>();

  prioritizeIndex(index: number): void {
    this.priorityIndexes.add(index);
  }

  takeNextIndex(): number | undefined {
    const [index] =
      this.priorityIndexes.size > 0 ? this.priorityIndexes : this.sentIndexes;
    if (index !== undefined) {
      this.priorityIndexes.delete(index);
      this.sentIndexes.delete(index);
      this.sentIndexes.add(index);
    }
    return index;
  }
}
