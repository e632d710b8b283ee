/**
 * One value a key, good for as long as the database shows the same revision. The revision is read before the value, so
 * a value is never older than its revision says. Callers who ask while it loads share that one load.
 */
export class RevisionCache<Value> {
  private readonly entries = new Map<string, { revision: string; value: Promise<Value> }>();

  get(key: string, revision: string, load: () => Promise<Value>): Promise<Value> {
    const loadAnew = () => {
      const value = load();
      this.entries.set(key, { revision, value });
      return value;
    };
    const kept = this.entries.get(key);
    // Another caller's failure is not this one's.
    return kept?.revision === revision ? kept.value.catch(loadAnew) : loadAnew();
  }
}
