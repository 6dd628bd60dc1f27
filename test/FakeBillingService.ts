import type { Schema } from '@/data';
import type { BillingService } from '@/platform/billing';

const TRIAL_ENDS_AT = '2027-07-12T20:50:00Z';

/** Starts in a trial with `trialDaysLeft` (0 is expired), and is on the paid plan after a purchase. */
export class FakeBillingService implements BillingService {
  private plan: Schema<'Plan'> = 'trial';

  constructor(private readonly trialDaysLeft: number) {}

  getStatus(): Promise<Schema<'BillingStatus'>> {
    const { plan, trialDaysLeft } = this;
    return Promise.resolve({
      plan,
      trialDaysLeft,
      trialEndsAt: TRIAL_ENDS_AT,
      trialExpired: plan === 'trial' && trialDaysLeft === 0,
    });
  }

  purchasePlan(): Promise<'purchased'> {
    this.plan = 'paid';
    return Promise.resolve('purchased');
  }
}
