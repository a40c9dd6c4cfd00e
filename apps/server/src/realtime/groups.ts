const NOBODY: ReadonlySet<never> = new Set();

/** Sets by key. An empty one takes no memory. */
export class Groups<Member> {
  readonly #sets = new Map<string, Set<Member>>();

  of(key: string): ReadonlySet<Member> {
    return this.#sets.get(key) ?? NOBODY;
  }

  add(key: string, member: Member): void {
    this.#sets.set(key, (this.#sets.get(key) ?? new Set<Member>()).add(member));
  }

  delete(key: string, member: Member): void {
    const set = this.#sets.get(key);
    if (set?.delete(member) && set.size === 0) this.#sets.delete(key);
  }
}
