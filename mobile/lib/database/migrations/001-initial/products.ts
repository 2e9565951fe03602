// SKELETON
export const PRODUCTS_SCHEMA = '';
