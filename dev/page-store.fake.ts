import type { PageStore } from "@/libs/services/page-store";

/** Uses the browser's Cache Storage, with one cache for each policy. */
export const fakePageStore: PageStore = {
  async readImage(policyId, imageName) {
    const response = await caches.match(`/${imageName}`, { cacheName: policyId });
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },

  async writeImage(policyId, imageName, bytes) {
    const cache = await caches.open(policyId);
    await cache.put(`/${imageName}`, new Response(bytes));
  },

  async retainPolicies(policyIds) {
    for (const cacheName of await caches.keys()) {
      if (!policyIds.includes(cacheName)) await caches.delete(cacheName);
    }
  },
};
