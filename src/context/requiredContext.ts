import { createContext, useContext } from 'react';

/** A context, and a hook that throws outside its provider. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useValue() {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }
  return [Context.Provider, useValue] as const;
}
