// SKELETON
export function RecordControl(): null {
  return null;
}
