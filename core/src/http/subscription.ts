import { z } from 'zod';
import { textSchema } from '../schemas/fields';

const MAX_RECEIPT_LENGTH = 20_000;

/** HTTP status by error code. */
export const SUBSCRIPTION_ERROR_STATUSES = {
  invalid_receipt: 400,
  subscription_required: 402,
  /** The purchase serves another account, and `isRestore` was not set. */
  purchase_in_use: 409,
  store_unavailable: 503,
} as const;

export const storeNameSchema = z.enum(['apple', 'google']);

/** `POST /subscription/verify` */
export const receiptRequestSchema = z.object({
  store: storeNameSchema,
  receipt: textSchema.min(1).max(MAX_RECEIPT_LENGTH),
  /** True when the user tapped Restore, which moves the purchase to this account. */
  isRestore: z.boolean().nullish(),
});

/** The response of `POST /subscription/verify` and `GET /subscription`. */
export const subscriptionSchema = z.object({
  active: z.boolean(),
  /** Null, like `productId`, for an account without a purchase. */
  expiresAt: z.iso.datetime().nullable(),
  productId: z.string().nullable(),
  /** Whether the subscription renews or ends at `expiresAt`. */
  willRenew: z.boolean(),
});

export type StoreName = z.infer<typeof storeNameSchema>;
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = {
  active: false,
  expiresAt: null,
  productId: null,
  willRenew: false,
};
