// SKELETON
export function FollowingPanel(): null {
  return null;
}
