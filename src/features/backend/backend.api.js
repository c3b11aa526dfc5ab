import { createInstallService } from '@/features/install/install.service';
import { createPlanStore } from '@/features/plan/plan.store';
import { createBackendClient } from '@/lib/api/backendClient';
import { createQueryClient } from '@/lib/api/queryClient';
import {
  analysisResponseSchema,
  deletionResponseSchema,
  threatResponseSchema,
} from '@/validation/backend.schema';

export function createBackendApi({ services, resolve }) {
  const { getInstallId } = resolve(createInstallService);
  const planStore = resolve(createPlanStore);
  const client = createBackendClient({
    baseUrl: services.endpoints.apiUrl,
    queryClient: resolve(createQueryClient),
  });

  async function postAsInstall(path, fields) {
    const installId = await getInstallId();
    const { entitlement, refreshTier } = planStore.getState();
    const headers = { 'X-Install-Id': installId };
    if (refreshTier() === 'premium') {
      headers.Authorization = `Bearer ${entitlement.signedTransaction}`;
    }
    return client.postJson(path, { installId, ...fields }, headers);
  }

  return {
    lookUpUrl: async (url) =>
      threatResponseSchema.validate(await postAsInstall('/threat/url', { url })),
    analyzeMessage: async (text) =>
      analysisResponseSchema.validate(await postAsInstall('/ai/sms', { text })),
    countCheck: () => postAsInstall('/usage'),
    requestDeletion: async () => deletionResponseSchema.validate(await postAsInstall('/deletion')),
  };
}
