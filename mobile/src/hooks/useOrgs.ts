export function useIsOrgAdmin(): boolean {
  return false;
}
