import type { FileTransfer } from '../../lib/services/file-transfer';

// SKELETON
export function createFileTransfer(): FileTransfer {
  return {};
}
