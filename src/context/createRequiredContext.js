import { createContext, useContext } from 'react';

/**
 * A context and a hook that reads it. The hook throws outside the provider.
 * @param {string} providerName Named in the error message.
 */
export function createRequiredContext(providerName) {
  const Context = createContext(null);

  function useRequiredContext() {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No ${providerName} is mounted above this component.`);
    }
    return value;
  }

  return [Context, useRequiredContext];
}
