import { useAppNavigation } from "../../navigation/routes";

export function useOpenSession(childId: string): (sessionId: string) => void {
  const navigation = useAppNavigation();
  return (sessionId) => navigation.navigate("SessionDetail", { childId, sessionId });
}
