import type { Schema } from '@/data';

/**
 * What an in-app purchase adapter would provide. The app has none: it reads `GET /billing/status`,
 * and an operator activates a plan with the server binary. An adapter must have the server verify
 * the store's receipt before it resolves, because the server alone decides the plan.
 */
export interface BillingService {
  getStatus: () => Promise<Schema<'BillingStatus'>>;
  /** Opens the store's payment sheet for the selected organization. */
  purchasePlan: () => Promise<'cancelled' | 'purchased'>;
}
