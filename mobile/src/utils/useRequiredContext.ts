import { use, type Context } from "react";

export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`Component is rendered outside ${providerName}`);
  return value;
}
