// SKELETON: the store section of the dev control panel.
export function StoreControls(): null {
  return null;
}
