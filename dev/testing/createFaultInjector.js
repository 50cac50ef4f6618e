const REQUEST_LOSS_RATE = 0.05;
const STORAGE_ERROR_RATE = 0.02;
const CRASH_RATE = 0.005;

export class InjectedError extends Error {}

/**
 * Injects faults into phones. After a crash a phone reaches neither storage nor the server, until
 * it is restarted. `onResponse(request, response)` also sees the responses that are then lost.
 */
export function createFaultInjector({ random, onResponse }) {
  const counts = {
    lostRequests: 0,
    lostResponses: 0,
    storageErrors: 0,
    crashes: 0,
    failedStarts: 0,
  };
  const crashedPhones = new Set();

  function failWithChance(rate, kind) {
    if (!random.hasChance(rate)) return;
    counts[kind] += 1;
    throw new InjectedError();
  }

  const createStorageInterceptor = (phone) => () => {
    if (random.hasChance(CRASH_RATE)) crashedPhones.add(phone);
    if (crashedPhones.has(phone)) throw new InjectedError();
    failWithChance(STORAGE_ERROR_RATE, 'storageErrors');
  };

  const createRequestInterceptor = (phone, lossRate) => async (request, send) => {
    if (crashedPhones.has(phone)) throw new InjectedError();
    failWithChance(lossRate, 'lostRequests');
    const response = await send(request);
    await onResponse(request, response.clone());
    failWithChance(lossRate, 'lostResponses');
    return response;
  };

  return {
    counts,

    enableFaults(phone) {
      phone.services.storage.setInterceptor(createStorageInterceptor(phone));
      phone.setRequestInterceptor(createRequestInterceptor(phone, REQUEST_LOSS_RATE));
    },

    disableFaults(phone) {
      phone.services.storage.setInterceptor(null);
      phone.setRequestInterceptor(createRequestInterceptor(phone, 0));
    },

    /** The start can itself fail or crash, and is then repeated. */
    async restartIfCrashed(phone) {
      if (crashedPhones.has(phone)) counts.crashes += 1;
      while (crashedPhones.delete(phone)) {
        await phone
          .restart({ interceptStorage: createStorageInterceptor(phone) })
          .catch((error) => {
            if (!(error instanceof InjectedError)) throw error;
            counts.failedStarts += 1;
            crashedPhones.add(phone);
          });
      }
    },
  };
}
