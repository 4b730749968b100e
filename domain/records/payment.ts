import type { PlainDate, Timestamp } from '../dates';
import type { Decimal } from '../money/amounts';

export type PaymentStatus =
  | 'draft'
  | 'pending_authorization'
  | 'authorized'
  | 'released'
  | 'rejected'
  | 'cancelled';

export const DECISIONS = ['authorize', 'release', 'reject'] as const;

export type Decision = (typeof DECISIONS)[number];
export type PaymentAction = Decision | 'edit' | 'submit' | 'cancel';

export type RiskSignal =
  | { kind: 'changed_account'; paidCount: number; previousAccount: string }
  | {
      kind:
        | 'duplicate'
        | 'suspended_signer'
        | 'first_payment'
        | 'over_threshold'
        | 'near_threshold'
        | 'split_payment'
        | 'unusual_amount'
        | 'over_balance';
    };

export interface Risk {
  riskScore: number;
  riskFlag: boolean;
  riskSignals: RiskSignal[];
}

/** The fields that an initiator enters. */
export interface PaymentFields {
  debitAccountId: string;
  beneficiaryName: string;
  beneficiaryAccount: string;
  bankCode: string;
  amount: Decimal;
  currency: string;
  valueDate: PlainDate;
  reference: string;
}

export interface Payment extends PaymentFields, Risk {
  id: string;
  orgId: string;
  status: PaymentStatus;
  requiredAuthorizations: number;
  authorizedBy: string[];
  /** In the organization's reporting currency at submit. Null without a rate. */
  reportingAmount: Decimal | null;
  payeeNameKey: string;
  payeeAccountKey: string;
  createdBy: string;
  createdByName: string;
  updatedBy: string;
  version: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ApprovalAction {
  id: string;
  orgId: string;
  paymentId: string;
  /** The payment version that this action produced. */
  version: number;
  userId: string;
  userName: string;
  action: PaymentAction;
  reason: string | null;
  at: Timestamp;
  deviceId: string;
  requestId: string;
}
