// SKELETON
export function PhotoViewer(): null {
  return null;
}
