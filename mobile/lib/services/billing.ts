// SKELETON
export type Billing = object;
