/** The storage of one oidc-provider model. Sign-ins last minutes, so they need not survive a restart. */
export class MapAdapter {
  #payloadsById = new Map();

  // The provider checks `payload.exp` on each read, so an expired payload only has to be freed.
  async upsert(id, payload) {
    this.#deleteWhere(({ exp }) => exp * 1000 < Date.now());
    this.#payloadsById.set(id, payload);
  }

  async find(id) {
    return this.#payloadsById.get(id);
  }

  async findByUid(uid) {
    return [...this.#payloadsById.values()].find((payload) => payload.uid === uid);
  }

  async consume(id) {
    this.#payloadsById.get(id).consumed = Math.floor(Date.now() / 1000);
  }

  async destroy(id) {
    this.#payloadsById.delete(id);
  }

  async revokeByGrantId(grantId) {
    this.#deleteWhere((payload) => payload.grantId === grantId);
  }

  #deleteWhere(isMatch) {
    for (const [id, payload] of this.#payloadsById) if (isMatch(payload)) this.#payloadsById.delete(id);
  }
}
