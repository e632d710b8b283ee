/**
 * One value a key, good for as long as the database shows the same revision. The revision is read before the value, so
 * a value is never older than its revision says. Callers who ask while it loads share that one load.
 */
export class RevisionCache<Value> {
  private readonly entries = new Map<string, { revision: string; value: Promise<Value> }>();

  /** Past `mostKeys`, the value that was loaded longest ago goes. */
  constructor(private readonly mostKeys = Infinity) {}

  /** `stillHolds` is for a value that time alone can spoil. */
  get(key: string, revision: string, load: () => Promise<Value>, stillHolds = (_: Value) => true): Promise<Value> {
    const loadAnew = () => {
      const value = load();
      this.entries.delete(key);
      const [oldest] = this.entries.keys();
      if (oldest !== undefined && this.entries.size >= this.mostKeys) this.entries.delete(oldest);
      this.entries.set(key, { revision, value });
      return value;
    };
    const kept = this.entries.get(key);
    if (kept?.revision !== revision) return loadAnew();
    // Another caller's failure is not this one's.
    return kept.value.then((value) => (stillHolds(value) ? value : loadAnew()), loadAnew);
  }
}
